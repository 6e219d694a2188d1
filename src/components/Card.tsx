import { Children, Fragment } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';

interface CardProps extends ViewProps {
  /** For the gradient background. Measurements always sit on an opaque card. */
  readonly isTranslucent?: boolean;
}

export function Card({ isTranslucent, style, ...viewProps }: CardProps) {
  const { colors, isTransparencyReduced } = useTheme();
  const backgroundColor =
    isTranslucent && !isTransparencyReduced ? colors.translucentSurface : colors.surface;
  return (
    <View
      style={[styles.card, { backgroundColor, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

/** A card with a divider between its children. */
export function GroupedCard({ children }: Pick<ViewProps, 'children'>) {
  return (
    <Card style={styles.grouped}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    borderWidth: 1,
  },
  grouped: { paddingVertical: SPACING.xs, gap: 0 },
});
