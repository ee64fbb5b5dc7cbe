import type { ReactElement } from 'react';
import Svg, { Circle, Defs, Ellipse, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { illustrationColors as palette } from '../../constants/illustrationColors';

/** A camel coat on a hanger in a lit studio. It fills its parent. */
export function CoatDrawing(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 180 290" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id="studio" x1="0" y1="0" x2="0.4" y2="1">
          <Stop offset="0" stopColor={palette.studioTop} />
          <Stop offset="1" stopColor={palette.studioBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={180} height={290} fill="url(#studio)" />
      <Circle cx={90} cy={128} r={76} fill={palette.spotlight} opacity={0.55} />
      <Ellipse cx={90} cy={229} rx={50} ry={5} fill={palette.coatLining} opacity={0.18} />
      <Path
        d="M90 70v-7c7-2 7-12 0-12-4 0-6 2-6 5"
        fill="none"
        stroke={palette.coatLining}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path
        d="M60 78c-9 4-13 12-15 24l-11 70 17 4 13-58zM120 78c9 4 13 12 15 24l11 70-17 4-13-58z"
        fill={palette.coatShade}
      />
      <Path
        d="M78 69h24l18 9c2 20-1 40-4 56l13 79c-26 8-52 8-78 0l13-79c-3-16-6-36-4-56z"
        fill={palette.coat}
      />
      <Path d="M78 69h24l-12 42z" fill={palette.coatLining} />
      <Path
        d="M78 68l-11 18 10 4-6 7 24 36-5-22zM102 68l11 18-10 4 6 7-22 36-2-6z"
        fill={palette.coatLapel}
      />
      <Path
        d="M84 140l-4 78M64 164l11 8M116 164l-11 8"
        stroke={palette.coatShade}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Rect x={62} y={131} width={56} height={9} rx={3} fill={palette.coatLining} />
      <Path d="M97 136l-5 34 7 1 3-22 8 17 6-3-14-28z" fill={palette.coatLining} />
      <Circle
        cx={99}
        cy={135.5}
        r={6.5}
        fill={palette.coatLining}
        stroke={palette.coatShade}
        strokeWidth={1}
      />
    </Svg>
  );
}
