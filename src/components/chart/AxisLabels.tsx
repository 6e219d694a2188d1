import { StyleSheet, View } from 'react-native';

import { TYPOGRAPHY } from '@/design/tokens';
import { formatNumber } from '@/utils/format';

import { AppText, type AppTextProps } from '../AppText';
import { type AxisLabel, positionLabels, type Scale } from './chartGeometry';

export const HORIZONTAL_LABEL_HEIGHT = 18;
/** Fits "−1,000", and is fixed so that a live chart never shifts. */
const VERTICAL_LABEL_WIDTH = 42;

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
  /** With a row of marks above the plot, the text that heads this column. */
  readonly heading: string | undefined;
}

export function VerticalLabels({ ticks, scaleY, heading }: VerticalLabelsProps) {
  const decimalCount = ticks.every(Number.isInteger) ? 0 : 1;
  const offsetTop = heading === undefined ? 0 : HORIZONTAL_LABEL_HEIGHT;
  return (
    <View style={{ width: VERTICAL_LABEL_WIDTH }}>
      {heading !== undefined && <AxisText style={styles.heading}>{heading}</AxisText>}
      {ticks.map((tick) => (
        <AxisText key={tick} style={[styles.verticalLabel, { top: offsetTop + scaleY(tick) }]}>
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

export function HorizontalLabels({ labels, scaleX, width, isEmphasized }: HorizontalLabelsProps) {
  return (
    <View style={{ height: HORIZONTAL_LABEL_HEIGHT }}>
      {positionLabels(labels, scaleX, width).map(({ text, ...position }) => (
        <AxisText
          key={text}
          color={isEmphasized ? 'textPrimary' : 'textSecondary'}
          style={[styles.horizontalLabel, position]}
        >
          {text}
        </AxisText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { position: 'absolute', top: 2, right: 6 },
  verticalLabel: { position: 'absolute', right: 6, marginTop: -TYPOGRAPHY.axis.lineHeight / 2 },
  horizontalLabel: { position: 'absolute', top: 2 },
});
