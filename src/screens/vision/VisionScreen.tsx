import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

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

function BaselineChip() {
  const baseline = useMeasurement(({ baseline, isCalibrating }) =>
    isCalibrating ? null : baseline,
  );
  const hasNoSignal = useMeasurement(({ reading, hint }) => reading === null && hint !== null);
  if (hasNoSignal) return <Chip icon={CircleOff} label={MEASUREMENT_TEXT.noSignal} />;
  if (baseline === null) return <Chip icon={LoaderCircle} label={MEASUREMENT_TEXT.calibrating} />;
  return <Chip icon={Check} label={MEASUREMENT_TEXT.describeBaseline(baseline.magnitude)} />;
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
  stage: { flex: 1, minHeight: 140, justifyContent: 'flex-end' },
});
