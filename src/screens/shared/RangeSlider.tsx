import { StepSlider } from '@/components/StepSlider';
import { COMMON_TEXT } from '@/constants/commonText';
import { RANGE_STEPS_UT } from '@/settings/settingsSchema';
import { formatNumber } from '@/utils/format';

interface RangeSliderProps {
  readonly label: string;
  readonly rangeUt: number;
  readonly onChange: (rangeUt: number) => void;
  readonly hasTicks?: boolean;
}

export function RangeSlider({ label, rangeUt, onChange, hasTicks }: RangeSliderProps) {
  return (
    <StepSlider
      label={label}
      steps={RANGE_STEPS_UT}
      value={rangeUt}
      valueText={COMMON_TEXT.speakMicrotesla(rangeUt, 0)}
      onChange={onChange}
      formatTick={hasTicks ? (step) => formatNumber(step) : undefined}
    />
  );
}
