import { router } from 'expo-router';
import Magnet from 'lucide-react-native/icons/magnet';
import type { PropsWithChildren } from 'react';

import { MEASUREMENT_TEXT } from '@/constants/measurementText';
import { useIsSensorAvailable } from '@/state/hooks';

import { MessageScreen } from './MessageScreen';

interface SensorGateProps extends PropsWithChildren {
  readonly screenTitle: string;
}

/** Replaces a measuring screen on a device without a magnetometer. */
export function SensorGate({ screenTitle, children }: SensorGateProps) {
  if (useIsSensorAvailable()) return children;
  const text = MEASUREMENT_TEXT.unavailable;
  return (
    <MessageScreen
      screenTitle={screenTitle}
      icon={Magnet}
      text={text}
      action={{ label: text.openSessions, onPress: () => router.replace('/sessions') }}
      hidesBanners
    />
  );
}
