import { Redirect } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { HeaderButton } from '@/components/HeaderButton';
import { COMMON_TEXT } from '@/constants/commonText';
import { END_REASON_TEXT, ENTRY_TEXT, SHARE_TEXT } from '@/constants/sessionsText';
import { SETTINGS_TEXT } from '@/constants/settingsText';
import { layout } from '@/design/layout';
import { SPACING } from '@/design/tokens';
import { EntryNotFoundScreen, EntryProblem } from '@/screens/shared/EntryProblem';
import { goBack } from '@/screens/shared/navigation';
import { RenameSheet } from '@/screens/shared/RenameSheet';
import { Screen } from '@/screens/shared/Screen';
import { LargeTitle, ScreenHeader } from '@/screens/shared/ScreenHeader';
import { SummaryBoundary } from '@/screens/shared/SummaryBoundary';
import { useConfirmDelete } from '@/screens/shared/useConfirmDelete';
import { useEntry } from '@/screens/shared/useEntry';
import { type Share, useShare } from '@/screens/shared/useShare';
import { createMarkerExport } from '@/sessions/markerCsv';
import type { Marker } from '@/sessions/markers';
import type { Session } from '@/sessions/Session';
import { SessionReader } from '@/sessions/SessionReader';
import { useAppStores } from '@/state/AppStoresContext';
import { useSetting } from '@/state/hooks';

import { FirstRowsTable } from './FirstRowsTable';
import { MarkerList } from './MarkerList';
import { MarkerSheet } from './MarkerSheet';
import { PassActions } from './PassActions';
import { SessionChartCard } from './SessionChartCard';
import { useMarkers } from './useMarkers';

interface SessionContentProps {
  readonly session: Session;
  readonly markers: readonly Marker[];
  readonly onEditMarker: (marker: Marker) => void;
  readonly onShareMarkers: () => void;
}

function SessionContent({ session, markers, onEditMarker, onShareMarkers }: SessionContentProps) {
  const { documents } = useAppStores().services;
  const { id, filePath, validByteLength } = session;
  const reader = useMemo(
    () => new SessionReader(documents, { id, filePath, validByteLength }),
    [documents, id, filePath, validByteLength],
  );
  if (reader.total === null) return <EntryProblem problem="unreadable" />;
  return (
    <>
      <SessionChartCard reader={reader} total={reader.total} session={session} markers={markers} />
      <PassActions session={session} />
      <MarkerList
        markers={markers}
        startMs={reader.total.startMs}
        onEdit={onEditMarker}
        onShare={onShareMarkers}
      />
      <FirstRowsTable reader={reader} />
    </>
  );
}

function SessionHeading({ session }: { readonly session: Session }) {
  const { clock } = useAppStores().services;
  const details = [
    ENTRY_TEXT.describeEntry(session, 'row', clock.getTimeMs()),
    session.rateHz !== null && SETTINGS_TEXT.formatRate(session.rateHz),
  ];
  const endReasonText = END_REASON_TEXT[session.endReason ?? 'user'];
  return (
    <>
      <View style={styles.heading}>
        <LargeTitle>{session.name}</LargeTitle>
        <Caption>{details.filter(Boolean).join(' · ')}</Caption>
      </View>
      {endReasonText && <Banner {...endReasonText} />}
    </>
  );
}

function ShareControls({ session, share }: { readonly session: Session; readonly share: Share }) {
  const csvFormat = useSetting('csvFormat');
  return (
    <View style={layout.row}>
      <Button
        label={SHARE_TEXT.shareCsv[csvFormat]}
        icon={ShareIcon}
        onPress={() => share.shareCsv(session, csvFormat)}
        style={layout.fill}
      />
      <Button
        label={SHARE_TEXT.chooseFormat}
        icon={Ellipsis}
        variant="secondary"
        isIconOnly
        onPress={() => share.chooseFormat((format) => share.shareCsv(session, format))}
      />
    </View>
  );
}

interface SessionViewProps {
  readonly session: Session;
  readonly isFileMissing: boolean;
}

function SessionView({ session, isFileMissing }: SessionViewProps) {
  const { sessions } = useAppStores();
  const share = useShare();
  const confirmDelete = useConfirmDelete(sessions);
  const [markers, saveMarker] = useMarkers(session.id);
  const [isRenaming, setIsRenaming] = useState(false);
  const [editedMarker, setEditedMarker] = useState<Marker | null>(null);

  const shareMarkers = () =>
    share.chooseFormat((format) =>
      share.shareText(createMarkerExport(session.name, markers, format)),
    );
  const actions = (
    <>
      <HeaderButton label={COMMON_TEXT.rename} icon={Pencil} onPress={() => setIsRenaming(true)} />
      <HeaderButton
        label={COMMON_TEXT.delete}
        icon={Trash}
        onPress={() => confirmDelete(session, goBack)}
      />
    </>
  );
  const renameSheet = isRenaming && (
    <RenameSheet catalog={sessions} entry={session} onClose={() => setIsRenaming(false)} />
  );
  const markerSheet = editedMarker && (
    <MarkerSheet marker={editedMarker} onSave={saveMarker} onClose={() => setEditedMarker(null)} />
  );

  return (
    <Screen
      header={<ScreenHeader actions={actions} />}
      footer={!isFileMissing && <ShareControls session={session} share={share} />}
      sheet={renameSheet || markerSheet || share.progressSheet}
    >
      <SessionHeading session={session} />
      {isFileMissing ? (
        <EntryProblem problem="fileMissing" />
      ) : (
        <SummaryBoundary problem="unreadable">
          <SessionContent
            session={session}
            markers={markers}
            onEditMarker={setEditedMarker}
            onShareMarkers={shareMarkers}
          />
        </SummaryBoundary>
      )}
    </Screen>
  );
}

export function SessionDetailScreen() {
  const { entry, isFileMissing } = useEntry(useAppStores().sessions);
  if (entry === undefined) return <EntryNotFoundScreen />;
  if (entry.state === 'recording') return <Redirect href="/data" />;
  return <SessionView key={entry.id} session={entry} isFileMissing={isFileMissing} />;
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
