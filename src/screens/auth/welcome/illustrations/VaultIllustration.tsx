import { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationPalette } from '../../../../theme/illustrationPalette';
import { Coin, Scene, Stars, type Star } from './Scene';

const { vault, gold } = illustrationPalette;

const STARS: Star[] = [
  [30, 30, 5],
  [206, 84, 4],
  [78, 20, 2.5],
  [22, 122, 3],
  [218, 22, 3],
];

function VaultDoor() {
  return (
    <G transform="translate(120 208)" strokeLinecap="round">
      <Circle r={60} fill={vault.steel} />
      <Circle r={52} fill={vault.snowShade} />
      <Path d="M-36.8 36.8A52 52 0 0 1 36.8-36.8Z" fill={vault.snow} />
      <Circle
        r={45}
        fill="none"
        stroke={vault.rockShade}
        strokeWidth={4}
        strokeDasharray="0.1 23.46"
      />
      <Circle r={38} fill={vault.steel} />
      <Rect x={-65} y={-27} width={20} height={13} rx={4} fill={gold.shade} />
      <Rect x={-65} y={14} width={20} height={13} rx={4} fill={gold.shade} />
      {[0, 60, 120].map(angle => (
        <Path
          key={angle}
          transform={`rotate(${angle})`}
          d="M0-31v10M0 21v10"
          stroke={gold.light}
          strokeWidth={5}
        />
      ))}
      <Coin x={0} y={0} radius={23} />
    </G>
  );
}

function PineTree({ transform }: { transform: string }) {
  return (
    <Path
      transform={transform}
      d="M0-46l9 17H5l9 15H8L18 0H2v7h-4V0h-16l10-14h-6l9-15h-4Z"
      fill={vault.steel}
    />
  );
}

/** Cold storage: a vault door in a snowy peak. */
export function VaultIllustration() {
  return (
    <Scene sky={vault.sky}>
      <G fill={vault.aurora}>
        <Path
          d="M0 72c50-50 90 10 140-24s70-20 100-10v52c-40-26-70 0-104 12S50 70 0 116Z"
          opacity={0.12}
        />
        <Path
          d="M0 98c50-46 88 4 136-18s68-28 104-8v18c-40-26-70 0-104 12S50 70 0 116Z"
          opacity={0.22}
        />
      </G>
      <Stars stars={STARS} />
      <Path
        d="M0 176l26-30 40 50h110l40-62 24 34v130H0Z"
        fill={vault.farPeaks}
      />
      <Path
        d="M120 50L82 114l-12-6-80 166v26h260v-30l-72-136-14 2Z"
        fill={vault.rock}
      />
      <Path
        d="M120 50l8 70-12 40 16 140h118v-30l-72-136-14 2Z"
        fill={vault.rockShade}
      />
      <Path
        d="M120 50L82 114l-12-6-14 29 18-9 10 10 20-24 12 16 12-10Z"
        fill={vault.snow}
      />
      <Path d="M120 50l8 70 16 16 6-12 14 12Z" fill={vault.snowShade} />
      <VaultDoor />
      <Path d="M0 268q50-14 116 0t124-6v58H0Z" fill={vault.snowShade} />
      <Path d="M0 296q60-26 130-12t110 2v34H0Z" fill={vault.snow} />
      <PineTree transform="translate(24 284) scale(1.2)" />
      <PineTree transform="translate(52 294) scale(0.7)" />
      <PineTree transform="translate(214 288)" />
    </Scene>
  );
}
