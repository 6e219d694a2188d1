import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { RADIUS, SIZE, SPACING } from '@/design/tokens';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface BannerProps {
  readonly title: string;
  readonly message?: string;
  readonly actions?: readonly Action[];
}

/** A warning, with what to do about it. */
export function Banner({ title, message, actions = [] }: BannerProps) {
  const { colors } = useTheme();
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.warningFill }]}>
      <View style={styles.icon}>
        <Icon icon={TriangleAlert} color="onWarning" size={18} />
      </View>
      <View style={layout.fill}>
        <AppText variant="bodyMedium" color="onWarning" isCompact>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="onWarning" isCompact>
            {message}
          </AppText>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <PressableScale key={label} onPress={onPress} style={styles.action}>
                <View style={[styles.actionPill, { borderColor: colors.onWarning }]}>
                  <AppText variant="captionMedium" color="onWarning" isCompact>
                    {label}
                  </AppText>
                </View>
              </PressableScale>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
  icon: { paddingTop: 3 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginTop: 2,
    marginBottom: -SPACING.xs,
  },
  action: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  actionPill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
