import type { Position } from '@/services/ArPose';
import type { FakeDevice } from '@dev/fakes/FakeDevice';
import type { RecordedSample } from '@dev/replay/parseRecording';

import { createNoise, getDipoleField } from './fields';
import { getScanPosition } from './scanPath';

const MAGNET_STRENGTH_UT_M3 = 0.0095;
const SPEAKER_STRENGTH_UT_M3 = 1.15;
/** The magnet rests until the first baseline is set. */
const SWEEP_DELAY_SECONDS = 1.5;
const SWEEP_PERIOD_SECONDS = 7;
const SWEEP_DISTANCES_M = { nearest: 0.058, farthest: 0.6 };

function getSweepDistanceM(elapsedSeconds: number): number {
  const phase = Math.max(0, elapsedSeconds - SWEEP_DELAY_SECONDS) / SWEEP_PERIOD_SECONDS;
  const { nearest, farthest } = SWEEP_DISTANCES_M;
  return nearest + (farthest - nearest) * Math.cos(Math.PI * phase) ** 4;
}

/** Drives a device's sensor and camera: from a magnet, a scripted AR path or a recording. */
export class FieldSimulator {
  /** `null` lets the magnet sweep by itself. */
  magnetDistanceM: number | null = null;
  /** Added to the z component, as an iOS recalibration does. */
  offsetUt = 0;
  /** The amplitude of a 60 Hz field along x. */
  mainsAmplitudeUt = 0;
  private recording: readonly RecordedSample[] = [];
  private recordingStartSeconds = 0;
  private lastRecordedSample: RecordedSample | undefined;
  private readonly addNoise = createNoise();

  constructor(private readonly device: FakeDevice) {
    device.magnetSource.getField = (seconds) => this.getField(seconds);
    device.arPose.getPosition = (seconds) => this.getPosition(seconds);
  }

  get hasRecordedPoses(): boolean {
    return this.recording[0]?.position !== undefined;
  }

  /** Plays `samples` in a loop. An empty array returns to the magnet. */
  playRecording(samples: readonly RecordedSample[]): void {
    this.recording = samples;
    this.recordingStartSeconds = this.device.clock.getUptimeSeconds();
  }

  getPosition(uptimeSeconds: number): Position {
    const elapsedSeconds = uptimeSeconds - (this.device.arPose.sessionStartSeconds ?? 0);
    return this.findRecordedSample(uptimeSeconds)?.position ?? getScanPosition(elapsedSeconds);
  }

  private getField(uptimeSeconds: number): Position | null {
    const recordedSample = this.findRecordedSample(uptimeSeconds);
    if (recordedSample !== undefined) {
      // A recording slower than the requested rate delivers each of its samples once.
      const isRepeated = recordedSample === this.lastRecordedSample;
      this.lastRecordedSample = recordedSample;
      return isRepeated ? null : recordedSample.field;
    }
    const { x, y, z } = this.getMagnetField(uptimeSeconds);
    const mainsUt = this.mainsAmplitudeUt * Math.sin(2 * Math.PI * 60 * uptimeSeconds);
    return this.addNoise({ x: x + mainsUt, y, z: z - this.offsetUt });
  }

  private getMagnetField(uptimeSeconds: number): Position {
    const { arPose, magnetSource } = this.device;
    if (arPose.sessionStartSeconds !== null) {
      return getDipoleField(this.getPosition(uptimeSeconds), SPEAKER_STRENGTH_UT_M3);
    }
    const elapsedSeconds = uptimeSeconds - magnetSource.subscriptionStartSeconds;
    const z = this.magnetDistanceM ?? getSweepDistanceM(elapsedSeconds);
    return getDipoleField({ x: 0, y: 0, z }, MAGNET_STRENGTH_UT_M3);
  }

  private findRecordedSample(uptimeSeconds: number): RecordedSample | undefined {
    const startSeconds = this.recording[0]?.timeSeconds ?? 0;
    const durationSeconds = (this.recording.at(-1)?.timeSeconds ?? 0) - startSeconds || 1;
    const elapsedSeconds = Math.max(0, uptimeSeconds - this.recordingStartSeconds);
    const timeSeconds = startSeconds + (elapsedSeconds % durationSeconds);
    return this.recording.find((sample) => sample.timeSeconds >= timeSeconds);
  }
}
