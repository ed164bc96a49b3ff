import { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationPalette } from '../../../../theme/illustrationPalette';
import { Coin, GradientLayer, Scene, Stars, type Star } from './Scene';

const { skyline, gold, paper } = illustrationPalette;

const STARS: Star[] = [
  [108, 30, 5],
  [142, 58, 3],
  [18, 112, 3],
  [168, 22, 2.5],
  [96, 88, 2.5],
];

const CANDLES = [
  { x: 30, top: 190, height: 32, color: skyline.rise },
  { x: 60, top: 152, height: 52, color: skyline.rise },
  { x: 90, top: 160, height: 42, color: skyline.fall },
  { x: 120, top: 116, height: 72, color: skyline.rise },
  { x: 150, top: 122, height: 42, color: skyline.fall },
  { x: 180, top: 82, height: 72, color: skyline.rise },
  { x: 210, top: 48, height: 62, color: skyline.rise },
];

/** A candlestick with lit windows, and its reflection in the river. */
function CandleTower({ x, top, height, color }: (typeof CANDLES)[number]) {
  return (
    <G>
      <Path
        d={`M${x} ${top - 16}v${height + 28}`}
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Rect x={x - 10} y={top} width={20} height={height} rx={3} fill={color} />
      <Path
        d={`M${x - 4} ${top + 6}v${height - 11}`}
        stroke={paper}
        strokeWidth={3.5}
        strokeDasharray="4 5"
        opacity={0.85}
      />
      <Path
        d={`M${x + 4} ${top + 6}v${height - 11}`}
        stroke={paper}
        strokeWidth={3.5}
        strokeDasharray="4 14 4 5"
        opacity={0.5}
      />
      <Path
        d={`M${x - 9} 280h18m-15 9h12m-9 9h6m-4 9h2`}
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
        opacity={0.55}
      />
    </G>
  );
}

/** Seoul at night, with candlesticks for towers. */
export function SkylineIllustration() {
  return (
    <Scene sky={skyline.sky}>
      <Stars stars={STARS} />
      <Circle cx={52} cy={58} r={44} fill={paper} opacity={0.05} />
      <Circle cx={52} cy={58} r={33} fill={paper} opacity={0.08} />
      <Coin x={52} y={58} radius={23} />
      <Path
        d="M0 214h14v12h28v-14h30v16h28v-18h26v8h14v-26h22v14h16v-28h20v18h12v-44l6-18 6 18v36h18v80H0Z"
        fill={skyline.buildings}
      />
      <GradientLayer colors={skyline.water} top={262} />
      {CANDLES.map(candle => (
        <CandleTower key={candle.x} {...candle} />
      ))}
      <Path
        d="M-4 232c36 0 48-16 80-16s44 2 66-16 44-24 68-58"
        stroke={gold.base}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={210} cy={142} r={11} fill={gold.base} opacity={0.3} />
      <Circle cx={210} cy={142} r={5} fill={gold.light} />
      <Path
        d="M0 246h240v24h-4q-26-30-52 0h-8q-26-30-52 0h-8q-26-30-52 0h-8q-26-30-52 0H0Z"
        fill={skyline.ink}
      />
      <Path
        d="M5 246h236"
        stroke={gold.light}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="0.1 10"
      />
    </Scene>
  );
}
