import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/AppText';
import { FieldLegend } from '@/components/FieldLegend';
import { Quantity } from '@/components/Quantity';
import { COMMON_TEXT } from '@/constants/commonText';
import { MEASUREMENT_TEXT, VISION_TEXT } from '@/constants/measurementText';
import { layout } from '@/design/layout';
import { useLiveRangeUt, useMeasurement } from '@/state/hooks';
import { formatMicrotesla } from '@/utils/format';

export function DeltaReadout() {
  const deltaUt = useMeasurement(({ reading }) => reading?.delta ?? null);
  const peakUt = useMeasurement(({ peak }) => peak);
  const rangeUt = useLiveRangeUt();
  return (
    <View>
      <View style={[layout.spacedRow, styles.values]}>
        <View
          accessible
          aria-label={`${MEASUREMENT_TEXT.delta}, ${COMMON_TEXT.speakMicrotesla(deltaUt)}`}
          style={layout.fill}
        >
          <Caption isCompact>{MEASUREMENT_TEXT.delta}</Caption>
          <Quantity valueUt={deltaUt} variant="readout" unitVariant="section" />
        </View>
        <View
          accessible
          aria-label={`${VISION_TEXT.peak}, ${COMMON_TEXT.speakMicrotesla(peakUt)}`}
          style={styles.peak}
        >
          <Caption isCompact>{VISION_TEXT.peak}</Caption>
          <AppText variant="section" isNumeric isCompact>
            {formatMicrotesla(peakUt)}
          </AppText>
        </View>
      </View>
      <FieldLegend rangeUt={rangeUt} deltaUt={deltaUt} />
    </View>
  );
}

const styles = StyleSheet.create({
  values: { alignItems: 'flex-end' },
  peak: { alignItems: 'flex-end', paddingBottom: 4 },
});
