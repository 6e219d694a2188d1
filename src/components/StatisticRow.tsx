import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/design/tokens';

import { AppText, Caption } from './AppText';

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
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
