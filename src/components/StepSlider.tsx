import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/design/theme';
import { SIZE } from '@/design/tokens';
import { findMinimum } from '@/utils/math';

import { Adjustable } from './Adjustable';
import { Caption } from './AppText';

/** Half the width of the iOS thumb: its centre stops this far from each end. */
const THUMB_INSET = 14;
const TICK_LABEL_WIDTH = 56;

interface StepSliderProps {
  readonly label: string;
  /** Drawn evenly spaced, whatever their values. */
  readonly steps: readonly number[];
  readonly value: number;
  /** The value in words, for VoiceOver. */
  readonly valueText: string;
  readonly onChange: (value: number) => void;
  /** Labels each step below the track. */
  readonly formatTick?: (step: number) => string;
}

export function StepSlider(props: StepSliderProps) {
  const { label, steps, value, valueText, onChange, formatTick } = props;
  const { colors } = useTheme();
  const index = steps.indexOf(findMinimum(steps, (step) => Math.abs(step - value)) ?? value);
  const selectIndex = (nextIndex: number) => {
    const step = steps[Math.round(nextIndex)];
    if (step !== undefined && step !== value) onChange(step);
  };
  return (
    <Adjustable
      label={label}
      valueText={valueText}
      onAdjust={(direction) => selectIndex(index + direction)}
    >
      <View aria-hidden>
        <Slider
          value={index}
          minimumValue={0}
          maximumValue={steps.length - 1}
          step={1}
          tapToSeek
          onValueChange={selectIndex}
          minimumTrackTintColor={colors.textPrimary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.onFill}
          style={styles.slider}
        />
        {formatTick && (
          <View style={styles.ticks}>
            {steps.map((step) => (
              <Caption
                key={step}
                color={step === value ? 'textPrimary' : 'textSecondary'}
                isCompact
                style={styles.tick}
              >
                {formatTick(step)}
              </Caption>
            ))}
          </View>
        )}
      </View>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZE.touchTarget },
  ticks: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -6,
    marginHorizontal: THUMB_INSET - TICK_LABEL_WIDTH / 2,
    pointerEvents: 'none',
  },
  tick: { width: TICK_LABEL_WIDTH, textAlign: 'center' },
});
