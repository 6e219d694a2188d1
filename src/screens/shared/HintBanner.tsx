import { useEffect } from 'react';

import { Banner } from '@/components/Banner';
import { HINT_TEXT, MEASUREMENT_TEXT } from '@/constants/measurementText';
import { useAppStores } from '@/state/AppStoresContext';
import { useMeasurement } from '@/state/hooks';

interface HintBannerProps {
  /** Replaces the plain baseline request, for a screen that must ask first. */
  readonly onSetBaseline?: () => void;
}

export function HintBanner({ onSetBaseline }: HintBannerProps) {
  const { measurement, services } = useAppStores();
  const hint = useMeasurement((snapshot) => snapshot.hint);
  useEffect(() => {
    if (hint !== null) services.accessibility.announce(HINT_TEXT[hint].title);
  }, [hint, services]);
  if (hint === null) return null;

  const actionsByHint = {
    'sensor-timeout': [{ label: HINT_TEXT.retry, onPress: () => measurement.restartSensor() }],
    'calibration-required': [],
    'step-change': [
      {
        label: MEASUREMENT_TEXT.setBaseline,
        onPress: onSetBaseline ?? (() => measurement.requestBaseline()),
      },
      { label: HINT_TEXT.dismiss, onPress: () => measurement.dismissStepChange() },
    ],
  };
  return <Banner {...HINT_TEXT[hint]} actions={actionsByHint[hint]} />;
}
