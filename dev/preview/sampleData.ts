import { readMarkers, writeMarker } from '@/sessions/markers';
import { getSummaryPaths } from '@/sessions/summaryFile';
import type { AppStores } from '@/state/createAppStores';
import type { FakeDevice } from '@dev/fakes/FakeDevice';
import { launchStores } from '@dev/fakes/launchStores';
import { createNoise, getScaledField } from '@dev/simulator/fields';
import { FieldSimulator } from '@dev/simulator/FieldSimulator';
import { SCAN_PATH_SECONDS } from '@dev/simulator/scanPath';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the change in magnitude, in µT, at a time since the recording began. */
type Signal = (seconds: number) => number;

function createWallPass(lagSeconds: number, gain: number): Signal {
  const getBump = (offsetSeconds: number) => Math.exp(-((offsetSeconds / 0.55) ** 2));
  return (seconds) => {
    const time = seconds - lagSeconds;
    return gain * (38 * getBump(time - 4) + 14 * getBump(time - 6.3) + 51 * getBump(time - 8.7));
  };
}

const getMotorChange: Signal = (seconds) =>
  (seconds % 1500 < 700 ? 6 : 0) + Math.sin(seconds / 40) / 2;

/** Makes sample data with the production code, in a run of the app that began `ageMs` ago. */
class SampleRun {
  private constructor(
    readonly device: FakeDevice,
    readonly stores: AppStores,
  ) {}

  static async launch(previousDevice: FakeDevice, ageMs: number): Promise<SampleRun> {
    const device = previousDevice.restart(Date.now() - ageMs);
    return new SampleRun(device, await launchStores(device));
  }

  startRecording(name: string, signal: Signal): void {
    const { clock, magnetSource } = this.device;
    clock.skip(MINUTE_MS);
    const startSeconds = clock.getUptimeSeconds();
    const addNoise = createNoise(name.length);
    magnetSource.getField = (seconds) => addNoise(getScaledField(signal(seconds - startSeconds)));
    this.stores.recorder.start(name);
  }

  /** Returns the session's id. */
  recordSignal(name: string, signal: Signal, seconds: number): string {
    this.startRecording(name, signal);
    this.device.clock.advance(seconds * 1000);
    return this.stores.recorder.stop()?.id ?? '';
  }

  recordDistanceTable(name: string, distancesCm: readonly number[]): void {
    const { recorder, services } = this.stores;
    const getDistanceCm = (seconds: number) => distancesCm[Math.floor(seconds / 3) - 1] ?? 100;
    this.startRecording(name, (seconds) => 19_000 / getDistanceCm(seconds) ** 3);
    this.device.clock.advance(2800);
    distancesCm.forEach(() => {
      this.device.clock.advance(3000);
      recorder.addMarker();
    });
    const id = recorder.stop()?.id ?? '';
    readMarkers(services.documents, id).forEach((marker, index) =>
      writeMarker(services.documents, id, { ...marker, label: `${distancesCm[index]} cm` }),
    );
  }

  /** Returns the scan's id. */
  recordScan(name: string, seconds: number): string {
    const { scanner, scans } = this.stores;
    new FieldSimulator(this.device);
    const session = this.device.arPose.startSession({
      onPose: (pose) => scanner.handlePose(pose),
      onTrackingStateChange: (state) => scanner.handleTrackingState(state),
      onSessionFailure: () => {},
    });
    scanner.start();
    this.device.clock.advance(seconds * 1000);
    scanner.save();
    session.remove();
    const id = scans.store.getState().entries[0]?.id ?? '';
    scans.update(id, { name });
    return id;
  }
}

/** Relaunches once more, so that the preview does not open with a recovery toast. */
async function finishRuns(run: SampleRun): Promise<FakeDevice> {
  return (await SampleRun.launch(run.device, 0)).device;
}

export async function recordSampleLibrary(device: FakeDevice): Promise<FakeDevice> {
  const killedRun = await SampleRun.launch(device, 2 * DAY_MS);
  killedRun.startRecording('Speaker', (seconds) => (seconds / 22) ** 5);
  killedRun.device.clock.advance(48_500);

  const run = await SampleRun.launch(killedRun.device, 20 * MINUTE_MS);
  run.recordDistanceTable('Magnet and ruler', [20, 15, 10, 7, 5]);
  run.recordSignal('Hallway wall', createWallPass(0.2, 0.8), 12.4);
  run.recordSignal('Hallway wall, pass 2', createWallPass(-0.25, 0.9), 11.6);
  run.recordSignal('Hallway wall, pass 3', createWallPass(0, 1), 12);
  run.recordScan('Speaker magnet', SCAN_PATH_SECONDS);
  return finishRuns(run);
}

/** Long names, large values, gaps, and files that are missing or damaged. */
export async function recordUnusualLibrary(device: FakeDevice): Promise<FakeDevice> {
  const run = await SampleRun.launch(device, 60 * MINUTE_MS);
  const { documents } = run.stores.services;
  documents.deleteFile(`scans/${run.recordScan('Radiator', 6)}.csv`);
  run.recordScan('Behind the bookshelf speaker in the living room, second try', 6);
  documents.deleteFile(`sessions/${run.recordSignal('Garage door', createWallPass(0, 1), 12)}.csv`);
  const damagedId = run.recordSignal('Washing machine', getMotorChange, 900);
  getSummaryPaths(damagedId).forEach((path) => documents.deleteFile(path));
  // The fake sensor's fourth sample is its first valid one.
  run.recordSignal('One reading', () => 0, 0.08);
  run.recordSignal('Empty desk', () => 0, 8);
  run.recordSignal('Empty desk, pass 2', () => 0, 6);

  run.startRecording('With a phone call', createWallPass(0, 1));
  run.device.clock.advance(7000);
  run.device.suspend(4000);
  run.device.clock.advance(3000);
  run.stores.recorder.stop();
  const longName = 'Neodymium magnet held against the back of the case, north up';
  run.recordSignal(longName, (seconds) => 2600 + 40 * Math.sin(seconds), 12);
  return finishRuns(run);
}

export async function recordLongSession(device: FakeDevice): Promise<FakeDevice> {
  const run = await SampleRun.launch(device, DAY_MS);
  run.stores.settings.update({ sampleRateHz: 100 });
  run.recordSignal('Fridge motor', getMotorChange, 7200);
  return finishRuns(run);
}
