import type { ComponentType } from 'react';

import type {
  ArPose,
  ArViewProps,
  CameraPermission,
  ColoredPoint,
  Position,
  TrackingState,
} from '@/services/ArPose';
import type { Subscription } from '@/services/Subscription';

import type { SimulatedClock } from './SimulatedClock';

const POSE_INTERVAL_MS = 1000 / 30;
/** A pose describes a frame that was captured this long before it arrives. */
const POSE_LATENCY_SECONDS = 0.02;
const INITIALIZATION_SECONDS = 0.6;

export type ArSessionCallbacks = Omit<ArViewProps, 'ref'>;

export class FakeArPose implements ArPose {
  hasArKit = true;
  permission: CameraPermission = 'undetermined';
  permissionAnswer: CameraPermission = 'granted';
  /** The state once the session has initialized. Until then it is `limited`. */
  tracking: TrackingState = 'normal';
  getPosition: (uptimeSeconds: number) => Position = () => ({ x: 0, y: 0, z: 0 });
  /** The spheres of the current session. */
  spheres: ColoredPoint[] = [];
  /** `null` without a session. */
  sessionStartSeconds: number | null = null;
  /** Rendered tests and the preview replace it with `createFakeArView`, which needs React Native. */
  View: ComponentType<ArViewProps> = () => null;
  private reportedTracking: TrackingState | null = null;
  private shouldFail = false;

  constructor(readonly clock: SimulatedClock) {}

  isSupported(): boolean {
    return this.hasArKit;
  }

  async getCameraPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestCameraPermission(): Promise<CameraPermission> {
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.permission;
  }

  /** Makes the session fail at its next frame. */
  failSession(): void {
    this.shouldFail = true;
  }

  async addPoints(points: readonly ColoredPoint[]): Promise<void> {
    if (this.reportedTracking === null) throw new Error('The view has sent no event yet.');
    this.spheres.push(...points);
  }

  /** Does what mounting the view does. */
  startSession(callbacks: ArSessionCallbacks): Subscription {
    const startSeconds = this.clock.getUptimeSeconds();
    this.sessionStartSeconds = startSeconds;
    this.spheres = [];
    this.reportedTracking = null;
    const timer = this.clock.startInterval(POSE_INTERVAL_MS, () => {
      if (!this.shouldFail) return this.deliverFrame(callbacks, startSeconds);
      this.shouldFail = false;
      timer.remove();
      callbacks.onTrackingStateChange('notAvailable');
      return callbacks.onSessionFailure();
    });
    return {
      remove: () => {
        timer.remove();
        this.sessionStartSeconds = null;
      },
    };
  }

  private deliverFrame(callbacks: ArSessionCallbacks, startSeconds: number): void {
    const timestampSeconds = this.clock.getUptimeSeconds() - POSE_LATENCY_SECONDS;
    const isInitializing = timestampSeconds - startSeconds < INITIALIZATION_SECONDS;
    const tracking = isInitializing ? 'limited' : this.tracking;
    if (tracking !== this.reportedTracking) callbacks.onTrackingStateChange(tracking);
    this.reportedTracking = tracking;
    if (tracking === 'notAvailable') return;
    callbacks.onPose({ ...this.getPosition(timestampSeconds), timestampSeconds });
  }
}
