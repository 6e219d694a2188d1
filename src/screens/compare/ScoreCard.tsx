import { StyleSheet, View } from 'react-native';

import { comparePasses, MINIMUM_PASS_COUNT } from '@/analysis/comparePasses';
import { AppText, Caption } from '@/components/AppText';
import { Card } from '@/components/Card';
import { COMPARE_TEXT } from '@/constants/compareText';
import { layout } from '@/design/layout';
import { SPACING, TYPOGRAPHY } from '@/design/tokens';
import { formatNumber } from '@/utils/format';

import type { Pass } from './usePasses';

interface Verdict {
  readonly name: keyof typeof COMPARE_TEXT.verdicts;
  readonly repeatability?: number;
}

function getVerdict(passes: readonly Pass[]): Verdict {
  const magnitudes = [];
  for (const { resampled } of passes) {
    if (resampled.status !== 'ready') return { name: resampled.status };
    magnitudes.push(resampled.magnitudes);
  }
  const comparison = comparePasses(magnitudes);
  if (comparison.result === 'no-signal') return { name: 'no-signal' };
  const { result, repeatability, hasUnequalSpans } = comparison;
  if (result === 'moderate-correlation' && hasUnequalSpans) {
    return { name: 'unequal-spans', repeatability };
  }
  return { name: result, repeatability };
}

export function ScoreCard({ passes }: { readonly passes: readonly Pass[] }) {
  const { name, repeatability } = getVerdict(passes);
  const { title, message } = COMPARE_TEXT.verdicts[name];
  const suggestsThirdPass = passes.length === MINIMUM_PASS_COUNT;
  const lineCount = suggestsThirdPass ? 3 : 2;
  return (
    <Card accessible style={styles.card}>
      <Caption isCompact>{COMPARE_TEXT.repeatability}</Caption>
      <View style={[layout.row, styles.score]}>
        {repeatability !== undefined && (
          <AppText variant="display" isNumeric>
            {formatNumber(repeatability, 2)}
          </AppText>
        )}
        <AppText variant="section" isCompact style={layout.fill}>
          {title}
        </AppText>
      </View>
      {/* The height is reserved, so that a new verdict does not move the handle being dragged. */}
      <Caption isCompact style={{ minHeight: lineCount * TYPOGRAPHY.caption.lineHeight }}>
        {suggestsThirdPass && repeatability !== undefined && name !== 'low-correlation'
          ? `${message} ${COMPARE_TEXT.suggestThirdPass}`
          : message}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.md + 2 },
  score: { minHeight: 2 * TYPOGRAPHY.section.lineHeight, gap: SPACING.md },
});
