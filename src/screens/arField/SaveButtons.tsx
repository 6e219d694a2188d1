import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Save from 'lucide-react-native/icons/save';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { AR_TEXT } from '@/constants/scanText';
import { SPACING } from '@/design/tokens';
import { MAXIMUM_POINT_COUNT } from '@/scan/Scanner';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedStore } from '@/state/hooks';

/** The two ways to end a scan and keep it. Saving is also the way out of lost tracking. */
export function SaveButtons() {
  const { scanner } = useAppStores();
  const isIdle = useFocusedStore(scanner.store, ({ status }) => status === 'idle');
  const hasPoints = useFocusedStore(scanner.store, ({ pointCount }) => pointCount > 0);
  const isBlocked = useFocusedStore(
    scanner.store,
    ({ tracking, pointCount }) => tracking === 'notAvailable' || pointCount >= MAXIMUM_POINT_COUNT,
  );
  if (isIdle && !isBlocked) return null;

  const finishScan = () => {
    const scan = scanner.save();
    if (scan !== null) router.replace(`/scans/${scan.id}`);
  };
  return (
    <View style={styles.buttons}>
      <Button
        label={AR_TEXT.saveAndRestart}
        icon={Save}
        variant={isBlocked ? 'selected' : 'secondary'}
        isSmall
        onPress={() => scanner.save()}
      />
      <Button
        label={AR_TEXT.finish}
        icon={Check}
        variant="secondary"
        isSmall
        isDisabled={!hasPoints}
        onPress={finishScan}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
});
