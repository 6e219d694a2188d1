import { Caption } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SETTINGS_TEXT } from '@/constants/settingsText';
import { SAMPLE_RATES_HZ } from '@/settings/settingsSchema';
import { useAppStores } from '@/state/AppStoresContext';
import { useIsRecording, useSetting } from '@/state/hooks';

export function SampleRatePicker() {
  const { settings, playHaptic } = useAppStores();
  const isRecording = useIsRecording();
  return (
    <>
      <SegmentedControl
        label={SETTINGS_TEXT.sampleRate}
        values={SAMPLE_RATES_HZ}
        selectedValue={useSetting('sampleRateHz')}
        getLabel={SETTINGS_TEXT.formatRate}
        isDisabled={isRecording}
        onSelect={(sampleRateHz) => {
          playHaptic('selection');
          settings.update({ sampleRateHz });
        }}
      />
      {isRecording && <Caption>{SETTINGS_TEXT.sampleRateLocked}</Caption>}
    </>
  );
}
