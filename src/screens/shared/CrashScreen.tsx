import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';

import { type Action, Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { MESSAGE_ICON_SIZE, MessageView } from '@/components/MessageView';
import { CRASH_TEXT } from '@/constants/commonText';
import { useTheme } from '@/design/theme';
import { SIZE } from '@/design/tokens';

/** It uses neither the stores nor the navigator, since either can be what failed. */
export function CrashScreen({ action }: { readonly action: Action }) {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <MessageView
        illustration={<IconTile icon={TriangleAlert} size={MESSAGE_ICON_SIZE} />}
        title={CRASH_TEXT.title}
        message={CRASH_TEXT.message}
      >
        <Button {...action} />
      </MessageView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SIZE.screenMargin } });
