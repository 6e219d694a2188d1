import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { COMMON_TEXT } from '@/constants/commonText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { getFieldColor, normalizeDelta } from '@/measurement/colorScale';
import { formatMicrotesla, formatNumber } from '@/utils/format';

import { Caption } from './AppText';

const BAR_HEIGHT = 6;
const POINTER_SIZE = { width: 8, height: 18 };
/** One stop for every 20° of hue. */
const STOP_OFFSETS = Array.from({ length: 12 }, (_, index) => index / 11);

interface FieldLegendProps {
  readonly rangeUt: number;
  /** The value to point at, if any. */
  readonly deltaUt: number | null;
  readonly caption?: string;
}

export function FieldLegend({ rangeUt, deltaUt, caption }: FieldLegendProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View accessible role="img" aria-label={COMMON_TEXT.describeLegend(rangeUt)}>
      <View style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              {STOP_OFFSETS.map((offset) => (
                <Stop key={offset} offset={offset} stopColor={getFieldColor(offset)} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={BAR_HEIGHT} rx={3} fill={`url(#${gradientId})`} />
        </Svg>
        {deltaUt !== null && (
          <View
            style={[
              styles.pointer,
              { backgroundColor: colors.textPrimary, borderColor: colors.surface },
              { left: `${normalizeDelta(deltaUt, rangeUt) * 100}%` },
            ]}
          />
        )}
      </View>
      <View style={layout.spacedRow}>
        <Caption isCompact>{formatNumber(0)}</Caption>
        <Caption isCompact>{caption}</Caption>
        <Caption isCompact>{formatMicrotesla(rangeUt, 0)}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: POINTER_SIZE.height, justifyContent: 'center' },
  pointer: {
    ...POINTER_SIZE,
    position: 'absolute',
    marginLeft: -POINTER_SIZE.width / 2,
    borderRadius: SPACING.xs,
    borderWidth: 2,
  },
});
