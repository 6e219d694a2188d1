import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { type ColorName, DISABLED_OPACITY, RADIUS, SIZE, SPACING } from '@/design/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  primary: { fill: 'brand', border: 'brand', content: 'onFill' },
  secondary: { fill: 'surface', border: 'controlBorder', content: 'textPrimary' },
  tinted: { fill: 'accentFill', border: 'accentFill', content: 'accent' },
  selected: { fill: 'textPrimary', border: 'textPrimary', content: 'background' },
} satisfies Record<string, Record<string, ColorName>>;

export interface Action {
  readonly label: string;
  readonly onPress: () => void;
}

interface ButtonProps extends Action {
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: LucideIcon;
  /** Draws a round button. `label` is then for VoiceOver only. */
  readonly isIconOnly?: boolean;
  readonly isSmall?: boolean;
  readonly isDisabled?: boolean;
  /** Makes the button a switch. */
  readonly isChecked?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, icon, isIconOnly, isSmall, isDisabled, isChecked, style } = props;
  const { colors } = useTheme();
  const { fill, border, content } = VARIANTS[props.variant ?? 'primary'];
  const size = isSmall ? SIZE.touchTarget : SIZE.button;
  return (
    <PressableScale
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border], minHeight: size },
        isIconOnly ? { width: size } : isSmall ? styles.smallLabelled : styles.labelled,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && (
        <Icon
          icon={icon}
          color={content}
          size={isSmall && !isIconOnly ? SIZE.smallIcon : SIZE.icon}
        />
      )}
      {!isIconOnly && (
        <AppText
          variant={isSmall ? 'captionMedium' : 'bodyMedium'}
          color={content}
          isCompact
          isNumeric={/\d/.test(label)}
          style={[layout.shrink, layout.centeredText]}
        >
          {label}
        </AppText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  labelled: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  smallLabelled: { paddingHorizontal: SPACING.md, gap: 6 },
  disabled: { opacity: DISABLED_OPACITY },
});
