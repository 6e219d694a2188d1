import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getEffectiveRateHz, getMainsAliases } from '@/analysis/mains';
import { AppText, Caption } from '@/components/AppText';
import { Card, GroupedCard } from '@/components/Card';
import { Badge } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { COMMON_TEXT } from '@/constants/commonText';
import { DATA_TEXT, VALUE_TEXT, type ValueName } from '@/constants/dataText';
import { SPECTRUM_TEXT } from '@/constants/spectrumText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { COMPONENT_COLORS, RADIUS, SIZE, SPACING } from '@/design/tokens';
import { computeVectorChange, FIELD_COMPONENTS } from '@/measurement/Reading';
import { useAppStores } from '@/state/AppStoresContext';
import { useMeasurement, useSetting } from '@/state/hooks';
import { formatCompactNumber, formatNumber } from '@/utils/format';

export interface ExplainableProps {
  readonly onExplain: (name: ValueName) => void;
}

interface ValueButtonProps extends ExplainableProps, PropsWithChildren {
  readonly name: ValueName;
  readonly spokenValue: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** A live value that explains itself when tapped. */
export function ValueButton({ name, spokenValue, onExplain, style, children }: ValueButtonProps) {
  return (
    <PressableScale
      aria-label={`${VALUE_TEXT[name].label}, ${spokenValue}`}
      accessibilityHint={DATA_TEXT.explanationHint}
      onPress={() => onExplain(name)}
      style={style}
    >
      {children}
    </PressableScale>
  );
}

export function ComponentTiles({ onExplain }: ExplainableProps) {
  const { colors } = useTheme();
  const reading = useMeasurement((snapshot) => snapshot.reading);
  return (
    <View style={layout.row}>
      {FIELD_COMPONENTS.map((component) => (
        <ValueButton
          key={component}
          name={component}
          spokenValue={COMMON_TEXT.speakMicrotesla(reading?.[component])}
          onExplain={onExplain}
          style={layout.fill}
        >
          <Card style={styles.tile}>
            <View style={layout.row}>
              <View
                style={[styles.dot, { backgroundColor: colors[COMPONENT_COLORS[component]] }]}
              />
              <Caption isCompact style={layout.fill}>
                {VALUE_TEXT[component].label}
              </Caption>
              <Caption isCompact>{COMMON_TEXT.microtesla}</Caption>
            </View>
            <AppText variant="section" isNumeric isCompact numberOfLines={1} adjustsFontSizeToFit>
              {formatCompactNumber(reading?.[component])}
            </AppText>
          </Card>
        </ValueButton>
      ))}
    </View>
  );
}

interface ValueRowProps extends ExplainableProps {
  readonly name: ValueName;
  readonly value: string;
  readonly unit: string;
  readonly badge?: string;
  readonly note?: string;
}

function ValueRow({ name, value, unit, badge, note, onExplain }: ValueRowProps) {
  const spokenValue = [`${value} ${unit}`.trim(), badge, note].filter(Boolean).join(', ');
  return (
    <ValueButton name={name} spokenValue={spokenValue} onExplain={onExplain} style={styles.row}>
      <View style={layout.row}>
        <View style={[layout.row, styles.rowLabel]}>
          <AppText>{VALUE_TEXT[name].label}</AppText>
          <Icon icon={Info} color="controlBorder" size={14} />
          {badge !== undefined && <Badge label={badge} />}
        </View>
        <AppText variant="bodyMedium" isNumeric isCompact>
          {value}
        </AppText>
        <Caption isCompact style={styles.unit}>
          {unit}
        </Caption>
      </View>
      {note !== undefined && <Caption>{note}</Caption>}
    </ValueButton>
  );
}

export function ValueList({ onExplain }: ExplainableProps) {
  const { reading, baseline, isCalibrating, peak } = useMeasurement((snapshot) => snapshot);
  const { history } = useAppStores().measurement;
  const rateHz = getEffectiveRateHz(useSetting('sampleRateHz'), history.getSettledRateHz());
  const mainsLimits = SPECTRUM_TEXT.describeMainsLimits(getMainsAliases(rateHz));
  const vectorChange = reading && computeVectorChange(reading, baseline);
  const common = { unit: COMMON_TEXT.microtesla, onExplain };
  return (
    <GroupedCard>
      <ValueRow {...common} name="delta" value={formatNumber(reading?.delta, 1)} />
      <ValueRow
        {...common}
        name="vectorChange"
        value={formatNumber(vectorChange, 1)}
        note={DATA_TEXT.vectorChangeNote}
      />
      <ValueRow {...common} name="peak" value={formatNumber(peak, 1)} />
      <ValueRow {...common} name="noise" value={formatNumber(reading?.noise, 2)} />
      <ValueRow
        {...common}
        name="rate"
        value={formatNumber(reading?.rateHz)}
        unit={COMMON_TEXT.hertz}
      />
      <ValueRow
        {...common}
        name="acActivity"
        value={formatNumber(reading?.acActivity, 2)}
        unit=""
        badge={DATA_TEXT.experimental}
        note={`${DATA_TEXT.indicativeOnly} ${mainsLimits}`.trim()}
      />
      <ValueRow
        {...common}
        name="baseline"
        value={isCalibrating ? DATA_TEXT.calibrating : formatNumber(baseline?.magnitude, 1)}
        unit={isCalibrating ? '' : common.unit}
      />
    </GroupedCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
    gap: 0,
    borderRadius: 20,
  },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  row: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingVertical: SPACING.sm },
  rowLabel: { flex: 1, flexWrap: 'wrap', rowGap: 0 },
  unit: { minWidth: 18, textAlign: 'right' },
});
