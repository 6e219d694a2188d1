import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SIZE, SPACING } from '@/design/tokens';

interface GlassPillProps extends PropsWithChildren {
  readonly style?: StyleProp<ViewStyle>;
}

/** The surface of a floating control: Liquid Glass from iOS 26, and a blur before. */
export function GlassPill({ children, style }: GlassPillProps) {
  const { colors, scheme, isTransparencyReduced } = useTheme();
  if (!isTransparencyReduced && isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return (
      <GlassView colorScheme={scheme} style={[styles.pill, style]}>
        {children}
      </GlassView>
    );
  }
  const backgroundColor = isTransparencyReduced ? colors.surface : colors.translucentSurface;
  return (
    <View style={[styles.pill, styles.bordered, { borderColor: colors.border }, style]}>
      {!isTransparencyReduced && <BlurView tint={scheme} style={styles.layer} />}
      <View style={[styles.layer, { backgroundColor }]} />
      <View style={layout.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: SIZE.touchTarget / 2,
  },
  bordered: { borderWidth: 1, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, borderRadius: SIZE.touchTarget / 2 },
});
