import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { RADIUS, SIZE, SPACING } from '@/design/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly isWarning?: boolean;
}

/** A status that floats over a live view. */
export function Chip({ label, icon, isWarning }: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isWarning ? 'onWarning' : 'textPrimary';
  const surface = isWarning
    ? { backgroundColor: colors.warningFill, borderColor: colors.warningFill }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.chip, surface]}>
      {icon && <Icon icon={icon} color={contentColor} size={SIZE.smallIcon} />}
      <AppText variant="captionMedium" color={contentColor} isCompact style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

/** A small outlined label beside a name. */
export function Badge({ label }: Pick<ChipProps, 'label'>) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors.controlBorder }]}>
      <AppText variant="axis" color="textSecondary" isCompact>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: SPACING.lg,
    borderWidth: 1,
  },
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
