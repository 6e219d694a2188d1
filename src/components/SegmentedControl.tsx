import { StyleSheet, View } from 'react-native';

import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { DISABLED_OPACITY, RADIUS, SIZE, SPACING } from '@/design/tokens';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value> {
  readonly label: string;
  readonly values: readonly Value[];
  readonly selectedValue: Value;
  readonly getLabel: (value: Value) => string;
  readonly onSelect: (value: Value) => void;
  readonly isDisabled?: boolean;
}

/** It fills the width that its parent offers, so a parent in a row needs an explicit width. */
export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const { label, values, selectedValue, getLabel, onSelect, isDisabled } = props;
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, { backgroundColor: colors.track }]} />
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <PressableScale
            key={value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(value)}
            style={[layout.centered, styles.segment]}
          >
            {isSelected && (
              <View style={[styles.selection, { backgroundColor: colors.textPrimary }]} />
            )}
            <AppText
              variant="captionMedium"
              color={isSelected ? 'background' : 'textSecondary'}
              isCompact
              numberOfLines={1}
            >
              {getLabel(value)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

// The track is drawn shorter than the segments, which are full touch targets.
const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: { position: 'absolute', inset: 0, marginVertical: 3, borderRadius: RADIUS.pill },
  segment: { flexGrow: 1, height: SIZE.touchTarget, paddingHorizontal: SPACING.md },
  selection: { position: 'absolute', inset: 0, marginVertical: 6, borderRadius: RADIUS.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
