import { StyleSheet, View } from 'react-native';

import { SPACING, type TextVariant } from '@/design/tokens';

import { AppText, Caption } from './AppText';

interface QuantityProps {
  readonly value: string;
  readonly unit: string;
  readonly variant: TextVariant;
  readonly unitVariant?: TextVariant;
}

/** A number with a smaller unit on the same baseline. */
export function Quantity({ value, unit, variant, unitVariant = 'caption' }: QuantityProps) {
  return (
    <View style={styles.quantity}>
      <AppText
        variant={variant}
        isNumeric
        isCompact
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </AppText>
      <AppText variant={unitVariant} color="textSecondary" isCompact>
        {unit}
      </AppText>
    </View>
  );
}

interface StatisticRowProps {
  readonly statistics: readonly { readonly label: string; readonly value: string }[];
}

/** Labelled values side by side. They wrap when the text is large. */
export function StatisticRow({ statistics }: StatisticRowProps) {
  return (
    <View style={styles.statistics}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible>
          <Caption isCompact>{label}</Caption>
          <AppText variant="bodyMedium" isNumeric isCompact>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  value: { flexShrink: 1 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
