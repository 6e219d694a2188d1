import Svg, { Circle, G, Path } from 'react-native-svg';

import {
  DIPOLE_ASPECT_RATIO,
  DIPOLE_LOOPS,
  DIPOLE_TILT_DEGREES,
  DIPOLE_VIEW_BOX,
} from '@/design/dipole';
import { useTheme } from '@/design/theme';
import type { ColorName } from '@/design/tokens';

interface DipoleLinesProps {
  readonly width: number;
  readonly color?: ColorName;
}

/** The decorative motif. It never appears beside real data. */
export function DipoleLines({ width, color = 'accent' }: DipoleLinesProps) {
  const { colors } = useTheme();
  const strokeWidth = 230 / width;
  return (
    <Svg aria-hidden width={width} height={width / DIPOLE_ASPECT_RATIO} viewBox={DIPOLE_VIEW_BOX}>
      <G transform={`rotate(${DIPOLE_TILT_DEGREES})`} fill="none" stroke={colors[color]}>
        {DIPOLE_LOOPS.map(({ path, opacity }) => (
          <Path key={opacity} d={path} strokeOpacity={opacity} strokeWidth={strokeWidth} />
        ))}
      </G>
      <Circle r={3.6} fill={colors[color]} />
    </Svg>
  );
}
