import { router } from 'expo-router';
import Box from 'lucide-react-native/icons/box';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useState } from 'react';

import { AR_TEXT } from '@/constants/scanText';
import { ThemeProvider } from '@/design/theme';
import { MessageScreen } from '@/screens/shared/MessageScreen';
import { Screen } from '@/screens/shared/Screen';
import { ScreenHeader } from '@/screens/shared/ScreenHeader';
import { SensorGate } from '@/screens/shared/SensorGate';
import type { CameraPermission } from '@/services/ArPose';
import { useAppStores } from '@/state/AppStoresContext';
import { useFocusedSubscription } from '@/state/hooks';

import { ScanningView } from './ScanningView';

/** Checks again on each return to the app, since the user may have been to Settings. */
function useCameraPermission(): [CameraPermission | null, () => void] {
  const { arPose, lifecycle } = useAppStores().services;
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  useFocusedSubscription(
    useCallback(() => {
      const checkPermission = () => void arPose.getCameraPermission().then(setPermission);
      checkPermission();
      return lifecycle.subscribe((state) => state === 'active' && checkPermission());
    }, [arPose, lifecycle]),
  );
  return [permission, () => void arPose.requestCameraPermission().then(setPermission)];
}

function CameraGate() {
  const { arPose, openSystemSettings } = useAppStores().services;
  const [permission, requestPermission] = useCameraPermission();
  const status = arPose.isSupported() ? permission : 'unsupported';
  if (status === 'granted') return <ScanningView />;
  if (status === null) return <Screen header={<ScreenHeader center={AR_TEXT.title} />} />;

  const { icon, onPress } = {
    undetermined: { icon: Camera, onPress: requestPermission },
    denied: { icon: CameraOff, onPress: openSystemSettings },
    unsupported: { icon: Box, onPress: () => router.replace('/vision') },
  }[status];
  return (
    <MessageScreen
      screenTitle={AR_TEXT.title}
      icon={icon}
      text={AR_TEXT[status]}
      action={{ label: AR_TEXT[status].action, onPress }}
    />
  );
}

export function ArFieldScreen() {
  return (
    <ThemeProvider scheme="dark">
      <SensorGate screenTitle={AR_TEXT.title}>
        <CameraGate />
      </SensorGate>
    </ThemeProvider>
  );
}
