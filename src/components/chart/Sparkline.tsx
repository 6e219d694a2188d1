import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/design/theme';
import type { ColorName } from '@/design/tokens';
import type { Point } from '@/measurement/decimate';
import type { Trace } from '@/sessions/trace';

import { createPath, createScale, getVerticalExtent } from './chartGeometry';

const PADDING = 2;
/** A trace holds extremes, so its noise is larger than a chart's. */
const MINIMUM_SPAN_UT = 6;

interface SparklineProps {
  readonly trace: Trace;
  readonly width?: number;
  readonly height?: number;
  readonly color?: ColorName;
}

function splitAtNulls(trace: Trace): Point[][] {
  const lines: Point[][] = [[]];
  trace.forEach((y, x) => (y === null ? lines.push([]) : lines.at(-1)?.push({ x, y })));
  return lines.filter((line) => line.length > 0);
}

export function Sparkline({ trace, width = 56, height = 30, color = 'accent' }: SparklineProps) {
  const { colors } = useTheme();
  const lines = splitAtNulls(trace);
  const scaleX = createScale({ min: 0, max: trace.length - 1 }, PADDING, width - PADDING);
  const scaleY = createScale(getVerticalExtent(lines, MINIMUM_SPAN_UT), height - PADDING, PADDING);
  return (
    <Svg aria-hidden width={width} height={height} style={{ flexShrink: 0 }}>
      <Path
        d={createPath(lines, scaleX, scaleY)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
