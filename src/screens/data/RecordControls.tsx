import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';

import { Caption } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DATA_TEXT } from '@/constants/dataText';
import { layout } from '@/design/layout';
import { DOUBLE_TAP_INTERVAL_MS, useDoubleTapGuard } from '@/screens/shared/useDoubleTapGuard';
import type { Marker } from '@/sessions/markers';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedStore, useMeasurement } from '@/state/hooks';

/** A noisier second means that the magnet or the phone was still moving. */
const STEADY_NOISE_FRACTION = 0.02;

function describeMarker(marker: Marker | null): string {
  if (marker === null) return DATA_TEXT.markerPrompt;
  if (marker.noise > STEADY_NOISE_FRACTION * marker.magnitude) {
    return DATA_TEXT.describeUnsteadyMarker(marker.number, marker.noise);
  }
  return DATA_TEXT.describeMarker(marker.number, marker.magnitude, marker.noise);
}

export function RecordControls({ onStart }: { readonly onStart: () => void }) {
  const { recorder, services } = useAppStores();
  const progress = useFocusedStore(recorder.store, (state) => state.progress);
  const hasReading = useMeasurement(({ reading }) => reading !== null);
  // Start and Stop share a position, so the second tap of a double tap would undo the first.
  const guardToggle = useDoubleTapGuard();
  const guardMarker = useDoubleTapGuard();
  if (progress === null) {
    return <Button label={DATA_TEXT.start} icon={CircleDot} onPress={() => guardToggle(onStart)} />;
  }

  const stopRecording = () => {
    const session = recorder.stop();
    if (session !== null) router.navigate(`/sessions/${session.id}`);
  };
  const handleStopPress = () => {
    // The name sheet's Start button lies over this one.
    const sinceStartMs = Math.abs(services.clock.getTimeMs() - progress.startTimeMs);
    if (sinceStartMs >= DOUBLE_TAP_INTERVAL_MS) guardToggle(stopRecording);
  };
  const addMarker = () => {
    const marker = recorder.addMarker();
    if (marker !== null) services.accessibility.announce(describeMarker(marker));
  };
  return (
    <>
      <Caption
        color={progress.lastMarker ? 'textPrimary' : 'textSecondary'}
        isCompact
        style={layout.centeredText}
      >
        {describeMarker(progress.lastMarker)}
      </Caption>
      <View style={layout.row}>
        <Button
          label={DATA_TEXT.describeStop(progress.elapsedMs, progress.rowCount)}
          icon={Square}
          onPress={handleStopPress}
          style={layout.fill}
        />
        <Button
          label={DATA_TEXT.addMarker}
          icon={Flag}
          variant="secondary"
          isIconOnly
          isDisabled={!hasReading}
          onPress={() => guardMarker(addMarker)}
        />
      </View>
    </>
  );
}
