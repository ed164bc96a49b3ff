import { Circle, G, Path, Rect } from 'react-native-svg';
import { illustrationPalette } from '../../../../theme/illustrationPalette';
import { Coin, Scene, Stars, type Star } from './Scene';

const { league, gold, paper } = illustrationPalette;

const STARS: Star[] = [
  [168, 84, 10],
  [48, 168, 6],
  [200, 176, 5],
  [64, 72, 4],
];
const HALO_RADII = [74, 98, 126];

function Trophy() {
  return (
    <G>
      <Path
        d="M82 104H60c0 30 14 42 34 44M158 104h22c0 30-14 42-34 44"
        stroke={gold.shade}
        strokeWidth={7}
        strokeLinejoin="round"
        fill="none"
      />
      <Path d="M112 168h16q-2 26 16 36H96q18-10 16-36Z" fill={gold.shade} />
      <Path d="M78 92h84c0 52-16 82-42 82S78 144 78 92Z" fill={gold.base} />
      <Path
        d="M146 92h16c0 52-16 82-42 82 18-12 26-42 26-82Z"
        fill={gold.shade}
        opacity={0.55}
      />
      <Path
        d="M89 108q1 20 7 34"
        stroke={gold.light}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
      <Rect x={73} y={86} width={94} height={10} rx={5} fill={gold.light} />
      <Rect x={107} y={172} width={26} height={7} rx={3.5} fill={gold.light} />
      <Circle cx={120} cy={128} r={17} fill={gold.light} />
      <Rect x={114} y={122} width={12} height={12} rx={2} fill={gold.deep} />
      <Rect x={90} y={202} width={60} height={22} rx={4} fill={league.podium} />
      <Rect x={106} y={209} width={28} height={8} rx={2} fill={gold.light} />
    </G>
  );
}

function Podium() {
  return (
    <G>
      <Path d="M16 260h66v60H16ZM158 274h66v46h-66Z" fill={league.podium} />
      <Path d="M78 230h84v90H78Z" fill={league.podiumFace} />
      <Path
        d="M16 258h58M78 228h84M166 272h58"
        stroke={league.podiumTop}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M112 263l11-8v38" stroke={gold.light} strokeWidth={6} />
        <Path
          d="M40 285c1-9 15-8 14 1-1 6-10 10-14 16h15M187 289h12l-7 8c11-1 10 17-5 11"
          stroke={league.coral}
          strokeWidth={3.5}
        />
      </G>
    </G>
  );
}

/** A trophy on a podium, under bunting. */
export function LeagueIllustration() {
  return (
    <Scene sky={league.sky}>
      {HALO_RADII.map(radius => (
        <Circle
          key={radius}
          cx={120}
          cy={138}
          r={radius}
          fill={paper}
          opacity={0.07}
        />
      ))}
      <Path
        d="M8 19l24 7-18 18ZM108 36h24l-12 22ZM208 26l24-7-6 25Z"
        fill={gold.light}
      />
      <Path d="M41 28l24 5-16 19ZM142 35l24-2-10 23Z" fill={league.mint} />
      <Path d="M74 33l24 2-14 21ZM175 33l24-5-8 24Z" fill={league.coral} />
      <Path
        d="M0 16q120 40 240 0"
        stroke={paper}
        strokeWidth={1.5}
        fill="none"
      />
      <G strokeWidth={3.5} strokeLinecap="round" fill="none">
        <Path
          d="M24 92l6 8M208 128q8 2 6 10t6 10M62 200l-5 6"
          stroke={league.mint}
        />
        <Path
          d="M212 84l-7 6M28 128q-8 4-4 11t-4 11M180 206l6 5"
          stroke={gold.light}
        />
      </G>
      <Trophy />
      <Coin x={46} y={235} radius={19} />
      <Coin x={194} y={253} radius={15} />
      <Podium />
      <Stars stars={STARS} />
    </Scene>
  );
}
