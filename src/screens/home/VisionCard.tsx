import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DipoleLines } from '@/components/DipoleLines';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { RadialFill } from '@/components/RadialFill';
import { useLayoutSize } from '@/components/useLayoutSize';
import { HOME_TEXT } from '@/constants/homeText';
import { DIPOLE_ASPECT_RATIO } from '@/design/dipole';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { RADIUS, SIZE, SPACING } from '@/design/tokens';

const GRADIENT_STOPS = [
  [0, 1],
  [1, 0],
] as const;
/** The part of the card's height that the motif leaves to the text. */
const TEXT_HEIGHT = 92;

export function VisionCard() {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize({ width: 350, height: 260 });
  const motifWidth = Math.min(size.width, (size.height - TEXT_HEIGHT) * DIPOLE_ASPECT_RATIO);
  return (
    <PressableScale
      aria-label={HOME_TEXT.vision.title}
      accessibilityHint={HOME_TEXT.vision.detail}
      onPress={() => router.navigate('/vision')}
      onLayout={handleLayout}
      style={[styles.card, { backgroundColor: colors.heroEnd, borderColor: colors.heroBorder }]}
    >
      <RadialFill
        layers={[
          {
            center: [0.1, 0.05],
            radius: [1.25, 1.3],
            color: colors.heroStart,
            stops: GRADIENT_STOPS,
          },
        ]}
      />
      <View style={styles.motif}>
        <DipoleLines width={motifWidth} color="onFill" />
      </View>
      <View style={[layout.fill, styles.text]}>
        <AppText variant="figure" color="onFill">
          {HOME_TEXT.vision.title}
        </AppText>
        <AppText color="onFill" style={styles.detail}>
          {HOME_TEXT.vision.detail}
        </AppText>
      </View>
      <View style={[layout.centered, styles.arrow, { backgroundColor: colors.onFill }]}>
        <Icon icon={ArrowRight} color="brand" />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 6,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    minHeight: 170,
    padding: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.panel,
    borderCurve: 'continuous',
    borderWidth: 1,
    overflow: 'hidden',
  },
  motif: {
    position: 'absolute',
    top: SPACING.sm,
    bottom: TEXT_HEIGHT - SPACING.sm,
    right: SPACING.xs,
    justifyContent: 'center',
  },
  text: { gap: SPACING.xs },
  detail: { maxWidth: 240, lineHeight: 21 },
  arrow: { width: SIZE.touchTarget, height: SIZE.touchTarget, borderRadius: RADIUS.pill },
});
