import { createStore } from 'zustand/vanilla';

import { ToneController } from '@/audio/ToneController';
import { Measurement } from '@/measurement/Measurement';
import { SCAN_FORMAT } from '@/scan/Scan';
import { Scanner } from '@/scan/Scanner';
import type { HapticKind } from '@/services/Haptics';
import type { Services } from '@/services/Services';
import { Recorder } from '@/sessions/Recorder';
import { SESSION_FORMAT } from '@/sessions/Session';
import { SummaryRebuilder } from '@/sessions/SummaryRebuilder';
import { SettingsStore } from '@/settings/SettingsStore';
import { Catalog } from '@/storage/Catalog';
import { FileExporter } from '@/storage/FileExporter';
import type { Notice } from '@/utils/Notice';

import { ToastStack } from './ToastStack';

export type AppStores = ReturnType<typeof createAppStores>;

export function createAppStores(services: Services) {
  /** A queue, because the launch produces notices before anything can show them. */
  const noticeStore = createStore<{ readonly notices: readonly Notice[] }>(() => ({ notices: [] }));
  const notify = (notice: Notice) =>
    noticeStore.setState(({ notices }) => ({ notices: [...notices, notice] }));

  const settings = new SettingsStore(services, notify);
  const measurement = new Measurement(services, settings);
  const sessions = new Catalog(services, SESSION_FORMAT);
  const scans = new Catalog(services, SCAN_FORMAT);
  const summaryRebuilder = new SummaryRebuilder(services, sessions);
  const exporter = new FileExporter(services);

  async function loadCatalog(catalog: typeof sessions | typeof scans): Promise<void> {
    try {
      const interruptedEntries = await catalog.load();
      interruptedEntries.forEach(({ name }) => notify({ kind: 'entry-interrupted', name }));
    } catch {
      notify({ kind: 'storage-unreadable' });
    }
  }

  /** Loads the stored state. It never rejects, so that nothing can hold the splash screen. */
  async function load(): Promise<void> {
    await Promise.all([
      settings.load(),
      measurement.checkAvailability(),
      loadCatalog(sessions),
      loadCatalog(scans),
    ]);
    exporter.deleteCopies();
    void summaryRebuilder.rebuildUncounted();
  }

  /** The Taptic Engine contains a magnet, so it stays still while the sensor runs. */
  function playHaptic(kind: HapticKind): void {
    if (settings.store.getState().hapticsEnabled && !measurement.isSensorActive) {
      services.haptics.play(kind);
    }
  }

  return {
    services,
    noticeStore,
    toasts: new ToastStack(services.clock),
    settings,
    measurement,
    tone: new ToneController(services, measurement, settings, notify),
    sessions,
    recorder: new Recorder(services, measurement, settings, sessions, notify),
    summaryRebuilder,
    scans,
    scanner: new Scanner(services, measurement, settings, scans, notify),
    exporter,
    load,
    playHaptic,
  };
}
