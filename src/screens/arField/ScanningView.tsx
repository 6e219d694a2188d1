import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GlassPill } from '@/components/GlassPill';
import { HeaderButton } from '@/components/HeaderButton';
import { Icon } from '@/components/Icon';
import { MEASUREMENT_TEXT } from '@/constants/measurementText';
import { AR_TEXT } from '@/constants/scanText';
import { layout } from '@/design/layout';
import { SIZE, SPACING } from '@/design/tokens';
import { MessageScreen } from '@/screens/shared/MessageScreen';
import { Screen } from '@/screens/shared/Screen';
import { ScreenHeader } from '@/screens/shared/ScreenHeader';
import { useActionMenu } from '@/screens/shared/useActionMenu';
import type { ArViewHandle } from '@/services/ArPose';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedStore, useFocusedSubscription, useKeepAwake, useSensor } from '@/state/hooks';

import { SaveButtons } from './SaveButtons';
import { ScanControls } from './ScanControls';
import { ScanGuidance } from './ScanGuidance';

/** One AR session. It sends the new spheres to the view in a batch with each snapshot. */
function ArSession() {
  const { scanner, measurement, services } = useAppStores();
  const viewRef = useRef<ArViewHandle>(null);
  useEffect(() => {
    const subscription = measurement.snapshots.subscribe(() => {
      const view = viewRef.current;
      if (view !== null) void scanner.drawNewPoints((points) => view.addPoints(points));
    });
    return () => subscription.remove();
  }, [measurement, scanner]);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <services.arPose.View
        ref={viewRef}
        onPose={(pose) => scanner.handlePose(pose)}
        onTrackingStateChange={(state) => scanner.handleTrackingState(state)}
        onSessionFailure={() => scanner.handleSessionFailure()}
      />
    </View>
  );
}

function ScanStatus() {
  const { status, pointCount } = useFocusedStore(useAppStores().scanner.store, (state) => state);
  return (
    <GlassPill style={styles.status}>
      {status === 'scanning' && <Icon icon={CircleDot} size={SIZE.smallIcon} />}
      <AppText variant="captionMedium" isNumeric isCompact numberOfLines={1}>
        {AR_TEXT.describeStatus(AR_TEXT.statuses[status], pointCount)}
      </AppText>
    </GlassPill>
  );
}

/** Returns the two actions that end a scan with points, each of which asks first. */
function useConfirmedActions() {
  const { scanner, measurement } = useAppStores();
  const showMenu = useActionMenu();

  function reset(): void {
    const discard = () => scanner.discard();
    showMenu({
      title: AR_TEXT.resetTitle,
      message: AR_TEXT.resetMessage,
      actions: [{ label: MEASUREMENT_TEXT.reset, isDestructive: true, onPress: discard }],
    });
  }

  function setBaseline(): void {
    if (scanner.pointCount === 0) {
      measurement.requestBaseline();
      return;
    }
    const saveAndSetBaseline = () => {
      scanner.save();
      measurement.requestBaseline();
    };
    showMenu({
      title: AR_TEXT.baselineTitle,
      message: AR_TEXT.baselineMessage,
      actions: [{ label: AR_TEXT.baselineAction, onPress: saveAndSetBaseline }],
    });
  }

  return { reset, setBaseline };
}

export function ScanningView() {
  const { scanner } = useAppStores();
  const isFocused = useIsFocused();
  const worldId = useFocusedStore(scanner.store, (state) => state.worldId);
  const isIdle = useFocusedStore(scanner.store, ({ status }) => status === 'idle');
  const hasFailed = useFocusedStore(scanner.store, ({ tracking }) => tracking === 'failed');
  const { reset, setBaseline } = useConfirmedActions();
  useSensor();
  useKeepAwake('ar-field');
  // The next AR session has another world origin, so a scan cannot outlast the screen's focus.
  useFocusedSubscription(useCallback(() => ({ remove: () => scanner.save() }), [scanner]));

  if (hasFailed) {
    return (
      <MessageScreen
        screenTitle={AR_TEXT.title}
        icon={CameraOff}
        text={AR_TEXT.failed}
        action={{ label: AR_TEXT.failed.action, onPress: () => scanner.save() }}
      />
    );
  }
  const resetButton = (
    <HeaderButton label={MEASUREMENT_TEXT.reset} icon={RotateCcw} onPress={reset} />
  );
  return (
    <Screen
      header={<ScreenHeader center={<ScanStatus />} actions={!isIdle && resetButton} />}
      backdrop={isFocused && <ArSession key={worldId} />}
      contentMode="fixed"
      isBackGestureDisabled={!isIdle}
    >
      <View style={layout.fill}>
        <ScanGuidance onSetBaseline={setBaseline} />
      </View>
      <SaveButtons />
      <ScanControls onSetBaseline={setBaseline} />
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: SPACING.lg } });
