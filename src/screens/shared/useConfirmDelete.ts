import { COMMON_TEXT } from '@/constants/commonText';
import { ENTRY_TEXT } from '@/constants/sessionsText';
import { useAppStores } from '@/state/AppStoresContext';
import type { Catalog } from '@/storage/Catalog';
import type { Entry } from '@/storage/Entry';
import { tryRun } from '@/utils/tryRun';

import { useActionMenu } from './useActionMenu';

/** Returns a function that asks, and then deletes a recording or a scan. */
export function useConfirmDelete(
  catalog: Pick<Catalog<Entry>, 'delete'>,
): (entry: Entry, onDeleted?: () => void) => void {
  const { playHaptic, toasts } = useAppStores();
  const showMenu = useActionMenu();

  return (entry, onDeleted) => {
    const deleteEntry = () => {
      if (!tryRun(() => catalog.delete(entry.id))) {
        toasts.show({ ...ENTRY_TEXT.deleteFailed, isError: true });
        return;
      }
      playHaptic('confirmation');
      onDeleted?.();
    };
    showMenu({
      title: ENTRY_TEXT.confirmDelete(entry.name),
      message: ENTRY_TEXT.deleteMessage,
      actions: [{ label: COMMON_TEXT.delete, isDestructive: true, onPress: deleteEntry }],
    });
  };
}
