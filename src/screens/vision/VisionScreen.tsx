import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ControlPanel } from '@/components/ControlPanel';
import { HeaderButton } from '@/components/HeaderButton';
import { MEASUREMENT_TEXT, VISION_TEXT } from '@/constants/measurementText';
import { ThemeProvider } from '@/design/theme';
import { SPACING } from '@/design/tokens';
import { HintBanner } from '@/screens/shared/HintBanner';
import { useOpenData } from '@/screens/shared/navigation';
import { Screen } from '@/screens/shared/Screen';
import { ScreenHeader } from '@/screens/shared/ScreenHeader';
import { SensorGate } from '@/screens/shared/SensorGate';
import { RANGE_STEPS_UT } from '@/settings/settingsSchema';
import { useAppStores } from '@/state/AppStoresContext';
import {
  useFocusedSubscription,
  useKeepAwake,
  useLiveRangeUt,
  useMeasurement,
  useSensor,
} from '@/state/hooks';

import { DeltaReadout } from './DeltaReadout';
import { FieldDisc } from './FieldDisc';
import { useSpokenDelta } from './useSpokenDelta';
import { VisionControls } from './VisionControls';

const WEAK_FIELD_FRACTION = 0.08;

function BaselineChip() {
  const baseline = useMeasurement(({ baseline, isCalibrating }) =>
    isCalibrating ? null : baseline,
  );
  const hasNoSignal = useMeasurement(({ reading, hint }) => reading === null && hint !== null);
  if (hasNoSignal) return <Chip icon={CircleOff} label={MEASUREMENT_TEXT.noSignal} />;
  if (baseline === null) return <Chip icon={LoaderCircle} label={MEASUREMENT_TEXT.calibrating} />;
  return <Chip icon={Check} label={MEASUREMENT_TEXT.describeBaseline(baseline.magnitude)} />;
}

/** Shows until a change has been large enough to alter the disc visibly. */
function RangeTip() {
  const rangeUt = useLiveRangeUt();
  const isFieldWeak = useMeasurement(
    ({ baseline, peak, hint }) =>
      baseline !== null && hint === null && peak < rangeUt * WEAK_FIELD_FRACTION,
  );
  if (!isFieldWeak || rangeUt <= RANGE_STEPS_UT[0]) return null;
  return (
    <Caption isCompact style={styles.tip}>
      {VISION_TEXT.rangeTip}
    </Caption>
  );
}

function VisionView() {
  const { tone } = useAppStores();
  const openData = useOpenData();
  const rangeUt = useLiveRangeUt();
  useSensor();
  useKeepAwake('vision');
  useFocusedSubscription(useCallback(() => tone.activate(), [tone]));
  useSpokenDelta();

  const dataButton = (
    <HeaderButton label={VISION_TEXT.openData} icon={Activity} onPress={() => openData()} />
  );
  return (
    <Screen
      header={<ScreenHeader center={VISION_TEXT.title} actions={dataButton} />}
      contentMode="fixed"
    >
      <View style={styles.chips}>
        <BaselineChip />
        <Chip label={VISION_TEXT.describeRange(rangeUt)} />
      </View>
      <View style={styles.stage}>
        <FieldDisc />
        <RangeTip />
        <HintBanner />
      </View>
      <ControlPanel>
        <DeltaReadout />
        <VisionControls />
      </ControlPanel>
    </Screen>
  );
}

export function VisionScreen() {
  return (
    <ThemeProvider scheme="dark">
      <SensorGate screenTitle={VISION_TEXT.title}>
        <VisionView />
      </SensorGate>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  chips: {
    zIndex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  tip: { textAlign: 'center', marginBottom: -SPACING.xs },
  stage: { flex: 1, minHeight: 140, justifyContent: 'flex-end' },
});
