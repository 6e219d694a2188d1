import { NameSheet } from '@/components/NameSheet';
import { COMMON_TEXT } from '@/constants/commonText';
import type { Catalog } from '@/storage/Catalog';
import type { Entry } from '@/storage/Entry';
import { tryRun } from '@/utils/tryRun';

interface RenameSheetProps {
  readonly catalog: Pick<Catalog<Entry>, 'update'>;
  readonly entry: Entry;
  readonly onClose: () => void;
}

export function RenameSheet({ catalog, entry, onClose }: RenameSheetProps) {
  return (
    <NameSheet
      title={COMMON_TEXT.rename}
      fieldLabel={COMMON_TEXT.name}
      initialValue={entry.name}
      submitLabel={COMMON_TEXT.save}
      onSubmit={(name) => tryRun(() => catalog.update(entry.id, { name }))}
      onClose={onClose}
    />
  );
}
