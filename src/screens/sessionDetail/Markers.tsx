import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GroupedCard } from '@/components/Card';
import { NameSheet } from '@/components/NameSheet';
import { PressableScale } from '@/components/PressableScale';
import { COMMON_TEXT } from '@/constants/commonText';
import { MARKER_TEXT } from '@/constants/sessionDetailText';
import { ENTRY_TEXT } from '@/constants/sessionsText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { RADIUS, SPACING } from '@/design/tokens';
import { useActionMenu } from '@/screens/shared/useActionMenu';
import { useToast } from '@/screens/shared/useToast';
import { type Marker, readMarkers, writeMarker } from '@/sessions/markers';
import { useAppStores } from '@/state/AppStoresContext';
import { formatMicrotesla, formatOffset } from '@/utils/format';
import { tryRun } from '@/utils/tryRun';

/** The list is inside a scroll view, so it is rendered a page at a time. */
const PAGE_LENGTH = 30;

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

interface MarkerRowProps {
  readonly marker: Marker;
  readonly startMs: number;
  readonly onEdit: (marker: Marker) => void;
}

function MarkerRow({ marker, startMs, onEdit }: MarkerRowProps) {
  const { colors } = useTheme();
  const offset = formatOffset(marker.timestampMs - startMs, 1);
  return (
    <PressableScale
      accessibilityHint={MARKER_TEXT.editHint}
      onPress={() => onEdit(marker)}
      style={[layout.row, styles.row]}
    >
      <View style={[layout.centered, styles.number, { backgroundColor: colors.accentFill }]}>
        <AppText variant="captionMedium" color="accent" isCompact>
          {marker.number}
        </AppText>
      </View>
      <View style={layout.fill}>
        <View style={layout.spacedRow}>
          <AppText
            variant="bodyMedium"
            color={marker.label ? 'textPrimary' : 'accent'}
            style={layout.shrink}
          >
            {marker.label || MARKER_TEXT.addLabel}
          </AppText>
          <AppText variant="bodyMedium" isNumeric isCompact>
            {formatMicrotesla(marker.magnitude)}
          </AppText>
        </View>
        <Caption>{MARKER_TEXT.describeValues(offset, marker)}</Caption>
      </View>
    </PressableScale>
  );
}

interface MarkerListProps extends Omit<MarkerRowProps, 'marker'> {
  readonly markers: readonly Marker[];
  readonly onShare: () => void;
}

export function MarkerList({ markers, startMs, onEdit, onShare }: MarkerListProps) {
  const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);
  if (markers.length === 0) return null;
  return (
    <>
      <View style={layout.spacedRow}>
        <AppText role="heading" variant="section">
          {MARKER_TEXT.title}
        </AppText>
        <Button label={MARKER_TEXT.share} icon={Share} variant="tinted" isSmall onPress={onShare} />
      </View>
      <GroupedCard>
        {markers.slice(0, visibleCount).map((marker) => (
          <MarkerRow key={marker.number} marker={marker} startMs={startMs} onEdit={onEdit} />
        ))}
      </GroupedCard>
      {markers.length > visibleCount && (
        <Button
          label={MARKER_TEXT.showMore}
          variant="secondary"
          isSmall
          onPress={() => setVisibleCount(visibleCount + PAGE_LENGTH)}
        />
      )}
    </>
  );
}

interface MarkerSheetProps {
  readonly marker: Marker;
  readonly onSave: (marker: Marker) => boolean;
  readonly onClose: () => void;
}

export function MarkerSheet({ marker, onSave, onClose }: MarkerSheetProps) {
  const showMenu = useActionMenu();
  const showToast = useToast();
  const deleteMarker = () => {
    if (onSave({ ...marker, isDeleted: true })) onClose();
    else showToast({ ...ENTRY_TEXT.deleteFailed, isError: true });
  };
  const confirmDelete = () =>
    showMenu({
      title: MARKER_TEXT.confirmDelete,
      message: MARKER_TEXT.deleteMessage,
      actions: [{ label: COMMON_TEXT.delete, isDestructive: true, onPress: deleteMarker }],
    });
  return (
    <NameSheet
      title={MARKER_TEXT.describeNumber(marker.number)}
      fieldLabel={MARKER_TEXT.label}
      initialValue={marker.label}
      placeholder={MARKER_TEXT.labelPlaceholder}
      isOptional
      submitLabel={COMMON_TEXT.save}
      onSubmit={(label) => onSave({ ...marker, label })}
      onClose={onClose}
      extraButton={
        <Button
          label={MARKER_TEXT.delete}
          icon={Trash}
          variant="secondary"
          isIconOnly
          onPress={confirmDelete}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingVertical: SPACING.sm + 2 },
  number: { minWidth: 28, minHeight: 28, paddingHorizontal: 4, borderRadius: RADIUS.pill },
});
