import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { transformRange } from '@/sessions/chartData';
import { clamp, type Interval } from '@/utils/math';

/** A drag that starts vertically scrolls the screen instead. */
const SCRUB_ACTIVATION_DISTANCE = 6;

interface ChartGesturesProps {
  readonly plotWidth: number;
  readonly fullRangeMs: Interval;
  readonly onRangeChange: (update: (rangeMs: Interval) => Interval) => void;
  /** Called with the touch position as a fraction of the plot's width. */
  readonly onScrub: (fraction: number) => void;
}

/** One finger reads values. Two fingers zoom and move. */
export function ChartGestures(props: ChartGesturesProps) {
  const { plotWidth, fullRangeMs, onRangeChange, onScrub } = props;
  const scrubTo = ({ x }: { readonly x: number }) => onScrub(clamp(x / plotWidth, 0, 1));
  const changeRange = (change: Parameters<typeof transformRange>[2]) =>
    onRangeChange((rangeMs) => transformRange(rangeMs, fullRangeMs, change));

  const tap = Gesture.Tap().runOnJS(true).maxDistance(SCRUB_ACTIVATION_DISTANCE).onEnd(scrubTo);
  const scrub = Gesture.Pan()
    .withTestId('chart-scrub')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
    .onUpdate(scrubTo);
  const move = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .onChange(({ changeX }) => changeRange({ shiftFraction: -changeX / plotWidth }));
  const zoom = Gesture.Pinch()
    .withTestId('chart-zoom')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) =>
      changeRange({ factor: scaleChange, anchorFraction: focalX / plotWidth }),
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(tap, scrub, move, zoom)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
