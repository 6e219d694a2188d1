import { StyleSheet, View } from 'react-native';

import { COMMON_TEXT } from '@/constants/commonText';
import { SPACING, type TextVariant } from '@/design/tokens';
import { formatCompactNumber } from '@/utils/format';

import { AppText } from './AppText';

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

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  value: { flexShrink: 1 },
});
