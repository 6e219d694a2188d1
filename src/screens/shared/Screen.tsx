import { useIsFocused, useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { EDGE_FADE_HEIGHT, EdgeFade } from '@/components/EdgeFade';
import { MEASUREMENT_TEXT } from '@/constants/measurementText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SIZE, SPACING } from '@/design/tokens';
import { useIsSensorAvailable } from '@/state/hooks';

import { RecordingBar } from './RecordingBar';

interface ScreenProps extends PropsWithChildren {
  /** Stays at the top. */
  readonly header?: ReactNode;
  /** Stays at the bottom, and holds the main action. */
  readonly footer?: ReactNode;
  /** Covers the whole screen behind the content. */
  readonly backdrop?: ReactNode;
  /** A modal sheet. While one shows, the back gesture is off, so that no typed text is lost. */
  readonly sheet?: ReactNode;
  /** `fixed` content fills the free space. `list` content also reaches the screen's edges. */
  readonly contentMode?: 'scroll' | 'fixed' | 'list';
  readonly isBackGestureDisabled?: boolean;
  /** For a screen that shows the recording, or the missing magnetometer, in its own way. */
  readonly hidesBanners?: boolean;
}

/** The frame of every screen: safe areas, status bar, recording bar and sensor banner. */
export function Screen({ header, footer, backdrop, sheet, children, ...options }: ScreenProps) {
  const { contentMode = 'scroll', isBackGestureDisabled, hidesBanners } = options;
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isSensorAvailable = useIsSensorAvailable();
  const navigation = useNavigation();
  const gestureEnabled = !sheet && !isBackGestureDisabled;
  useEffect(() => navigation.setOptions({ gestureEnabled }), [navigation, gestureEnabled]);

  const hasFades = contentMode === 'scroll' && !backdrop;
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {backdrop}
      <View aria-hidden={Boolean(sheet)} style={layout.fill}>
        <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
          {header}
          {!hidesBanners && <RecordingBar />}
          {!hidesBanners && !isSensorAvailable && (
            <Banner title={MEASUREMENT_TEXT.unavailable.title} />
          )}
          {hasFades && <EdgeFade edge="bottom" />}
        </View>
        {contentMode === 'scroll' && (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? EDGE_FADE_HEIGHT : paddingBottom },
            ]}
          >
            {children}
          </ScrollView>
        )}
        {contentMode === 'fixed' && (
          <View style={[layout.fill, styles.content, { paddingBottom }]}>{children}</View>
        )}
        {contentMode === 'list' && <View style={layout.fill}>{children}</View>}
        {footer && (
          <View style={[styles.footer, { paddingBottom }]}>
            {hasFades && <EdgeFade edge="top" />}
            {footer}
          </View>
        )}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  // Above the content, because Vision's disc extends beyond its own area.
  header: {
    zIndex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SIZE.screenMargin,
  },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SIZE.screenMargin,
    paddingTop: EDGE_FADE_HEIGHT,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SIZE.screenMargin, paddingTop: SPACING.xs },
});
