import { parse } from 'papaparse';

import type { AppStores } from '@/state/createAppStores';
import type { Catalog } from '@/storage/Catalog';
import type { Entry } from '@/storage/Entry';
import { DOCUMENTS_URI, FakeDevice } from '@dev/fakes/FakeDevice';
import { launchStores } from '@dev/fakes/launchStores';

/** The app's stores on a fake device, without the user interface. */
export type HeadlessApp = AppStores & { readonly device: FakeDevice };

const INDEX_WRITE_MICROTASK_COUNT = 20;

/** Lets pending key-value writes and their callbacks finish. */
export async function flushPromises(): Promise<void> {
  for (let index = 0; index < INDEX_WRITE_MICROTASK_COUNT; index += 1) await Promise.resolve();
}

export async function launchApp(device = new FakeDevice()): Promise<HeadlessApp> {
  const stores = await launchStores(device);
  await flushPromises();
  return { ...stores, device };
}

/** Kills the app, and launches it with the same stored data. */
export function relaunchApp(app: HeadlessApp): Promise<HeadlessApp> {
  return launchApp(app.device.restart());
}

/** Makes the field point along −z, with `getMagnitudeUt(seconds since this call)`. */
export function setMagnitude({ device }: HeadlessApp, getMagnitudeUt: (seconds: number) => number) {
  const startSeconds = device.clock.getUptimeSeconds();
  device.magnetSource.getField = (seconds) => ({
    x: 0,
    y: 0,
    z: -getMagnitudeUt(seconds - startSeconds),
  });
}

/** Returns the saved session once the index contains it. */
export async function recordSession(app: HeadlessApp, name = 'Wall', durationMs = 3000) {
  app.recorder.start(name);
  app.device.clock.advance(durationMs);
  const session = app.recorder.stop();
  if (session === null) throw new Error(`The recording "${name}" has no rows.`);
  await flushPromises();
  return session;
}

/** Starts a scan with a baseline of 48 µT, a field of 78 µT and normal tracking. */
export function startScan(app: HeadlessApp): void {
  setMagnitude(app, () => 48);
  app.scanner.handleTrackingState('normal');
  app.scanner.start();
  app.device.clock.advance(1500);
  setMagnitude(app, () => 78);
  app.device.clock.advance(100);
}

/** Sends a pose, and advances the clock until the reading after it has arrived. */
export function sendPose({ device, scanner }: HeadlessApp, x: number, y = 0, z = 0): void {
  scanner.handlePose({ x, y, z, timestampSeconds: device.clock.getUptimeSeconds() });
  device.clock.advance(40);
}

/** Sends poses 10 cm apart that continue from the scan's last point. */
export function sendPoses(app: HeadlessApp, poseCount: number): void {
  const firstIndex = app.scanner.pointCount;
  for (let index = 0; index < poseCount; index += 1) sendPose(app, (firstIndex + index) / 10);
}

export function getEntries<Item extends Entry>(catalog: Catalog<Item>): readonly Item[] {
  return catalog.store.getState().entries;
}

export function getNotices({ noticeStore }: HeadlessApp) {
  return noticeStore.getState().notices;
}

export function getDocumentUri(path: string): string {
  return `${DOCUMENTS_URI}/${path}`;
}

/** Returns the paths of all files in the documents directory. */
export function listDocuments({ device }: HeadlessApp): string[] {
  const prefix = getDocumentUri('');
  return [...device.disk.files.keys()]
    .filter((uri) => uri.startsWith(prefix))
    .map((uri) => uri.slice(prefix.length))
    .sort();
}

/** Returns '' for a missing file. */
export function readDocument({ device }: HeadlessApp, path: string): string {
  const uri = getDocumentUri(path);
  return device.disk.files.has(uri) ? device.disk.getText(uri) : '';
}

export function removePartialLine(text: string): string {
  return text.slice(0, text.lastIndexOf('\n') + 1);
}

/** Parses CSV with Papa Parse, which shares no code with the app's own row parsers. */
export function parseCsv(text: string, delimiter = ','): Record<string, string>[] {
  const { data, errors } = parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
    delimiter,
  });
  if (errors.length > 0) throw new Error(`The CSV is invalid: ${JSON.stringify(errors[0])}`);
  return data;
}

/** Returns the complete rows of an entry's CSV. */
export function readCsvRows(app: HeadlessApp, { filePath }: Pick<Entry, 'filePath'>) {
  return parseCsv(removePartialLine(readDocument(app, filePath)));
}

export function readLastSharedText({ device }: HeadlessApp): string {
  return device.disk.getText(device.sharedFiles.at(-1)?.uri ?? '');
}
