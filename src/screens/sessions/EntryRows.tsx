import { router } from 'expo-router';

import { MAXIMUM_PASS_COUNT } from '@/analysis/comparePasses';
import { AppText, Caption } from '@/components/AppText';
import { Sparkline } from '@/components/chart/Sparkline';
import { SCAN_VIEWER_TEXT } from '@/constants/scanText';
import { ENTRY_TEXT, SESSIONS_TEXT } from '@/constants/sessionsText';
import type { Scan } from '@/scan/Scan';
import { useOpenData } from '@/screens/shared/navigation';
import { useConfirmDelete } from '@/screens/shared/useConfirmDelete';
import type { Session } from '@/sessions/Session';
import { useAppStores } from '@/state/AppStoresContext';
import type { Entry } from '@/storage/Entry';
import { formatMicrotesla } from '@/utils/format';

import { SwipeableRow } from './SwipeableRow';

function getBadge({ state, endReason }: Entry, isFileMissing: boolean): string | undefined {
  if (isFileMissing) return SESSIONS_TEXT.badges.missing;
  if (state === 'recording') return SESSIONS_TEXT.badges.recording;
  if (state === 'failed') return SESSIONS_TEXT.badges.interrupted;
  return endReason === 'metadata-lost' ? SESSIONS_TEXT.badges.recovered : undefined;
}

interface RecordingRowProps {
  readonly session: Session;
  readonly isFileMissing: boolean;
  /** `null` unless the user is choosing passes to compare. */
  readonly selectedIds: readonly string[] | null;
  readonly onToggle: () => void;
}

export function RecordingRow({ session, isFileMissing, selectedIds, onToggle }: RecordingRowProps) {
  const { sessions, services } = useAppStores();
  const confirmDelete = useConfirmDelete(sessions);
  const openData = useOpenData();
  const isRecording = session.state === 'recording';
  const open = () => (isRecording ? openData() : router.navigate(`/sessions/${session.id}`));
  const isChecked = selectedIds?.includes(session.id);
  const isSelectionFull = selectedIds?.length === MAXIMUM_PASS_COUNT && !isChecked;
  return (
    <SwipeableRow
      entry={session}
      badge={getBadge(session, isFileMissing)}
      detail={ENTRY_TEXT.describeEntry(session, 'row', services.clock.getTimeMs())}
      isChecked={isChecked}
      isDisabled={selectedIds !== null && (isRecording || isFileMissing || isSelectionFull)}
      onPress={selectedIds ? onToggle : open}
      onDelete={isRecording || selectedIds ? undefined : () => confirmDelete(session)}
    >
      {!isFileMissing && session.trace.length > 0 && <Sparkline trace={session.trace} />}
    </SwipeableRow>
  );
}

interface ScanRowProps {
  readonly scan: Scan;
  readonly isFileMissing: boolean;
}

export function ScanRow({ scan, isFileMissing }: ScanRowProps) {
  const { scans, services } = useAppStores();
  const confirmDelete = useConfirmDelete(scans);
  return (
    <SwipeableRow
      entry={scan}
      badge={getBadge(scan, isFileMissing)}
      detail={ENTRY_TEXT.describeEntry(scan, 'point', services.clock.getTimeMs())}
      onPress={() => router.navigate(`/scans/${scan.id}`)}
      onDelete={() => confirmDelete(scan)}
    >
      <AppText variant="bodyMedium" isNumeric isCompact>
        {formatMicrotesla(scan.strongestDeltaUt, 0)}
      </AppText>
      <Caption isCompact>{SCAN_VIEWER_TEXT.strongest}</Caption>
    </SwipeableRow>
  );
}
