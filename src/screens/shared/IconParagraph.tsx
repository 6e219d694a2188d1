import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout } from '@/design/layout';
import { SPACING } from '@/design/tokens';

interface IconParagraphProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly detail: string;
}

export function IconParagraph({ icon, title, detail }: IconParagraphProps) {
  return (
    <View accessible style={styles.paragraph}>
      <View style={styles.icon}>
        <Icon icon={icon} color="accent" />
      </View>
      <View style={layout.fill}>
        <AppText variant="bodyMedium">{title}</AppText>
        <Caption>{detail}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', gap: SPACING.md },
  icon: { paddingTop: 2 },
});
