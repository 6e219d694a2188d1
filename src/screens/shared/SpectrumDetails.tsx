import { View } from 'react-native';

import { getMainsAliases } from '@/analysis/mains';
import type { Spectrum } from '@/analysis/spectrum';
import { AppText, Caption } from '@/components/AppText';
import { SPECTRUM_TEXT } from '@/constants/spectrumText';
import { layout } from '@/design/layout';
import { MISSING_VALUE } from '@/utils/format';

export function StrongestFrequency({ spectrum }: { readonly spectrum: Spectrum | null }) {
  return (
    <View accessible style={layout.spacedRow}>
      <Caption isCompact>{SPECTRUM_TEXT.strongest}</Caption>
      <AppText variant="bodyMedium" isNumeric isCompact>
        {spectrum === null ? MISSING_VALUE : SPECTRUM_TEXT.describeBin(spectrum.strongestBin)}
      </AppText>
    </View>
  );
}

export function SpectrumNote({ sampleRateHz }: { readonly sampleRateHz: number }) {
  const mains = SPECTRUM_TEXT.describeMains(sampleRateHz, getMainsAliases(sampleRateHz));
  return <Caption>{`${mains} ${SPECTRUM_TEXT.safety}`}</Caption>;
}
