import { StyleSheet, View } from 'react-native';

import { COMMON_TEXT } from '@/constants/commonText';
import { SPACING, type TextVariant } from '@/design/tokens';
import { formatNumber } from '@/utils/format';

import { AppText, Caption } from './AppText';

/** One decimal, or none from 1,000, so that a field value never exceeds five digits' width. */
export function formatCompactNumber(value: number | null | undefined): string {
  return formatNumber(value, Math.abs(value ?? 0) < 999.95 ? 1 : 0);
}

interface QuantityProps {
  readonly valueUt: number | null | undefined;
  readonly variant: TextVariant;
  readonly unitVariant?: TextVariant;
}

/** A field value with a smaller unit on the same baseline. */
export function Quantity({ valueUt, variant, unitVariant = 'caption' }: QuantityProps) {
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
        {formatCompactNumber(valueUt)}
      </AppText>
      <AppText variant={unitVariant} color="textSecondary" isCompact>
        {COMMON_TEXT.microtesla}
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
