import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { MEASUREMENT_TEXT } from '@/constants/measurementText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { RADIUS, SIZE, SPACING } from '@/design/tokens';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedStore } from '@/state/hooks';

import { useOpenData } from './navigation';

/** Shows a running recording, and leads back to it. */
export function RecordingBar() {
  const { colors } = useTheme();
  const openData = useOpenData();
  const progress = useFocusedStore(useAppStores().recorder.store, (state) => state.progress);
  if (progress === null) return null;
  return (
    <PressableScale
      aria-label={MEASUREMENT_TEXT.recordingBarLabel}
      onPress={() => openData()}
      style={[layout.row, styles.bar, { backgroundColor: colors.brand }]}
    >
      <Icon icon={CircleDot} color="onFill" size={SIZE.smallIcon} />
      <AppText variant="captionMedium" color="onFill" isNumeric isCompact style={layout.fill}>
        {MEASUREMENT_TEXT.describeRecording(progress.elapsedMs, progress.rowCount)}
      </AppText>
      <Icon icon={ChevronRight} color="onFill" size={SIZE.smallIcon} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.pill },
});
