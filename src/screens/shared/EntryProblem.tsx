import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import type { PropsWithChildren } from 'react';

import { IconTile } from '@/components/IconTile';
import { MESSAGE_ICON_SIZE, MessageView } from '@/components/MessageView';
import { COMMON_TEXT } from '@/constants/commonText';
import { ENTRY_TEXT } from '@/constants/sessionsText';

import { MessageScreen } from './MessageScreen';
import { goBack } from './navigation';

export interface EntryProblemProps extends PropsWithChildren {
  readonly problem: 'fileMissing' | 'unreadable' | 'unreadablePass';
}

export function EntryProblem({ problem, children }: EntryProblemProps) {
  const icon = problem === 'fileMissing' ? FileQuestionMark : FileX;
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
