import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { computeSpectrum, type Spectrum } from '@/analysis/spectrum';
import { SpectrumChart } from '@/components/chart/SpectrumChart';
import { SPECTRUM_TEXT } from '@/constants/spectrumText';
import { layout } from '@/design/layout';
import { SampleRatePicker } from '@/screens/shared/SampleRatePicker';
import { SpectrumNote, StrongestFrequency } from '@/screens/shared/SpectrumDetails';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedSubscription, useSetting } from '@/state/hooks';

const MINIMUM_UPDATE_INTERVAL_MS = 250;

/** Computes the spectrum only while the screen has focus, at most four times a second. */
function useLiveSpectrum(): Spectrum | null {
  const { measurement } = useAppStores();
  const [spectrum, setSpectrum] = useState<Spectrum | null>(null);
  useFocusedSubscription(
    useCallback(() => {
      let updateTimeMs = -Infinity;
      return measurement.snapshots.subscribe(({ reading }) => {
        if (reading === null) {
          setSpectrum(null);
        } else if (reading.sensorTimeMs - updateTimeMs >= MINIMUM_UPDATE_INTERVAL_MS) {
          updateTimeMs = reading.sensorTimeMs;
          setSpectrum(computeSpectrum(measurement.history.getRecent()));
        }
      });
    }, [measurement]),
  );
  return spectrum;
}

export function LiveSpectrum({ chartHeight }: { readonly chartHeight: number }) {
  const spectrum = useLiveSpectrum();
  const requestedRateHz = useSetting('sampleRateHz');
  return (
    <View style={layout.stack}>
      <SpectrumChart
        spectrum={spectrum}
        emptyMessage={SPECTRUM_TEXT.collecting}
        totalHeight={chartHeight}
      />
      <StrongestFrequency spectrum={spectrum} />
      <SampleRatePicker />
      <SpectrumNote sampleRateHz={spectrum?.sampleRateHz ?? requestedRateHz} />
    </View>
  );
}
