import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ArPose, ArViewProps } from '@/services/ArPose';

import { ArField, ArFieldView, type ArFieldViewHandle } from '../../modules/ar-field';

function ArView({ ref, onPose, onTrackingStateChange, onSessionFailure }: ArViewProps) {
  const nativeViewRef = useRef<ArFieldViewHandle>(null);
  // The native view mounts after React commits, and only an event proves that it exists.
  const hasReceivedEventRef = useRef(false);

  useImperativeHandle(
    ref,
    () => ({
      async addPoints(points) {
        if (nativeViewRef.current === null || !hasReceivedEventRef.current) {
          throw new Error('addPoints requires a mounted ArFieldView that has sent an event.');
        }
        await nativeViewRef.current.addPointsAsync(points);
      },
    }),
    [],
  );

  return (
    <ArFieldView
      ref={nativeViewRef}
      style={StyleSheet.absoluteFill}
      onPose={({ nativeEvent: { x, y, z, timestampSeconds } }) => {
        hasReceivedEventRef.current = true;
        // `nativeEvent` also carries React Native's own fields, which must not reach a saved scan.
        onPose({ x, y, z, timestampSeconds });
      }}
      onTrackingStateChange={({ nativeEvent }) => {
        hasReceivedEventRef.current = true;
        onTrackingStateChange(nativeEvent.state);
      }}
      onSessionFailure={() => onSessionFailure()}
    />
  );
}

export const arPose: ArPose = {
  isSupported: () => ArField.isSupported(),
  getCameraPermission: () => ArField.getCameraPermissionAsync(),
  requestCameraPermission: () => ArField.requestCameraPermissionAsync(),
  View: ArView,
};
