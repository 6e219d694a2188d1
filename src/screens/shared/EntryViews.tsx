import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import type { PropsWithChildren } from 'react';

import { IconTile } from '@/components/IconTile';
import { MESSAGE_ICON_SIZE, MessageView } from '@/components/MessageView';
import { NameSheet } from '@/components/NameSheet';
import { COMMON_TEXT } from '@/constants/commonText';
import { ENTRY_TEXT } from '@/constants/sessionsText';
import type { Catalog } from '@/storage/Catalog';
import type { Entry } from '@/storage/Entry';
import { tryRun } from '@/utils/tryRun';

import { MessageScreen } from './MessageScreen';
import { goBack } from './navigation';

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

interface EntryProblemProps extends PropsWithChildren {
  readonly problem: 'fileMissing' | 'unreadable';
}

export function EntryProblem({ problem, children }: EntryProblemProps) {
  const icon = problem === 'unreadable' ? FileX : FileQuestionMark;
  return (
    <MessageView
      illustration={<IconTile icon={icon} size={MESSAGE_ICON_SIZE} />}
      {...ENTRY_TEXT[problem]}
    >
      {children}
    </MessageView>
  );
}

export function EntryNotFoundScreen() {
  return (
    <MessageScreen
      icon={FileQuestionMark}
      text={ENTRY_TEXT.notFound}
      action={{ label: COMMON_TEXT.goBack, onPress: goBack }}
    />
  );
}
