import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ControlPanel } from '@/components/ControlPanel';
import { FieldLegend } from '@/components/FieldLegend';
import { PressableScale } from '@/components/PressableScale';
import { Quantity } from '@/components/Quantity';
import { StepSlider } from '@/components/StepSlider';
import { COMMON_TEXT } from '@/constants/commonText';
import { MEASUREMENT_TEXT } from '@/constants/measurementText';
import { AR_TEXT } from '@/constants/scanText';
import { layout } from '@/design/layout';
import { SIZE } from '@/design/tokens';
import { MAXIMUM_POINT_COUNT } from '@/scan/Scanner';
import { useActionMenu } from '@/screens/shared/useActionMenu';
import { useDoubleTapGuard } from '@/screens/shared/useDoubleTapGuard';
import { RANGE_STEPS_UT } from '@/settings/settingsSchema';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedStore, useLiveRangeUt, useMeasurement, useSetting } from '@/state/hooks';
import { formatMicrotesla } from '@/utils/format';

/** Round values about evenly spaced on a logarithmic scale. */
const THRESHOLD_STEPS_UT = [0.5, 0.7, 1, 1.5, 2, 3, 5, 7, 10, 15, 20, 30, 50, 70, 100, 150, 200];

/** The range can change only before a scan, since a sphere keeps its colour. */
function RangeLegend({ deltaUt }: { readonly deltaUt: number | null }) {
  const { scanner, settings } = useAppStores();
  const rangeUt = useLiveRangeUt();
  const isIdle = useFocusedStore(scanner.store, ({ status }) => status === 'idle');
  const showMenu = useActionMenu();
  const chooseRange = () =>
    showMenu({
      title: AR_TEXT.colorRange,
      message: AR_TEXT.colorRangeMessage,
      actions: RANGE_STEPS_UT.map((step) => ({
        label: formatMicrotesla(step, 0),
        onPress: () => settings.setLiveRange(step),
      })),
    });
  return (
    <PressableScale
      aria-label={COMMON_TEXT.describeLegend(rangeUt)}
      disabled={!isIdle}
      onPress={chooseRange}
      style={styles.legend}
    >
      <FieldLegend
        rangeUt={rangeUt}
        deltaUt={deltaUt}
        caption={isIdle ? AR_TEXT.rangeHint : undefined}
      />
    </PressableScale>
  );
}

function LiveDelta() {
  const deltaUt = useMeasurement(({ reading }) => reading?.delta ?? null);
  return (
    <View style={layout.row}>
      <View
        accessible
        aria-label={`${MEASUREMENT_TEXT.delta}, ${COMMON_TEXT.speakMicrotesla(deltaUt)}`}
        style={styles.delta}
      >
        <Quantity valueUt={deltaUt} variant="figure" />
      </View>
      <RangeLegend deltaUt={deltaUt} />
    </View>
  );
}

function ThresholdSlider() {
  const { settings } = useAppStores();
  const thresholdUt = useSetting('arThresholdUt');
  return (
    <View>
      <View aria-hidden style={layout.spacedRow}>
        <Caption isCompact>{AR_TEXT.threshold}</Caption>
        <Caption variant="captionMedium" color="textPrimary" isCompact>
          {AR_TEXT.formatThreshold(thresholdUt)}
        </Caption>
      </View>
      <StepSlider
        label={AR_TEXT.threshold}
        steps={THRESHOLD_STEPS_UT}
        value={thresholdUt}
        valueText={COMMON_TEXT.speakMicrotesla(thresholdUt)}
        onChange={(arThresholdUt) => settings.update({ arThresholdUt })}
      />
    </View>
  );
}

export function ScanControls({ onSetBaseline }: { readonly onSetBaseline: () => void }) {
  const { scanner } = useAppStores();
  const status = useFocusedStore(scanner.store, (state) => state.status);
  const isFull = useFocusedStore(scanner.store, (state) => state.pointCount >= MAXIMUM_POINT_COUNT);
  const guardToggle = useDoubleTapGuard();
  const isScanning = status === 'scanning';
  return (
    <ControlPanel>
      <LiveDelta />
      <ThresholdSlider />
      <View style={layout.row}>
        <Button
          label={AR_TEXT.actions[status]}
          icon={isScanning ? Pause : Play}
          isDisabled={isFull}
          onPress={() => guardToggle(() => (isScanning ? scanner.pause() : scanner.start()))}
          style={layout.fill}
        />
        <Button
          label={MEASUREMENT_TEXT.setBaseline}
          variant="secondary"
          onPress={onSetBaseline}
          style={layout.fill}
        />
      </View>
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, justifyContent: 'center', minHeight: SIZE.touchTarget },
  delta: { width: 112 },
});
