import type { LucideIcon } from 'lucide-react-native';

import { AmbientBackground } from '@/components/AmbientBackground';
import { type Action, Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { MESSAGE_ICON_SIZE, MessageView } from '@/components/MessageView';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface MessageScreenProps {
  readonly screenTitle?: string;
  readonly icon: LucideIcon;
  readonly text: { readonly title: string; readonly message: string };
  readonly action: Action;
  readonly hidesBanners?: boolean;
}

/** Replaces an unavailable screen with the reason and one action. */
export function MessageScreen({ screenTitle, icon, text, action, ...props }: MessageScreenProps) {
  return (
    <Screen
      header={<ScreenHeader center={screenTitle} />}
      backdrop={<AmbientBackground />}
      footer={<Button {...action} />}
      hidesBanners={props.hidesBanners}
    >
      <MessageView
        illustration={<IconTile icon={icon} size={MESSAGE_ICON_SIZE} />}
        title={text.title}
        message={text.message}
      />
    </Screen>
  );
}
