import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_PASS_COUNT, MINIMUM_PASS_COUNT } from '@/analysis/comparePasses';
import { AmbientBackground } from '@/components/AmbientBackground';
import { Button } from '@/components/Button';
import { HeaderButton } from '@/components/HeaderButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { COMMON_TEXT } from '@/constants/commonText';
import { SESSIONS_TEXT } from '@/constants/sessionsText';
import { SIZE, SPACING } from '@/design/tokens';
import { openComparison, useOpenData } from '@/screens/shared/navigation';
import { Screen } from '@/screens/shared/Screen';
import { LargeTitle, ScreenHeader } from '@/screens/shared/ScreenHeader';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedStore } from '@/state/hooks';
import { getReadableEntries } from '@/storage/Catalog';

import { EntryList } from './EntryList';
import { RecordingRow, ScanRow } from './EntryRows';

const KINDS = ['recordings', 'scans'] as const;

function toggleId(ids: readonly string[], id: string): readonly string[] {
  if (ids.includes(id)) return ids.filter((other) => other !== id);
  return ids.length < MAXIMUM_PASS_COUNT ? [...ids, id] : ids;
}

export function SessionsScreen() {
  const stores = useAppStores();
  const openData = useOpenData();
  const sessions = useFocusedStore(stores.sessions.store, (state) => state);
  const scans = useFocusedStore(stores.scans.store, (state) => state);
  const [kind, setKind] = useState<(typeof KINDS)[number]>(
    sessions.entries.length === 0 && scans.entries.length > 0 ? 'scans' : 'recordings',
  );
  /** `null` unless the user is choosing passes to compare. */
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);

  const canCompare =
    kind === 'recordings' && getReadableEntries(sessions).length >= MINIMUM_PASS_COUNT;
  const compareButton = (canCompare || selectedIds) && (
    <HeaderButton
      label={selectedIds ? COMMON_TEXT.cancel : SESSIONS_TEXT.compare}
      icon={selectedIds ? X : Layers}
      isLabelVisible
      onPress={() => setSelectedIds(selectedIds ? null : [])}
    />
  );
  const isSelectionComplete = (selectedIds?.length ?? 0) >= MINIMUM_PASS_COUNT;
  const footer = selectedIds && (
    <Button
      label={
        isSelectionComplete
          ? SESSIONS_TEXT.describeCompare(selectedIds.length)
          : SESSIONS_TEXT.selectionPrompt
      }
      isDisabled={!isSelectionComplete}
      onPress={() => openComparison(selectedIds)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader actions={compareButton} />}
      backdrop={<AmbientBackground />}
      footer={footer}
      contentMode="list"
    >
      <View style={styles.heading}>
        <LargeTitle>{SESSIONS_TEXT.title}</LargeTitle>
        <SegmentedControl
          label={SESSIONS_TEXT.kind}
          values={KINDS}
          selectedValue={kind}
          getLabel={(value) => SESSIONS_TEXT.kinds[value]}
          onSelect={(value) => {
            stores.playHaptic('selection');
            setKind(value);
            setSelectedIds(null);
          }}
        />
      </View>
      {kind === 'recordings' ? (
        <EntryList
          key={kind}
          entries={sessions.entries}
          emptyText={SESSIONS_TEXT.noRecordings}
          onEmptyAction={() => openData()}
          renderRow={(session) => (
            <RecordingRow
              session={session}
              isFileMissing={sessions.missingFileIds.has(session.id)}
              selectedIds={selectedIds}
              onToggle={() => {
                stores.playHaptic('selection');
                setSelectedIds((ids) => toggleId(ids ?? [], session.id));
              }}
            />
          )}
        />
      ) : (
        <EntryList
          key={kind}
          entries={scans.entries}
          emptyText={SESSIONS_TEXT.noScans}
          onEmptyAction={() => router.navigate('/ar')}
          renderRow={(scan) => (
            <ScanRow scan={scan} isFileMissing={scans.missingFileIds.has(scan.id)} />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: SPACING.sm,
    paddingHorizontal: SIZE.screenMargin,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
