import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SESSION_DETAIL_TEXT } from '@/constants/sessionDetailText';
import { layout } from '@/design/layout';
import { type ColorName, SPACING } from '@/design/tokens';
import type { SessionReader } from '@/sessions/SessionReader';
import { formatCompactNumber, formatNumber } from '@/utils/format';

const ROW_COUNT = 20;

interface TableRowProps {
  readonly cells: readonly string[];
  readonly color: ColorName;
}

function TableRow({ cells, color }: TableRowProps) {
  const label = cells.map((cell, index) => `${SESSION_DETAIL_TEXT.columns[index]} ${cell}`);
  return (
    <View accessible role="row" aria-label={label.join(', ')} style={styles.row}>
      {cells.map((cell, index) => (
        <Caption
          key={index}
          color={color}
          isNumeric
          isCompact
          numberOfLines={1}
          adjustsFontSizeToFit
          style={index === 0 ? styles.timeCell : styles.cell}
        >
          {cell}
        </Caption>
      ))}
    </View>
  );
}

export const FirstRowsTable = memo(function FirstRowsTable({
  reader,
}: {
  readonly reader: SessionReader;
}) {
  const rows = reader.readFirstRows(ROW_COUNT);
  const startMs = rows[0]?.timestampMs ?? 0;
  return (
    <>
      <View style={[layout.spacedRow, styles.heading]}>
        <AppText role="heading" variant="section" style={layout.shrink}>
          {SESSION_DETAIL_TEXT.describeFirstRows(rows.length)}
        </AppText>
        <Caption isCompact>{SESSION_DETAIL_TEXT.tableUnits}</Caption>
      </View>
      <Card>
        <View aria-hidden>
          <TableRow cells={SESSION_DETAIL_TEXT.columns} color="textSecondary" />
        </View>
        {rows.map(({ timestampMs, bx, by, bz, magnitude, delta }, index) => (
          <TableRow
            key={index}
            color="textPrimary"
            cells={[
              formatNumber((timestampMs - startMs) / 1000, 2),
              ...[bx, by, bz, magnitude, delta].map(formatCompactNumber),
            ]}
          />
        ))}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xs },
  row: { flexDirection: 'row' },
  timeCell: { flex: 0.7 },
  cell: { flex: 1, textAlign: 'right' },
});
