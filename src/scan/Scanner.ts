import { createStore } from 'zustand/vanilla';

import { DEFAULT_NAMES } from '@/constants/defaultNames';
import { getFieldRgb, normalizeDelta } from '@/measurement/colorScale';
import type { Measurement } from '@/measurement/Measurement';
import type { Reading } from '@/measurement/Reading';
import type { CameraPose, ColoredPoint, TrackingState } from '@/services/ArPose';
import type { Services } from '@/services/Services';
import type { Subscription } from '@/services/Subscription';
import type { SettingsStore } from '@/settings/SettingsStore';
import type { Catalog } from '@/storage/Catalog';
import { EntryWriter } from '@/storage/EntryWriter';
import { createNumberedName } from '@/storage/names';
import { combineSubscriptions } from '@/utils/combineSubscriptions';
import type { Notify } from '@/utils/Notice';
import { tryRun } from '@/utils/tryRun';

import { PointSampler } from './PointSampler';
import type { Scan } from './Scan';
import { formatScanRow, type ScanPoint } from './scanCsv';

export const MAXIMUM_POINT_COUNT = 5000;
/** ARKit reports `limited` while it initializes. After this long that is a fault, such as darkness. */
const INITIALIZATION_TIMEOUT_SECONDS = 5;

export interface ScannerState {
  readonly status: 'idle' | 'scanning' | 'paused';
  readonly pointCount: number;
  /** `starting` stands for the first seconds of `limited`. `failed` lasts until a new AR session. */
  readonly tracking: TrackingState | 'starting' | 'failed';
  readonly hasWriteError: boolean;
  /** The React key of the AR view. Each value has its own world origin and spheres. */
  readonly worldId: number;
}

const NEW_WORLD_STATE = {
  status: 'idle',
  pointCount: 0,
  tracking: 'starting',
  hasWriteError: false,
} as const;

interface OpenScan {
  readonly writer: EntryWriter<Scan>;
  readonly sampler: PointSampler;
  readonly subscription: Subscription;
}

/** The state of the AR scan. It stores the sampled points and queues their spheres for the view. */
export class Scanner {
  readonly store = createStore<ScannerState>(() => ({ ...NEW_WORLD_STATE, worldId: 0 }));
  private scan: OpenScan | null = null;
  private undrawnPoints: ColoredPoint[] = [];
  private firstPoseSeconds: number | null = null;

  constructor(
    private readonly services: Pick<Services, 'documents' | 'clock' | 'lifecycle'>,
    private readonly measurement: Measurement,
    private readonly settings: SettingsStore,
    private readonly catalog: Catalog<Scan>,
    private readonly notify: Notify,
  ) {}

  /** Starts a scan, or resumes the paused one once its buffered points are written. */
  start(): void {
    if (this.store.getState().tracking === 'failed' || this.pointCount >= MAXIMUM_POINT_COUNT)
      return;
    const isWritable = this.scan?.writer.flush() ?? tryRun(() => this.openScan());
    if (isWritable) this.store.setState({ status: 'scanning', hasWriteError: false });
    else this.reportWriteError();
  }

  pause(): void {
    if (this.scan === null) return;
    this.scan.sampler.discardPendingPoses();
    this.store.setState({ status: 'paused', pointCount: this.pointCount });
  }

  /** Starts a new AR session. Returns the saved scan, or `null` if there were no points. */
  save(): Scan | null {
    const scan = this.closeScan();
    this.startNewWorld();
    return scan;
  }

  /** Deletes the scan, and starts a new AR session. */
  discard(): void {
    this.releaseScan()?.discard();
    this.startNewWorld();
  }

  handlePose(pose: CameraPose): void {
    const { status, tracking } = this.store.getState();
    if (status === 'scanning' && tracking === 'normal') this.scan?.sampler.addPose(pose);
    this.firstPoseSeconds ??= pose.timestampSeconds;
    const hasTimedOut =
      pose.timestampSeconds - this.firstPoseSeconds > INITIALIZATION_TIMEOUT_SECONDS;
    if (tracking === 'starting' && hasTimedOut) this.store.setState({ tracking: 'limited' });
  }

  handleTrackingState(state: TrackingState): void {
    const { tracking } = this.store.getState();
    if (tracking === 'failed' || (tracking === 'starting' && state === 'limited')) return;
    this.scan?.sampler.discardPendingPoses();
    this.store.setState({ tracking: state });
  }

  handleSessionFailure(): void {
    this.closeScan();
    this.undrawnPoints = [];
    this.store.setState({ ...NEW_WORLD_STATE, tracking: 'failed' });
  }

  /** Passes the points that the view lacks to `draw`, and queues them again if it rejects. */
  async drawNewPoints(draw: (points: readonly ColoredPoint[]) => Promise<void>): Promise<void> {
    const points = this.undrawnPoints;
    if (points.length === 0) return;
    const { worldId } = this.store.getState();
    this.undrawnPoints = [];
    try {
      await draw(points);
    } catch {
      if (worldId === this.store.getState().worldId) this.undrawnPoints.unshift(...points);
    }
  }

  get pointCount(): number {
    return this.scan?.writer.rowCount ?? 0;
  }

  private openScan(): void {
    const name = createNumberedName(DEFAULT_NAMES.scanPrefix, this.catalog.getNames());
    const entry = this.catalog.create(name);
    const writer = new EntryWriter(this.services, this.catalog, entry, {
      onWriteError: () => this.reportWriteError(),
    });
    const sampler = new PointSampler(
      this.measurement,
      () => this.settings.store.getState().arThresholdUt,
      (point, reading) => this.addPoint(writer, point, reading),
    );
    const subscription = combineSubscriptions(
      this.measurement.retainBaseline(),
      this.measurement.subscribe(() => sampler.processPendingPoses()),
      this.measurement.snapshots.subscribe(() => this.publishPointCount()),
    );
    this.scan = { writer, sampler, subscription };
  }

  private addPoint(writer: EntryWriter<Scan>, point: ScanPoint, reading: Reading): void {
    writer.addRow(formatScanRow(point), reading.baseline?.magnitude);
    const { rangeUt } = this.settings.liveRangeStore.getState();
    const color = getFieldRgb(normalizeDelta(point.delta, rangeUt));
    this.undrawnPoints.push({ x: point.x, y: point.y, z: point.z, ...color });
    if (writer.rowCount < MAXIMUM_POINT_COUNT) return;
    this.pause();
    this.notify({ kind: 'scan-full' });
  }

  private publishPointCount(): void {
    const { pointCount } = this;
    if (pointCount !== this.store.getState().pointCount) this.store.setState({ pointCount });
  }

  private reportWriteError(): void {
    this.pause();
    this.store.setState({ hasWriteError: true });
  }

  private closeScan(): Scan | null {
    const writer = this.releaseScan();
    if (writer === null) return null;
    const scan = writer.close('user');
    const lostPointCount = writer.rowCount - (scan?.rowCount ?? 0);
    if (scan !== null) this.notify({ kind: 'scan-saved', name: scan.name, lostPointCount });
    else if (lostPointCount > 0) this.notify({ kind: 'scan-lost' });
    return scan;
  }

  private releaseScan(): EntryWriter<Scan> | null {
    const { scan } = this;
    this.scan = null;
    scan?.sampler.discardPendingPoses();
    scan?.subscription.remove();
    return scan?.writer ?? null;
  }

  private startNewWorld(): void {
    this.firstPoseSeconds = null;
    this.undrawnPoints = [];
    this.store.setState(({ worldId }) => ({ ...NEW_WORLD_STATE, worldId: worldId + 1 }));
  }
}
