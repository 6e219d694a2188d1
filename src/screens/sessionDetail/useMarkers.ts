import { useState } from 'react';

import { type Marker, readMarkers, writeMarker } from '@/sessions/markers';
import { useAppStores } from '@/state/AppStoresContext';
import { tryRun } from '@/utils/tryRun';

/** Returns a session's markers, and a function that saves one and returns false on failure. */
export function useMarkers(sessionId: string): [readonly Marker[], (marker: Marker) => boolean] {
  const { documents } = useAppStores().services;
  const [markers, setMarkers] = useState(() => readMarkers(documents, sessionId));
  const saveMarker = (marker: Marker) =>
    tryRun(() => {
      writeMarker(documents, sessionId, marker);
      setMarkers(readMarkers(documents, sessionId));
    });
  return [markers, saveMarker];
}
