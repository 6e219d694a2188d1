import Trash from 'lucide-react-native/icons/trash';

import { Button } from '@/components/Button';
import { NameSheet } from '@/components/NameSheet';
import { COMMON_TEXT } from '@/constants/commonText';
import { MARKER_TEXT } from '@/constants/sessionDetailText';
import { ENTRY_TEXT } from '@/constants/sessionsText';
import { useActionMenu } from '@/screens/shared/useActionMenu';
import { type Marker } from '@/sessions/markers';
import { useAppStores } from '@/state/AppStoresContext';

interface MarkerSheetProps {
  readonly marker: Marker;
  readonly onSave: (marker: Marker) => boolean;
  readonly onClose: () => void;
}

export function MarkerSheet({ marker, onSave, onClose }: MarkerSheetProps) {
  const showMenu = useActionMenu();
  const { toasts } = useAppStores();
  const deleteMarker = () => {
    if (onSave({ ...marker, isDeleted: true })) onClose();
    else toasts.show({ ...ENTRY_TEXT.deleteFailed, isError: true });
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
