import { comparePasses } from '@/analysis/comparePasses';
import { resamplePass } from '@/analysis/resamplePass';
import { computeSpectrum, MINIMUM_SAMPLE_COUNT } from '@/analysis/spectrum';
import { SCAN_CSV_HEADER } from '@/scan/scanCsv';
import { getFullRange } from '@/sessions/chartData';
import { SESSION_CSV_HEADER } from '@/sessions/sessionCsv';
import { SessionReader } from '@/sessions/SessionReader';
import type { AppStores } from '@/state/createAppStores';
import { formatDecimalCell } from '@/storage/csv';
import type { Entry } from '@/storage/Entry';
import { readText } from '@/storage/textFiles';
import { FakeDevice } from '@dev/fakes/FakeDevice';
import { launchStores } from '@dev/fakes/launchStores';

import type { RecordedSample } from './parseRecording';

/** Longer than every timeout, so that skipping the rest of a gap changes no result. */
const MAXIMUM_ADVANCE_MS = 15_000;

type Samples = readonly RecordedSample[];

/** The app on a fake device whose sensor delivers only what `play` gives it. */
export class Replay {
  /** The time of the simulated clock, on the recording's time axis. */
  private originSeconds = 0;

  private constructor(
    private readonly device: FakeDevice,
    readonly stores: AppStores,
  ) {}

  static async launch(): Promise<Replay> {
    const device = new FakeDevice();
    device.magnetSource.condition = 'stalled';
    return new Replay(device, await launchStores(device));
  }

  /** Returns the simulated time on the recording's time axis. */
  getTimeSeconds(): number {
    return this.device.clock.getUptimeSeconds() - this.originSeconds;
  }

  play(samples: Samples, onSample?: (sample: RecordedSample) => void): void {
    const { clock, magnetSource } = this.device;
    const firstSample = samples.find(({ timeSeconds }) => Number.isFinite(timeSeconds));
    this.originSeconds = clock.getUptimeSeconds() - (firstSample?.timeSeconds ?? 0);
    const subscription = this.stores.measurement.subscribe();
    for (const sample of samples) {
      const delayMs = (sample.timeSeconds - this.getTimeSeconds()) * 1000;
      if (delayMs > 0) clock.advance(Math.min(delayMs, MAXIMUM_ADVANCE_MS));
      if (delayMs > MAXIMUM_ADVANCE_MS) clock.skip(delayMs - MAXIMUM_ADVANCE_MS);
      magnetSource.emit({ ...sample.field, timestampSeconds: sample.timeSeconds });
      onSample?.(sample);
    }
    subscription.remove();
  }

  record(samples: Samples) {
    this.stores.recorder.start('');
    this.play(samples);
    this.stores.recorder.stop();
    return this.stores.sessions.store.getState().entries[0];
  }

  readCsv(entry: Entry): string {
    return readText(this.stores.services.documents, entry.filePath, 0, entry.validByteLength);
  }
}

function formatSeconds(seconds: number): string {
  return String(Number(seconds.toFixed(6)));
}

function formatCsv(header: string, rows: readonly (readonly (string | number)[])[]): string {
  return [header, ...rows.map((cells) => cells.join(','))].map((line) => `${line}\n`).join('');
}

export async function replayReadings(samples: Samples): Promise<string> {
  const replay = await Replay.launch();
  const rows: (string | number)[][] = [];
  const subscription = replay.stores.measurement.subscribe((reading) => {
    const { sensorTimeMs, magnitude, delta, noise, peak, rateHz, acActivity } = reading;
    const values = [magnitude, delta, noise, peak].map(formatDecimalCell);
    rows.push([
      formatSeconds(sensorTimeMs / 1000),
      ...values,
      rateHz,
      formatDecimalCell(acActivity),
    ]);
  });
  replay.play(samples);
  subscription.remove();
  return formatCsv('time_s,magnitude_ut,delta_ut,noise_ut,peak_ut,rate_hz,ac_activity', rows);
}

export async function replayHints(samples: Samples): Promise<string> {
  const replay = await Replay.launch();
  const rows: string[][] = [];
  replay.stores.measurement.raisedHints.subscribe((hint) =>
    rows.push([formatSeconds(replay.getTimeSeconds()), hint]),
  );
  replay.play(samples);
  return formatCsv('time_s,hint', rows);
}

export async function replaySession(samples: Samples): Promise<string> {
  const replay = await Replay.launch();
  const session = replay.record(samples);
  return session === undefined ? SESSION_CSV_HEADER : replay.readCsv(session);
}

export async function replayScan(samples: Samples, thresholdUt: number): Promise<string> {
  const replay = await Replay.launch();
  const { scanner, scans, settings } = replay.stores;
  settings.update({ arThresholdUt: thresholdUt });
  scanner.handleTrackingState('normal');
  scanner.start();
  replay.play(samples, ({ position, timeSeconds }) => {
    if (position) scanner.handlePose({ ...position, timestampSeconds: timeSeconds });
  });
  scanner.save();
  const [scan] = scans.store.getState().entries;
  return scan === undefined ? SCAN_CSV_HEADER : replay.readCsv(scan);
}

export async function replaySpectrum(samples: Samples): Promise<string> {
  const replay = await Replay.launch();
  replay.play(samples);
  const spectrum = computeSpectrum(replay.stores.measurement.history.getRecent());
  if (spectrum === null) {
    throw new Error(`A spectrum needs ${MINIMUM_SAMPLE_COUNT} samples after the last gap.`);
  }
  const rows = spectrum.bins.map((bin) =>
    [bin.frequencyHz, bin.amplitudeUt].map(formatDecimalCell),
  );
  return formatCsv('frequency_hz,amplitude_ut', rows);
}

async function replayPass(samples: Samples, index: number): Promise<readonly number[]> {
  const replay = await Replay.launch();
  const session = replay.record(samples);
  const reader = session && new SessionReader(replay.stores.services.documents, session);
  const pass = reader?.total ? resamplePass(reader, getFullRange(reader.total)) : null;
  if (pass?.status === 'ready') return pass.magnitudes;
  const problem = pass?.status === 'has-gap' ? 'has a gap' : 'has fewer than 2 samples';
  throw new Error(`Pass ${index + 1} ${problem}.`);
}

export async function replayComparison(passes: readonly Samples[]): Promise<string> {
  const comparison = comparePasses(await Promise.all(passes.map(replayPass)));
  const score = comparison.result === 'no-signal' ? '' : comparison.repeatability.toFixed(2);
  return formatCsv('repeatability,result', [[score, comparison.result]]);
}
