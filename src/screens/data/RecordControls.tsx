import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import Square from 'lucide-react-native/icons/square';
import { useRef } from 'react';
import { View } from 'react-native';

import { Caption } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DATA_TEXT } from '@/constants/dataText';
import { layout } from '@/design/layout';
import type { Marker } from '@/sessions/markers';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedStore, useMeasurement } from '@/state/hooks';

/** Start and Stop share a position, so the second tap of a double tap would undo the first. */
const DOUBLE_TAP_INTERVAL_MS = 500;

function describeMarker(marker: Marker | null): string {
  if (marker === null) return DATA_TEXT.markerPrompt;
  return DATA_TEXT.describeMarker(marker.number, marker.magnitude, marker.noise);
}

export function RecordControls({ onStart }: { readonly onStart: () => void }) {
  const { recorder, services } = useAppStores();
  const progress = useFocusedStore(recorder.store, (state) => state.progress);
  const hasReading = useMeasurement(({ reading }) => reading !== null);
  const stopTimeMsRef = useRef(-Infinity);

  if (progress === null) {
    const start = () => {
      const sinceStopMs = services.clock.getTimeMs() - stopTimeMsRef.current;
      if (Math.abs(sinceStopMs) >= DOUBLE_TAP_INTERVAL_MS) onStart();
    };
    return <Button label={DATA_TEXT.start} icon={CircleDot} onPress={start} />;
  }

  const stop = () => {
    if (Math.abs(services.clock.getTimeMs() - progress.startTimeMs) < DOUBLE_TAP_INTERVAL_MS)
      return;
    stopTimeMsRef.current = services.clock.getTimeMs();
    const session = recorder.stop();
    if (session !== null) router.navigate(`/sessions/${session.id}`);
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
          onPress={stop}
          style={layout.fill}
        />
        <Button
          label={DATA_TEXT.addMarker}
          icon={Flag}
          variant="secondary"
          isIconOnly
          isDisabled={!hasReading}
          onPress={addMarker}
        />
      </View>
    </>
  );
}
