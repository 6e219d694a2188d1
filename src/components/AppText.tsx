import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/design/theme';
import { type ColorName, COMPACT_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '@/design/tokens';

const LARGE_FONT_SIZE = 28;

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  /** Uses tabular figures, so that a changing number keeps its width. */
  readonly isNumeric?: boolean;
  /** Limits Dynamic Type where the container cannot grow. Large variants are always limited. */
  readonly isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isNumeric = false,
  isCompact = TYPOGRAPHY[variant].fontSize >= LARGE_FONT_SIZE,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isNumeric && styles.numeric, style]}
      {...textProps}
    />
  );
}

export function Caption(props: AppTextProps) {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}

const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
