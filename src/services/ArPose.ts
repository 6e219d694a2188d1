import type { ComponentType, Ref } from 'react';

/** A position in metres in the AR session's world, with y up. */
export interface Position {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export interface CameraPose extends Position {
  /** Seconds since boot, on the same clock as `MagnetSample.timestampSeconds`. */
  readonly timestampSeconds: number;
}

/** The colour components are sRGB, from 0 to 1. */
export interface ColoredPoint extends Position {
  readonly red: number;
  readonly green: number;
  readonly blue: number;
}

export type TrackingState = 'normal' | 'limited' | 'notAvailable';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface ArViewHandle {
  /** Adds spheres to the scene. Rejects until the view has sent its first event. */
  addPoints(points: readonly ColoredPoint[]): Promise<void>;
}

export interface ArViewProps {
  readonly ref: Ref<ArViewHandle>;
  /** Called about 30 times a second. */
  readonly onPose: (pose: CameraPose) => void;
  /** An interruption or a failure reports `notAvailable`. */
  readonly onTrackingStateChange: (state: TrackingState) => void;
  /** The session has ended and sends no further pose. Only a new mount starts another. */
  readonly onSessionFailure: () => void;
}

export interface ArPose {
  isSupported(): boolean;
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<CameraPermission>;
  /** Fills its parent. Each mount starts a session with a new world origin and no spheres. */
  readonly View: ComponentType<ArViewProps>;
}
