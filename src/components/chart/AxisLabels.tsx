import { StyleSheet, View } from 'react-native';

import { SPACING, TYPOGRAPHY } from '@/design/tokens';
import { formatNumber } from '@/utils/format';

import { AppText, type AppTextProps } from '../AppText';
import type { Scale } from './chartGeometry';

export const HORIZONTAL_LABEL_HEIGHT = 18;
/** Fits "−1,000", and is fixed so that a live chart never shifts. */
const VERTICAL_LABEL_WIDTH = 42;
/** An upper bound at the axis font size, since labels are positioned before they are measured. */
const CHARACTER_WIDTH = 7;

export interface AxisLabel {
  readonly value: number;
  readonly text: string;
}

/** The chart's accessibility label carries the same information at any text size. */
function AxisText(props: AppTextProps) {
  return (
    <AppText
      variant="axis"
      color="textSecondary"
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
    />
  );
}

interface VerticalLabelsProps {
  readonly ticks: readonly number[];
  readonly scaleY: Scale;
  readonly offsetTop: number;
}

export function VerticalLabels({ ticks, scaleY, offsetTop }: VerticalLabelsProps) {
  const decimalCount = ticks.every(Number.isInteger) ? 0 : 1;
  return (
    <View style={{ width: VERTICAL_LABEL_WIDTH, marginTop: offsetTop }}>
      {ticks.map((tick) => (
        <AxisText key={tick} style={[styles.verticalLabel, { top: scaleY(tick) }]}>
          {formatNumber(tick, decimalCount)}
        </AxisText>
      ))}
    </View>
  );
}

interface HorizontalLabelsProps {
  readonly labels: readonly AxisLabel[];
  readonly scaleX: Scale;
  readonly width: number;
  readonly isEmphasized?: boolean;
}

/** Centres each label on its value within the plot, and leaves out one that would overlap. */
export function HorizontalLabels({ labels, scaleX, width, isEmphasized }: HorizontalLabelsProps) {
  const elements = [];
  let occupiedWidth = -Infinity;
  for (const { value, text } of labels) {
    const labelWidth = text.length * CHARACTER_WIDTH + SPACING.xs;
    const centeredLeft = scaleX(value) - labelWidth / 2;
    const left = Math.max(0, Math.min(width - labelWidth, centeredLeft));
    if (left < occupiedWidth) continue;
    occupiedWidth = left + labelWidth;
    const textAlign = left > centeredLeft ? 'left' : left < centeredLeft ? 'right' : 'center';
    elements.push(
      <AxisText
        key={value}
        color={isEmphasized ? 'textPrimary' : 'textSecondary'}
        style={[styles.horizontalLabel, { left, width: labelWidth, textAlign }]}
      >
        {text}
      </AxisText>,
    );
  }
  return <View style={{ height: HORIZONTAL_LABEL_HEIGHT }}>{elements}</View>;
}

const styles = StyleSheet.create({
  verticalLabel: {
    position: 'absolute',
    right: 6,
    marginTop: -TYPOGRAPHY.axis.lineHeight / 2,
  },
  horizontalLabel: { position: 'absolute', top: 2 },
});
