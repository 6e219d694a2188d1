import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Sparkline } from '@/components/chart/Sparkline';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PressableScale } from '@/components/PressableScale';
import { HOME_TEXT } from '@/constants/homeText';
import { layout } from '@/design/layout';
import { SPACING } from '@/design/tokens';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedStore } from '@/state/hooks';

interface FeatureTileProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly detail: string;
  readonly href: Href;
}

export function FeatureTile({ icon, title, detail, href }: FeatureTileProps) {
  return (
    <PressableScale
      aria-label={title}
      accessibilityHint={detail}
      onPress={() => router.navigate(href)}
      style={layout.fill}
    >
      <Card isTranslucent style={styles.feature}>
        <IconTile icon={icon} />
        <View>
          <AppText variant="section">{title}</AppText>
          <Caption>{detail}</Caption>
        </View>
      </Card>
    </PressableScale>
  );
}

export function SessionsTile() {
  const stores = useAppStores();
  const sessions = useFocusedStore(stores.sessions.store, ({ entries }) => entries);
  const scanCount = useFocusedStore(stores.scans.store, ({ entries }) => entries.length);
  const detail = HOME_TEXT.describeSessions(sessions.length, scanCount);
  const latestTrace = sessions.find(({ trace }) => trace.length > 0)?.trace;
  return (
    <PressableScale
      aria-label={`${HOME_TEXT.sessions}, ${detail}`}
      onPress={() => router.navigate('/sessions')}
    >
      <Card isTranslucent style={[layout.row, styles.sessions]}>
        <IconTile icon={List} />
        <View style={layout.fill}>
          <AppText variant="section">{HOME_TEXT.sessions}</AppText>
          <Caption>{detail}</Caption>
        </View>
        {latestTrace && <Sparkline trace={latestTrace} />}
        <Icon icon={ChevronRight} color="textSecondary" />
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  feature: { flexGrow: 1, justifyContent: 'space-between' },
  sessions: { gap: SPACING.md },
});
