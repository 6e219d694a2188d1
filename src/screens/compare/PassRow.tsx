import { StyleSheet, View } from 'react-native';

import { computeSpanUt } from '@/analysis/comparePasses';
import { AppText, Caption } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LineSwatch } from '@/components/chart/LineChart';
import { COMPARE_TEXT } from '@/constants/compareText';
import { layout } from '@/design/layout';
import { SPACING } from '@/design/tokens';
import { formatMicrotesla } from '@/utils/format';
import type { Interval } from '@/utils/math';

import { TrimBar } from './TrimBar';
import type { Pass } from './usePasses';

interface PassRowProps {
  readonly pass: Pass;
  readonly onTrim: (rangeMs: Interval) => void;
}

export function PassRow({ pass, onTrim }: PassRowProps) {
  const { session, lineStyle, resampled } = pass;
  return (
    <View style={styles.row}>
      <View accessible style={layout.row}>
        <LineSwatch {...lineStyle} />
        <AppText style={layout.fill}>{session.name}</AppText>
        {resampled.status === 'ready' ? (
          <Caption isNumeric isCompact>
            {COMPARE_TEXT.describeSpan(formatMicrotesla(computeSpanUt(resampled.magnitudes)))}
          </Caption>
        ) : (
          <Caption variant="captionMedium" color="errorText" isCompact>
            {COMPARE_TEXT.passProblems[resampled.status]}
          </Caption>
        )}
      </View>
      <TrimBar pass={pass} onTrim={onTrim} />
      {resampled.status === 'has-gap' && (
        <Button
          label={COMPARE_TEXT.trimToLongestRun}
          variant="tinted"
          isSmall
          onPress={() => onTrim(resampled.longestRunMs)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 6, paddingVertical: SPACING.md } });
