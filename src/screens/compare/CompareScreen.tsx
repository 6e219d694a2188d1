import { useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MAXIMUM_PASS_COUNT, MINIMUM_PASS_COUNT } from '@/analysis/comparePasses';
import { PASS_POINT_COUNT } from '@/analysis/resamplePass';
import { Caption } from '@/components/AppText';
import { Card, GroupedCard } from '@/components/Card';
import { LineChart } from '@/components/chart/LineChart';
import { COMMON_TEXT } from '@/constants/commonText';
import { COMPARE_TEXT } from '@/constants/compareText';
import { SIZE, SPACING } from '@/design/tokens';
import { MessageScreen } from '@/screens/shared/MessageScreen';
import { goBack } from '@/screens/shared/navigation';
import { Screen } from '@/screens/shared/Screen';
import { ScreenHeader } from '@/screens/shared/ScreenHeader';
import { SummaryBoundary } from '@/screens/shared/SummaryBoundary';
import type { Session } from '@/sessions/Session';
import { useAppStores } from '@/state/AppStoresContext';
import { getReadableEntries } from '@/storage/Catalog';
import { computeMedian } from '@/utils/math';

import { PassRow } from './PassRow';
import { ScoreCard } from './ScoreCard';
import { type Pass, usePasses } from './usePasses';

function PassChart({ passes }: { readonly passes: readonly Pass[] }) {
  const series = passes.flatMap(({ resampled, lineStyle }) => {
    if (resampled.status !== 'ready') return [];
    const medianUt = computeMedian(resampled.magnitudes);
    const line = resampled.magnitudes.map((magnitude, x) => ({ x, y: magnitude - medianUt }));
    return { ...lineStyle, lines: [line] };
  });
  const lastIndex = PASS_POINT_COUNT - 1;
  return (
    <Card style={styles.chart}>
      <Caption>{COMPARE_TEXT.chartTitle}</Caption>
      <LineChart
        label={COMPARE_TEXT.chartLabel}
        height={150}
        series={series}
        xRange={{ min: 0, max: lastIndex }}
        xLabels={COMPARE_TEXT.chartTicks.map((text, index) => ({
          text,
          value: (index * lastIndex) / 2,
        }))}
      />
    </Card>
  );
}

function Comparison({ sessions }: { readonly sessions: readonly Session[] }) {
  const [passes, trimPass] = usePasses(sessions);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <>
      {/* Outside the scroll view, so that the score is in sight while any pass is trimmed. */}
      <ScoreCard passes={passes} />
      <ScrollView style={styles.scroll} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <PassChart passes={passes} />
        <Caption role="heading" variant="captionMedium">
          {COMPARE_TEXT.trimPrompt}
        </Caption>
        <GroupedCard>
          {passes.map((pass) => (
            <PassRow
              key={pass.session.id}
              pass={pass}
              onTrim={(rangeMs) => trimPass(pass, rangeMs)}
            />
          ))}
        </GroupedCard>
        <Caption>{COMPARE_TEXT.method}</Caption>
      </ScrollView>
    </>
  );
}

export function CompareScreen() {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const requestedIds = ids.split(',');
  // A summary rebuild updates its entry, so the entries must come from the store.
  const sessions = getReadableEntries(useStore(useAppStores().sessions.store))
    .filter(({ id }) => requestedIds.includes(id))
    .slice(0, MAXIMUM_PASS_COUNT)
    .reverse();

  if (sessions.length < MINIMUM_PASS_COUNT) {
    return (
      <MessageScreen
        screenTitle={COMPARE_TEXT.title}
        icon={Layers}
        text={COMPARE_TEXT.unavailable}
        action={{ label: COMMON_TEXT.goBack, onPress: goBack }}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader center={COMPARE_TEXT.title} />} contentMode="list">
      <View style={styles.body}>
        <SummaryBoundary problem="unreadablePass">
          <Comparison sessions={sessions} />
        </SummaryBoundary>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingTop: SPACING.md, paddingHorizontal: SIZE.screenMargin },
  scroll: { marginTop: SPACING.sm, marginHorizontal: -SIZE.screenMargin },
  content: { gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SIZE.screenMargin },
  chart: { paddingBottom: SPACING.md },
});
