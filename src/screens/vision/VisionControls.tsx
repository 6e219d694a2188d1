import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { View } from 'react-native';

import { Caption } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { MEASUREMENT_TEXT, VISION_TEXT } from '@/constants/measurementText';
import { layout } from '@/design/layout';
import { SPACING } from '@/design/tokens';
import { RangeSlider } from '@/screens/shared/RangeSlider';
import { useActionMenu } from '@/screens/shared/useActionMenu';
import { useAppStores } from '@/state/AppStoresContext';
import { useLiveRangeUt, useSetting } from '@/state/hooks';

export function VisionControls() {
  const { measurement, settings, toasts } = useAppStores();
  const rangeUt = useLiveRangeUt();
  const audioEnabled = useSetting('audioEnabled');
  const showMenu = useActionMenu();

  const reset = () => {
    measurement.reset();
    toasts.show(VISION_TEXT.resetDone);
  };
  const confirmReset = () =>
    showMenu({
      title: VISION_TEXT.resetTitle,
      message: VISION_TEXT.resetMessage,
      actions: [{ label: MEASUREMENT_TEXT.reset, isDestructive: true, onPress: reset }],
    });

  return (
    <>
      <Divider />
      <View style={{ marginBottom: SPACING.xs }}>
        <Caption aria-hidden isCompact style={{ marginBottom: -SPACING.xs }}>
          {VISION_TEXT.rangeCaption}
        </Caption>
        <RangeSlider
          label={VISION_TEXT.range}
          rangeUt={rangeUt}
          onChange={(value) => settings.setLiveRange(value)}
          hasTicks
        />
      </View>
      <View style={layout.row}>
        <Button
          label={MEASUREMENT_TEXT.setBaseline}
          onPress={() => measurement.requestBaseline()}
          style={layout.fill}
        />
        <Button
          label={VISION_TEXT.audio}
          icon={audioEnabled ? Volume2 : VolumeX}
          variant={audioEnabled ? 'selected' : 'secondary'}
          isIconOnly
          isChecked={audioEnabled}
          onPress={() => settings.update({ audioEnabled: !audioEnabled })}
        />
        <Button label={MEASUREMENT_TEXT.reset} variant="secondary" onPress={confirmReset} />
      </View>
    </>
  );
}
