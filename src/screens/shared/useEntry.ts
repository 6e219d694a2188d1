import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { Catalog } from '@/storage/Catalog';
import type { Entry } from '@/storage/Entry';

/** Returns the entry of the route's `id`. After a deletion it stays, for the exit animation. */
export function useEntry<Item extends Entry>(catalog: Catalog<Item>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const currentEntry = useStore(catalog.store, () => catalog.getEntry(id));
  const isFileMissing = useStore(catalog.store, ({ missingFileIds }) => missingFileIds.has(id));
  const [lastEntry, setLastEntry] = useState(currentEntry);
  if (currentEntry !== undefined && currentEntry !== lastEntry) setLastEntry(currentEntry);
  return { entry: currentEntry ?? lastEntry, isFileMissing };
}
