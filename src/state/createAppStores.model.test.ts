import fc from 'fast-check';

import { CSV_FORMATS, SAMPLE_RATES_HZ } from '@/settings/settingsSchema';
import { combineSubscriptions } from '@/utils/combineSubscriptions';
import { tryRun } from '@/utils/tryRun';
import {
  flushPromises,
  getEntries,
  launchApp,
  readLastSharedText,
  relaunchApp,
  sendPoses,
  setMagnitude,
} from '@dev/testing/headlessApp';
import { CATALOG_NAMES, countRows, StorageModel } from '@dev/testing/StorageModel';

const PARAMETERS = { seed: 20_260_615, numRuns: 100 };

/** `run` receives the model, the system, whose `app` a relaunch replaces, and the values. */
function createCommand(name, valueArbitraries, run) {
  return fc.tuple(...valueArbitraries).map((values) => ({
    check: () => true,
    async run(model, system) {
      await run(model, system, ...values);
      await flushPromises();
      model.recordWrites(system.app);
      model.checkInvariants(system.app);
    },
    toString: () => `${name}(${JSON.stringify(values).slice(1, -1)})`,
  }));
}

/** Runs `run` on one of the ended entries, if there is any. */
function createEntryCommand(name, valueArbitrary, run) {
  return createCommand(name, [fc.nat(9), valueArbitrary], (model, { app }, index, value) => {
    const choices = CATALOG_NAMES.flatMap((catalogName) =>
      getEntries(app[catalogName])
        .filter(({ state }) => state !== 'recording')
        .map((entry) => ({ catalog: app[catalogName], entry })),
    );
    const choice = choices[index % choices.length];
    return choice && run({ model, app, ...choice }, value);
  });
}

/** Advances in short steps, so that the model sees the rows before the app could lose them. */
function advanceClock(model, app, durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 500) {
    model.recordWrites(app);
    app.device.clock.advance(Math.min(500, remainingMs));
  }
}

function configureApp(app) {
  setMagnitude(app, (seconds) => 80 + 40 * Math.sin(5 * seconds));
  return app;
}

const durationsMs = fc.noBias(fc.nat(2500));
const byteCounts = fc.oneof(fc.nat(600), fc.noBias(fc.nat(9000)));

const COMMANDS = [
  createCommand('wait', [durationsMs], (model, { app }, ms) => advanceClock(model, app, ms)),
  createCommand('record', [durationsMs], (model, { app }, durationMs) => {
    app.recorder.start('');
    advanceClock(model, app, durationMs);
  }),
  createCommand('stop', [], (_, { app }) => app.recorder.stop()),
  createCommand('addMarker', [], (_, { app }) => app.recorder.addMarker()),
  createCommand('resetBaseline', [], (_, { app }) => app.measurement.reset()),
  createCommand('scan', [fc.noBias(fc.nat(70))], (model, { app }, poseCount) => {
    app.scanner.handleTrackingState('normal');
    app.scanner.start();
    model.recordWrites(app);
    sendPoses(app, poseCount);
  }),
  createCommand('saveScan', [], (_, { app }) => app.scanner.save()),
  createCommand('resetScan', [], (model, { app }) => {
    model.entries.delete(getEntries(app.scans).find(({ state }) => state === 'recording')?.id);
    app.scanner.discard();
  }),
  createEntryCommand('rename', fc.constantFrom('a/b', '🧲'), ({ model, catalog, entry }, name) => {
    if (tryRun(() => catalog.update(entry.id, { name }))) model.entries.get(entry.id).name = name;
  }),
  createEntryCommand('delete', fc.constant(null), ({ model, catalog, entry }) => {
    catalog.delete(entry.id);
    model.entries.delete(entry.id);
  }),
  createEntryCommand('share', fc.constantFrom(...CSV_FORMATS), async ({ app, entry }, format) => {
    const result = await app.device.clock.waitFor(app.exporter.shareCsv(entry, format));
    if (app.device.disk.freeByteCount === Infinity) expect(result).toBe('shared');
    if (result === 'shared') expect(countRows(readLastSharedText(app))).toBe(entry.rowCount);
  }),
  createCommand('changeRate', [fc.constantFrom(...SAMPLE_RATES_HZ)], (_, { app }, sampleRateHz) =>
    app.settings.update({ sampleRateHz }),
  ),
  createCommand('toggleVision', [], (model, { app }) => {
    const { visionSubscription } = model;
    visionSubscription?.remove();
    app.settings.update({ audioEnabled: true });
    model.visionSubscription = visionSubscription
      ? null
      : combineSubscriptions(app.measurement.subscribe(), app.tone.activate());
  }),
  createCommand('background', [fc.constantFrom(300, 600_000, 90_000_000)], (_, { app }, ms) =>
    app.device.suspend(ms),
  ),
  createCommand('killAndRelaunch', [byteCounts], async (model, system, byteCount) => {
    system.app.device.disk.bytesUntilKill = byteCount;
    advanceClock(model, system.app, 1000);
    model.recordWrites(system.app);
    model.visionSubscription = null;
    system.app = configureApp(await relaunchApp(system.app));
  }),
  createCommand('fillDisk', [byteCounts], (_, { app }, freeByteCount) => {
    app.device.disk.freeByteCount = freeByteCount;
  }),
  createCommand('freeDisk', [], (_, { app }) => (app.device.disk.freeByteCount = Infinity)),
  createCommand('stallSensor', [fc.nat(4000)], (model, { app }, durationMs) => {
    app.device.magnetSource.condition = 'stalled';
    advanceClock(model, app, durationMs);
    app.device.magnetSource.condition = 'normal';
  }),
  createCommand(
    'corruptIndex',
    [fc.constantFrom(...CATALOG_NAMES), fc.nat(400)],
    (model, { app }, key, length) => {
      const { values } = app.device.keyValueStorage;
      values.set(key, `${values.get(key)?.slice(0, length)}\0`);
      model.corruptIndexes.add(values.get(key));
    },
  ),
];

describe('any sequence of commands and faults', () => {
  it('keeps the rows, the index, the sensor subscription and the tone consistent', async () => {
    const sequences = fc.commands(COMMANDS, { maxCommands: 50, size: 'max' });
    const property = fc.asyncProperty(sequences, async (commands) => {
      const real = { app: configureApp(await launchApp()) };
      await fc.asyncModelRun(() => ({ model: new StorageModel(), real }), commands);
    });
    await fc.assert(property, PARAMETERS);
  });
});
