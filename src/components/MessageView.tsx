import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/design/layout';
import { SPACING } from '@/design/tokens';

import { AppText } from './AppText';

export const MESSAGE_ICON_SIZE = 72;

interface MessageViewProps extends PropsWithChildren {
  readonly illustration: ReactNode;
  readonly title: string;
  readonly message: string;
}

/** An empty, blocked or failed state, centred in the free space. */
export function MessageView({ illustration, title, message, children }: MessageViewProps) {
  return (
    <View style={[layout.centered, styles.container]}>
      {illustration}
      <View style={[layout.stack, styles.text]}>
        <AppText role="heading" variant="title" style={layout.centeredText}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={layout.centeredText}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.xl, paddingVertical: SPACING.xl },
  action: { minWidth: 200 },
  text: { maxWidth: 300 },
});
