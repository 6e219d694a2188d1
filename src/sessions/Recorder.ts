import { createStore } from 'zustand/vanilla';

import { DEFAULT_NAMES } from '@/constants/defaultNames';
import type { Measurement } from '@/measurement/Measurement';
import type { Baseline, Reading } from '@/measurement/Reading';
import type { Services } from '@/services/Services';
import type { Subscription } from '@/services/Subscription';
import type { SettingsStore } from '@/settings/SettingsStore';
import type { Catalog } from '@/storage/Catalog';
import type { EndReason } from '@/storage/Entry';
import { EntryWriter } from '@/storage/EntryWriter';
import { createNumberedName, normalizeName } from '@/storage/names';
import { combineSubscriptions } from '@/utils/combineSubscriptions';
import type { Notify } from '@/utils/Notice';
import { tryRun } from '@/utils/tryRun';

import { createMarker, type Marker, MARKER_WINDOW_MS, writeMarker } from './markers';
import type { Session } from './Session';
import { formatSessionRow } from './sessionCsv';
import { SummaryWriter } from './SummaryWriter';

export const MAXIMUM_DURATION_MS = 24 * 3_600_000;
const KEEP_AWAKE_TAG = 'recording';

export interface RecordingProgress {
  readonly startTimeMs: number;
  readonly elapsedMs: number;
  readonly rowCount: number;
  readonly lastMarker: Marker | null;
}

interface Recording {
  readonly writer: EntryWriter<Session>;
  readonly startTimeMs: number;
  readonly subscription: Subscription;
  lastBaseline: Baseline | null;
  lastMarker: Marker | null;
  backgroundTimeMs: number | null;
  isStopping: boolean;
}

/** Writes every reading to a session's CSV, on any screen, until it is stopped. */
export class Recorder {
  readonly store = createStore<{ readonly progress: RecordingProgress | null }>(() => ({
    progress: null,
  }));
  private recording: Recording | null = null;

  constructor(
    private readonly services: Pick<Services, 'documents' | 'clock' | 'lifecycle' | 'keepAwake'>,
    private readonly measurement: Measurement,
    private readonly settings: SettingsStore,
    private readonly catalog: Catalog<Session>,
    private readonly notify: Notify,
  ) {}

  getDefaultName(): string {
    return createNumberedName(DEFAULT_NAMES.recordingPrefix, this.catalog.getNames());
  }

  /** Returns false if the session's files cannot be created. Has no effect while recording. */
  start(name: string): boolean {
    if (this.recording !== null) return true;
    return tryRun(() => {
      const rateHz = this.settings.store.getState().sampleRateHz;
      this.open(this.catalog.create(normalizeName(name) || this.getDefaultName(), { rateHz }));
    });
  }

  /** Returns the session, or `null` if it had no rows or nothing was being recorded. */
  stop(endReason: EndReason = 'user'): Session | null {
    const { recording } = this;
    if (recording === null || recording.isStopping) return null;
    // Removing the last listener delivers the buffered samples, which belong to this recording,
    // and a snapshot. Either can call `stop` again.
    recording.isStopping = true;
    recording.subscription.remove();
    this.recording = null;
    const session = recording.writer.close(endReason);
    this.publishProgress();

    if (recording.writer.rowCount === 0 && endReason !== 'write-error') {
      this.notify({ kind: 'recording-empty' });
    } else if (session === null || session.state === 'failed') {
      this.notify({ kind: 'recording-write-failed', rowCount: session?.rowCount ?? 0 });
    } else if (endReason === 'duration-limit') {
      this.notify({ kind: 'recording-duration-limit' });
    }
    return session;
  }

  /** Marks the last second. Returns `null` if the sensor is silent or the write fails. */
  addMarker(): Marker | null {
    const latest = this.measurement.history.getLatest();
    if (latest === null || this.measurement.store.getState().reading === null) return null;
    this.writeNextMarker('', latest);
    this.publishProgress();
    return this.recording?.lastMarker ?? null;
  }

  private open(session: Session): void {
    const { documents, clock, lifecycle, keepAwake } = this.services;
    const summaryWriter = new SummaryWriter(documents, session.id);
    this.recording = {
      writer: new EntryWriter(this.services, this.catalog, session, {
        onChunkWritten: (chunk) => summaryWriter.addChunk(chunk),
        onWriteError: () => this.stop('write-error'),
      }),
      startTimeMs: clock.getTimeMs(),
      subscription: combineSubscriptions(
        this.measurement.retainBaseline(),
        this.measurement.subscribe((reading) => this.addReading(reading)),
        this.measurement.snapshots.subscribe(() => this.handleSnapshot()),
        this.settings.lockSampleRate(),
        lifecycle.subscribe((state) => this.handleLifecycleChange(state === 'background')),
        keepAwake.activate(KEEP_AWAKE_TAG),
      ),
      lastBaseline: null,
      lastMarker: null,
      backgroundTimeMs: null,
      isStopping: false,
    };
    this.publishProgress();
  }

  private addReading(reading: Reading): void {
    const { recording } = this;
    if (recording === null) return;
    const { baseline } = reading;
    recording.writer.addRow(formatSessionRow(reading), baseline?.magnitude);
    if (baseline === null || baseline === recording.lastBaseline) return;
    const isReplacement = recording.lastBaseline !== null;
    recording.lastBaseline = baseline;
    if (isReplacement) this.writeNextMarker(DEFAULT_NAMES.baselineMarker, reading);
  }

  private writeNextMarker(label: string, latest: Reading): void {
    const { recording } = this;
    if (recording === null) return;
    const number = (recording.lastMarker?.number ?? 0) + 1;
    const readings = this.measurement.history.getRecent(MARKER_WINDOW_MS);
    const marker = createMarker(number, label, readings, latest);
    // The rows go first, so that a kill never leaves a marker after the last row.
    const isWritten =
      recording.writer.flush() &&
      tryRun(() => writeMarker(this.services.documents, recording.writer.entry.id, marker));
    if (isWritten) recording.lastMarker = marker;
    else this.stop('write-error');
  }

  private handleSnapshot(): void {
    if (this.getElapsedMs() >= MAXIMUM_DURATION_MS) this.stop('duration-limit');
    else this.publishProgress();
  }

  private handleLifecycleChange(isInBackground: boolean): void {
    const { recording } = this;
    if (recording === null) return;
    const timeMs = this.services.clock.getTimeMs();
    if (!isInBackground && recording.backgroundTimeMs !== null) {
      this.notify({ kind: 'recording-resumed', gapMs: timeMs - recording.backgroundTimeMs });
    }
    recording.backgroundTimeMs = isInBackground ? timeMs : null;
  }

  private getElapsedMs(): number {
    const timeMs = this.services.clock.getTimeMs();
    return Math.max(0, timeMs - (this.recording?.startTimeMs ?? timeMs));
  }

  private publishProgress(): void {
    const { recording } = this;
    this.store.setState({
      progress: recording && {
        startTimeMs: recording.startTimeMs,
        elapsedMs: this.getElapsedMs(),
        rowCount: recording.writer.rowCount,
        lastMarker: recording.lastMarker,
      },
    });
  }
}
