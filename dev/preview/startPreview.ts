import type { Services } from '@/services/Services';
import { createFakeArView } from '@dev/fakes/createFakeArView';
import type { FakeDevice } from '@dev/fakes/FakeDevice';
import { FieldSimulator } from '@dev/simulator/FieldSimulator';

import { connectDownloads, connectSpeaker, restoreDevice, saveDevice } from './browserDevice';
import { mountControlPanel } from './controlPanel';
import { createArScene } from './createArScene';
import './preview.css';
import { LAUNCH_PARAMETERS } from './launchParameters';
import { createScenarioDevice } from './scenarios';

const TICK_INTERVAL_MS = 10;
/** A hidden tab runs timers rarely. The simulation then falls behind instead of catching up. */
const MAXIMUM_TICK_MS = 250;

export interface Preview {
  readonly device: FakeDevice;
  readonly simulator: FieldSimulator;
  /** Browser tests set it, and then advance the clock themselves. */
  isPaused: boolean;
}

function runClock(preview: Preview): void {
  let lastTickMs = performance.now();
  setInterval(() => {
    const elapsedMs = Math.min(MAXIMUM_TICK_MS, performance.now() - lastTickMs);
    lastTickMs = performance.now();
    if (!preview.isPaused) preview.device.clock.advance(elapsedMs);
  }, TICK_INTERVAL_MS);
}

/** Sets up the simulated phone and its controls, and returns the fake services. */
export async function startPreview(): Promise<Services> {
  const scenarioNames = LAUNCH_PARAMETERS.get('scenario')?.split(',');
  const device = scenarioNames ? await createScenarioDevice(scenarioNames) : restoreDevice();
  const simulator = new FieldSimulator(device);
  const preview = { device, simulator, isPaused: LAUNCH_PARAMETERS.has('paused') };
  device.arPose.View = createFakeArView(device.arPose, createArScene(device.arPose, simulator));

  addEventListener('pagehide', () => saveDevice(device));
  connectSpeaker(device.tonePlayer);
  connectDownloads(device);
  mountControlPanel(preview);
  runClock(preview);
  Object.assign(window, { preview });
  return device.services;
}
