import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Adjustable } from '@/components/Adjustable';
import { createScale } from '@/components/chart/chartGeometry';
import { Sparkline } from '@/components/chart/Sparkline';
import { useLayoutSize } from '@/components/useLayoutSize';
import { COMPARE_TEXT } from '@/constants/compareText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { RADIUS, SIZE, SPACING } from '@/design/tokens';
import { formatOffset } from '@/utils/format';
import { clamp, type Interval } from '@/utils/math';

import type { Pass } from './usePasses';

const HANDLE_WIDTH = 12;
/** The shortest selection, and one VoiceOver step, as a fraction of the pass. */
const STEP_FRACTION = 0.02;
const DRAG_ACTIVATION_DISTANCE = 4;
const EDGES = ['min', 'max'] as const;

interface TrimBarProps {
  readonly pass: Pass;
  readonly onTrim: (rangeMs: Interval) => void;
}

/** The whole pass, with a handle at each end of the part that is compared. */
export function TrimBar({ pass, onTrim }: TrimBarProps) {
  const { session, lineStyle, fullRangeMs, trimmedRangeMs } = pass;
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize({ width: 300, height: SIZE.touchTarget });
  const [draggedEdge, setDraggedEdge] = useState<keyof Interval>('min');
  const scaleX = createScale(fullRangeMs, HANDLE_WIDTH, width - HANDLE_WIDTH);
  const scaleTime = createScale(
    { min: HANDLE_WIDTH, max: width - HANDLE_WIDTH },
    fullRangeMs.min,
    fullRangeMs.max,
  );
  const stepMs = (fullRangeMs.max - fullRangeMs.min) * STEP_FRACTION;
  const { min, max } = trimmedRangeMs;

  const moveEdge = (edge: keyof Interval, timeMs: number) =>
    onTrim(
      edge === 'min'
        ? { min: clamp(timeMs, fullRangeMs.min, max - stepMs), max }
        : { min, max: clamp(timeMs, min + stepMs, fullRangeMs.max) },
    );
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onBegin(({ x }) => setDraggedEdge(scaleTime(x) < (min + max) / 2 ? 'min' : 'max'))
    .onUpdate(({ x }) => moveEdge(draggedEdge, scaleTime(x)));

  const color = colors[lineStyle.color];
  const [left, right] = [scaleX(min), scaleX(max)];
  const dimming = [styles.dimming, { backgroundColor: colors.surface }];
  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        onLayout={handleLayout}
        style={[layout.centered, styles.bar, { backgroundColor: colors.background }]}
      >
        <Sparkline
          trace={session.trace}
          width={width - 2 * HANDLE_WIDTH}
          height={SIZE.touchTarget - SPACING.md}
          color={lineStyle.color}
        />
        <View style={[dimming, { left: 0, width: left }]} />
        <View style={[dimming, { left: right, right: 0 }]} />
        <View style={[styles.selection, { left, width: right - left, borderColor: color }]} />
        {EDGES.map((edge) => (
          <Adjustable
            key={edge}
            label={COMPARE_TEXT.describeTrimHandle(edge, session.name)}
            valueText={formatOffset(trimmedRangeMs[edge] - fullRangeMs.min, 1)}
            onAdjust={(direction) => moveEdge(edge, trimmedRangeMs[edge] + direction * stepMs)}
            style={[
              layout.centered,
              styles.handle,
              styles[edge],
              { left: edge === 'min' ? left - HANDLE_WIDTH : right, backgroundColor: color },
            ]}
          >
            <View style={[styles.grip, { backgroundColor: colors.surface }]} />
          </Adjustable>
        ))}
      </View>
    </GestureDetector>
  );
}

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  bar: { height: SIZE.touchTarget, borderRadius: SPACING.sm },
  dimming: { ...FULL_HEIGHT, opacity: 0.65 },
  selection: { ...FULL_HEIGHT, borderTopWidth: 1.5, borderBottomWidth: 1.5 },
  handle: { ...FULL_HEIGHT, width: HANDLE_WIDTH },
  min: { borderTopLeftRadius: SPACING.sm, borderBottomLeftRadius: SPACING.sm },
  max: { borderTopRightRadius: SPACING.sm, borderBottomRightRadius: SPACING.sm },
  grip: { width: 2, height: 14, borderRadius: RADIUS.pill },
});
