import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { COMMON_TEXT } from '@/constants/commonText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { MOTION, RADIUS, SIZE, SPACING } from '@/design/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Replaces the library's layout, which cuts each text to one line. */
function ToastCard({ type, text1, text2, isVisible, hide }: ToastConfigParams<unknown>) {
  const { colors } = useTheme();
  if (text1 === undefined) return null;
  const isError = type === 'error';
  return (
    <Pressable
      role="alert"
      aria-hidden={!isVisible}
      accessibilityHint={COMMON_TEXT.dismissHint}
      onPress={() => hide()}
      style={[styles.card, { backgroundColor: colors.toastFill, borderColor: colors.toastBorder }]}
    >
      <Icon icon={isError ? CircleAlert : Info} color={isError ? 'warningFill' : 'onToast'} />
      <View style={layout.fill}>
        <AppText variant="bodyMedium" color="onToast" isCompact>
          {text1}
        </AppText>
        {text2 !== undefined && (
          <AppText variant="caption" color="onToastSecondary" isCompact>
            {text2}
          </AppText>
        )}
      </View>
      {isError && <Icon icon={X} color="onToastSecondary" />}
    </Pressable>
  );
}

const renderToast = (params: ToastConfigParams<unknown>) => <ToastCard {...params} />;
const TOAST_CONFIG = { info: renderToast, error: renderToast };

/** Toasts appear below the header, so that they never cover the Back button. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : MOTION.shortMs;
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={{ type: 'timing', duration }}
      topOffset={insets.top + SIZE.touchTarget + SPACING.md}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    borderWidth: 1,
    boxShadow: '0 8px 24px rgba(6, 5, 14, 0.3)',
  },
});
