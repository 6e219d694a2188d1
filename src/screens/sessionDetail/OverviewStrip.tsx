import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createScale } from '@/components/chart/chartGeometry';
import { Sparkline } from '@/components/chart/Sparkline';
import { useLayoutSize } from '@/components/useLayoutSize';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SIZE, SPACING } from '@/design/tokens';
import type { Trace } from '@/sessions/trace';
import type { Interval } from '@/utils/math';

const MINIMUM_WINDOW_WIDTH = 6;
const DRAG_ACTIVATION_DISTANCE = 4;

interface OverviewStripProps {
  readonly trace: Trace;
  readonly fullRangeMs: Interval;
  readonly rangeMs: Interval;
  readonly onMoveCenter: (timeMs: number) => void;
}

/** The whole recording, with the visible part framed. VoiceOver has the paging buttons instead. */
export function OverviewStrip({ trace, fullRangeMs, rangeMs, onMoveCenter }: OverviewStripProps) {
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize({ width: 300, height: SIZE.touchTarget });
  const scaleX = createScale(fullRangeMs, 0, width);
  const scaleTime = createScale({ min: 0, max: width }, fullRangeMs.min, fullRangeMs.max);
  const moveTo = ({ x }: { readonly x: number }) => onMoveCenter(scaleTime(x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onUpdate(moveTo),
    Gesture.Tap().runOnJS(true).onEnd(moveTo),
  );

  const windowWidth = Math.max(MINIMUM_WINDOW_WIDTH, scaleX(rangeMs.max) - scaleX(rangeMs.min));
  const left = Math.min(scaleX(rangeMs.min), width - windowWidth);
  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        testID="overview-strip"
        collapsable={false}
        onLayout={handleLayout}
        style={[layout.centered, styles.strip, { backgroundColor: colors.background }]}
      >
        <Sparkline trace={trace} width={width} height={SIZE.touchTarget - SPACING.md} />
        <View
          style={[
            styles.window,
            {
              left,
              width: windowWidth,
              borderColor: colors.textPrimary,
              backgroundColor: colors.track,
            },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { height: SIZE.touchTarget, borderRadius: SPACING.sm },
  window: { position: 'absolute', top: 0, bottom: 0, borderWidth: 1.5, borderRadius: SPACING.sm },
});
