import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Save from 'lucide-react-native/icons/save';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ControlPanel } from '@/components/ControlPanel';
import { FieldLegend } from '@/components/FieldLegend';
import { Quantity } from '@/components/Quantity';
import { StepSlider } from '@/components/StepSlider';
import { COMMON_TEXT } from '@/constants/commonText';
import { MEASUREMENT_TEXT } from '@/constants/measurementText';
import { AR_TEXT } from '@/constants/scanText';
import { layout } from '@/design/layout';
import { SPACING } from '@/design/tokens';
import { MAXIMUM_POINT_COUNT } from '@/scan/Scanner';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedStore, useLiveRangeUt, useMeasurement, useSetting } from '@/state/hooks';

/** Round values about evenly spaced on a logarithmic scale. */
const THRESHOLD_STEPS_UT = [0.5, 0.7, 1, 1.5, 2, 3, 5, 7, 10, 15, 20, 30, 50, 70, 100, 150, 200];

function LiveDelta() {
  const deltaUt = useMeasurement(({ reading }) => reading?.delta ?? null);
  const rangeUt = useLiveRangeUt();
  return (
    <View style={layout.row}>
      <View
        accessible
        aria-label={`${MEASUREMENT_TEXT.delta}, ${COMMON_TEXT.speakMicrotesla(deltaUt)}`}
        style={styles.delta}
      >
        <Quantity valueUt={deltaUt} variant="figure" />
      </View>
      <View style={layout.fill}>
        <FieldLegend rangeUt={rangeUt} deltaUt={deltaUt} />
      </View>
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
  const isTrackingLost = useFocusedStore(
    scanner.store,
    (state) => state.tracking === 'notAvailable',
  );
  const isScanning = status === 'scanning';
  return (
    <>
      {(status !== 'idle' || isTrackingLost) && (
        <Button
          label={AR_TEXT.saveAndRestart}
          icon={Save}
          variant={isFull || isTrackingLost ? 'selected' : 'secondary'}
          isSmall
          onPress={() => scanner.save()}
          style={styles.save}
        />
      )}
      <ControlPanel>
        <LiveDelta />
        <ThresholdSlider />
        <View style={layout.row}>
          <Button
            label={AR_TEXT.actions[status]}
            icon={isScanning ? Pause : Play}
            isDisabled={isFull}
            onPress={() => (isScanning ? scanner.pause() : scanner.start())}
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
    </>
  );
}

const styles = StyleSheet.create({
  delta: { width: 112 },
  save: { alignSelf: 'center', marginBottom: -SPACING.xs },
});
