import { type PropsWithChildren, useEffect } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { MOTION, RADIUS, SPACING } from '@/design/tokens';

import { AppText } from './AppText';
import { Card } from './Card';

interface SheetProps extends PropsWithChildren {
  readonly title: string;
  /** Called on a tap outside, and on VoiceOver's escape gesture. */
  readonly onDismiss?: () => void;
}

/** A modal card at the bottom of the screen, above the keyboard. */
export function Sheet({ title, onDismiss, children }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  // The card's own margin and padding already clear most of the home indicator.
  const bottomMargin = Math.max(0, insets.bottom - SPACING.xl);
  return (
    <Animated.View
      accessibilityViewIsModal
      role="dialog"
      entering={FadeIn.duration(MOTION.shortMs)}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, so the card needs that margin only without it.
        keyboardVerticalOffset={-bottomMargin}
        style={layout.fill}
      >
        <Pressable
          aria-hidden
          onPress={onDismiss}
          style={[layout.fill, { minHeight: insets.top }]}
        />
        <Card style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </Card>
        <View style={{ height: bottomMargin }} />
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, margin: SPACING.md, padding: 0, borderRadius: RADIUS.panel },
  content: { padding: SPACING.lg + SPACING.xs, gap: SPACING.md },
});
