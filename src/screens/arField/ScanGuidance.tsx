import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { MEASUREMENT_TEXT } from '@/constants/measurementText';
import { AR_TEXT } from '@/constants/scanText';
import { layout } from '@/design/layout';
import { MAXIMUM_POINT_COUNT, type ScannerState } from '@/scan/Scanner';
import { HintBanner } from '@/screens/shared/HintBanner';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedStore, useMeasurement } from '@/state/hooks';

/** The hint to step back shows for the first points, and whenever the scan is paused. */
const STEP_BACK_POINT_COUNT = 25;

function getGuidance({ status, pointCount }: ScannerState): string | null {
  if (status === 'idle') return AR_TEXT.guidance.ready;
  if (pointCount >= MAXIMUM_POINT_COUNT) return AR_TEXT.guidance.full;
  if (pointCount === 0) return status === 'scanning' ? AR_TEXT.guidance.belowThreshold : null;
  const needsHint = status === 'paused' || pointCount <= STEP_BACK_POINT_COUNT;
  return needsHint ? AR_TEXT.guidance.stepBack : null;
}

/** The one most important thing to say about the scan. */
function ScanMessage() {
  const { scanner, services } = useAppStores();
  const tracking = useFocusedStore(scanner.store, (state) => state.tracking);
  const hasWriteError = useFocusedStore(scanner.store, (state) => state.hasWriteError);
  const guidance = useFocusedStore(scanner.store, getGuidance);
  const isCalibrating = useMeasurement((snapshot) => snapshot.isCalibrating);
  const hasHint = useMeasurement(({ hint }) => hint !== null);
  useEffect(() => {
    if (hasWriteError) services.accessibility.announce(AR_TEXT.writeError.title);
    else if (tracking === 'limited') services.accessibility.announce(AR_TEXT.limitedTracking);
    else if (tracking === 'notAvailable')
      services.accessibility.announce(AR_TEXT.trackingLost.title);
  }, [hasWriteError, tracking, services]);

  if (hasWriteError) return <Banner {...AR_TEXT.writeError} />;
  if (tracking === 'notAvailable') return <Banner {...AR_TEXT.trackingLost} />;
  if (tracking === 'limited') {
    return <Chip icon={TriangleAlert} label={AR_TEXT.limitedTracking} isWarning />;
  }
  if (hasHint) return null;
  if (isCalibrating) return <Chip icon={LoaderCircle} label={MEASUREMENT_TEXT.calibrating} />;
  if (tracking === 'starting')
    return <Chip icon={LoaderCircle} label={AR_TEXT.guidance.starting} />;
  return guidance === null ? null : <Chip label={guidance} />;
}

export function ScanGuidance({ onSetBaseline }: { readonly onSetBaseline: () => void }) {
  return (
    <View style={layout.stack}>
      <ScanMessage />
      <HintBanner onSetBaseline={onSetBaseline} />
    </View>
  );
}
