import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { RadialFill } from '@/components/RadialFill';
import { useLayoutSize } from '@/components/useLayoutSize';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { RADIUS } from '@/design/tokens';
import { getFieldColor, normalizeDelta } from '@/measurement/colorScale';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedSubscription } from '@/state/hooks';
import { combineSubscriptions } from '@/utils/combineSubscriptions';

const MINIMUM_SCALE = 0.36;
/** The rings mark the edge of the disc's solid core at n = 0, 0.5 and 1. */
const RING_SCALES = [MINIMUM_SCALE, (MINIMUM_SCALE + 1) / 2, 1];
/** The diameter of the glow as a multiple of the core's. */
const GLOW_RATIO = 2.2;
/** The opacity of the background colour over the disc, from its centre to its edge. */
const MASK_STOPS = Array.from({ length: 21 }, (_, index) => {
  const offset = index / 20;
  // A smooth curve has no visible bands. It is opaque just inside the edge, which hides the rim.
  return [offset, offset < 0.95 ? 1 - Math.exp(-((offset / 0.56) ** 3)) : 1] as const;
});
/** The outer ring's diameter as a fraction of the free space. */
const FIT_FRACTION = 0.9;
const IDLE_OPACITY = 0.45;

/** Follows every sample through a shared value, without rendering. `null` means no delta. */
function useNormalizedDelta() {
  const { measurement, settings } = useAppStores();
  const normalizedDelta = useSharedValue<number | null>(null);
  useFocusedSubscription(
    useCallback(
      () =>
        combineSubscriptions(
          measurement.snapshots.subscribe(({ reading }) => {
            if (reading === null) normalizedDelta.set(null);
          }),
          measurement.subscribe(({ delta }) => {
            const { rangeUt } = settings.liveRangeStore.getState();
            normalizedDelta.set(delta === null ? null : normalizeDelta(delta, rangeUt));
          }),
        ),
      [measurement, settings, normalizedDelta],
    ),
  );
  return normalizedDelta;
}

/** Reanimated cannot animate an SVG stop on iOS, so a view changes colour under a static mask. */
export function FieldDisc() {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize({ width: 300, height: 300 });
  const normalizedDelta = useNormalizedDelta();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: MINIMUM_SCALE + (1 - MINIMUM_SCALE) * (normalizedDelta.get() ?? 0) }],
  }));
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: getFieldColor(normalizedDelta.get() ?? 0),
    opacity: normalizedDelta.get() === null ? IDLE_OPACITY : 1,
  }));

  const diameter = FIT_FRACTION * Math.min(size.width, size.height);
  const createSquare = (scale: number) => ({ width: diameter * scale, height: diameter * scale });
  return (
    <View aria-hidden onLayout={handleLayout} style={[layout.decoration, layout.centered]}>
      <Animated.View
        testID="disc-size"
        style={[styles.layer, createSquare(GLOW_RATIO), scaleStyle]}
      >
        <Animated.View testID="disc-color" style={[styles.disc, colorStyle]} />
        <RadialFill
          layers={[
            { center: [0.5, 0.5], radius: [0.5, 0.5], color: colors.background, stops: MASK_STOPS },
          ]}
        />
      </Animated.View>
      {RING_SCALES.map((scale) => (
        <View
          key={scale}
          style={[
            styles.layer,
            styles.ring,
            createSquare(scale),
            { borderColor: colors.heroBorder },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  disc: { flex: 1, margin: 2, borderRadius: RADIUS.pill },
  ring: { borderRadius: RADIUS.pill, borderWidth: 1 },
});
