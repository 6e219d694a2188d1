import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/design/tokens';

import { Card } from './Card';

/** The card below a full-screen view. It scrolls only when large text makes it too tall. */
export function ControlPanel({ children }: PropsWithChildren) {
  return (
    <Card style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    padding: 0,
    marginHorizontal: -SPACING.xs,
    borderRadius: RADIUS.panel,
    overflow: 'hidden',
  },
  content: { padding: SPACING.lg, gap: SPACING.sm },
});
