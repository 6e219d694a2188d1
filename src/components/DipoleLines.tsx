import Svg, { Circle, G, Path } from 'react-native-svg';

import {
  DIPOLE_ASPECT_RATIO,
  DIPOLE_LOOPS,
  DIPOLE_TILT_DEGREES,
  DIPOLE_VIEW_BOX,
} from '@/design/dipole';
import { useTheme } from '@/design/theme';
import type { ColorName } from '@/design/tokens';

/** Divided by the width, this gives lines of about one point at any size. */
const STROKE_WIDTH_FACTOR = 230;
/** Below this width the lines would merge, so every second one is left out. */
const SMALL_WIDTH = 60;

interface DipoleLinesProps {
  readonly width: number;
  readonly color?: ColorName;
}

/** The decorative motif. It never appears beside real data. */
export function DipoleLines({ width, color = 'accent' }: DipoleLinesProps) {
  const { colors } = useTheme();
  const strokeWidth = STROKE_WIDTH_FACTOR / width;
  const isSmall = width < SMALL_WIDTH;
  const loops = DIPOLE_LOOPS.filter((_, index) => !isSmall || index % 2 === 0);
  return (
    <Svg aria-hidden width={width} height={width / DIPOLE_ASPECT_RATIO} viewBox={DIPOLE_VIEW_BOX}>
      <G transform={`rotate(${DIPOLE_TILT_DEGREES})`} fill="none" stroke={colors[color]}>
        {loops.map(({ path, opacity }) => (
          <Path
            key={opacity}
            d={path}
            strokeOpacity={isSmall ? 1 : opacity}
            strokeWidth={strokeWidth}
          />
        ))}
      </G>
      <Circle r={3.6} fill={colors[color]} />
    </Svg>
  );
}
