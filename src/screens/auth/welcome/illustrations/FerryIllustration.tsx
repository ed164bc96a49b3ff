import { Circle, G, Path } from 'react-native-svg';
import { illustrationPalette } from '../../../../theme/illustrationPalette';
import { Coin, GradientLayer, Scene } from './Scene';

const { ferry, gold, paper } = illustrationPalette;

function Sailboat() {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M44 279h84M60 286h50M74 293h22"
        stroke={ferry.hull}
        strokeWidth={3}
        opacity={0.3}
      />
      <Path d="M72 172l37 7q9 34 6 70l-46-2q7-38 3-75Z" fill={ferry.sail} />
      <Path
        d="M36 203l24 3q5 21 3 43l-30-2q5-22 3-44Z"
        fill={ferry.sailShade}
      />
      <Path
        d="M73 187l39 6M73.5 202l41 5M73 217l42.5 4M71.5 232l44 3M37 218l25.5 2M36 233l27.5 2"
        stroke={ferry.hull}
        strokeWidth={1.2}
        opacity={0.55}
      />
      <Path d="M88 164v96M49 197v62" stroke={ferry.hull} strokeWidth={2.2} />
      <Path d="M89 163q8-2 15 3-8 0-15 4Z" fill={paper} />
      <Path d="M121 260l2-14q4-4 8 0l2 13Z" fill={paper} />
      <Circle cx={127} cy={240} r={3.2} fill={ferry.farHills} />
      <Path d="M119 239l8-6 8 6Z" fill={gold.light} />
      <Path d="M22 252q56 14 122 1l-15 20H39Z" fill={ferry.hull} />
      <Path
        d="M33 260q50 9 102 0"
        stroke={ferry.nearHills}
        strokeWidth={1.2}
        fill="none"
      />
      <Path d="M127 248l28 32" stroke={ferry.hull} strokeWidth={2} />
    </G>
  );
}

/** A naru is a ferry landing: the coin rises over a Han River sailboat. */
export function FerryIllustration() {
  return (
    <Scene sky={ferry.sky}>
      <Circle cx={146} cy={112} r={104} fill={paper} opacity={0.3} />
      <Circle cx={146} cy={112} r={82} fill={paper} opacity={0.5} />
      <Coin x={146} y={112} radius={62} />
      <Path
        d="M14 112h50M34 122h66M188 54h60M206 64h24"
        stroke={paper}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Path
        d="M28 56q7-5 12 2 6-7 13-3M54 38q5-4 9 1 4-5 10-2"
        stroke={ferry.nearHills}
        strokeWidth={1.8}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M0 160q20-26 40-12t36 16 44 8 46-8q24-26 44-20t30 12v60H0Z"
        fill={ferry.farHills}
      />
      <Path
        d="M0 182q22-12 44 4t60 22H0ZM240 172q-20-6-38 12t-58 24h96Z"
        fill={ferry.nearHills}
      />
      <GradientLayer colors={ferry.water} top={206} />
      <G stroke={gold.light} strokeWidth={3} strokeLinecap="round">
        <Path d="M118 214h66M130 223h24M162 223h30" opacity={0.9} />
        <Path d="M142 233h36M152 244h34M160 256h14" opacity={0.6} />
        <Path d="M164 270h22M150 294h26M168 305h10" opacity={0.3} />
      </G>
      <Path
        d="M8 222h14M206 238h22M198 284h28M12 302h26"
        stroke={paper}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.18}
      />
      <Sailboat />
    </Scene>
  );
}
