import { parseRecording } from '@dev/replay/parseRecording';

import { SCENARIO_NAMES } from './scenarios';
import type { Preview } from './startPreview';

const RECALIBRATION_STEP_UT = 17;
const SUSPENSION_MS = 20_000;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

function createSection(title: string, ...controls: HTMLElement[]): HTMLElement {
  return createElement('section', {}, createElement('h2', {}, title), ...controls);
}

function createButton(label: string, onclick: () => void): HTMLElement {
  return createElement('button', { onclick }, label);
}

function createCheckbox(label: string, onChange: (isChecked: boolean) => void): HTMLElement {
  const input = createElement('input', { type: 'checkbox' });
  input.onchange = () => onChange(input.checked);
  return createElement('label', {}, input, label);
}

function createFieldSection({ simulator }: Preview): HTMLElement {
  const status = createElement('output', {}, 'The magnet sweeps by itself.');
  // The slider's value is the logarithm of the distance in centimetres.
  const distance = createElement('input', { type: 'range', min: '0.3', max: '1.7', step: '0.01' });
  distance.oninput = () => {
    const distanceCm = 10 ** distance.valueAsNumber;
    simulator.playRecording([]);
    simulator.magnetDistanceM = distanceCm / 100;
    status.value = `The magnet is ${distanceCm.toFixed(1)} cm away.`;
  };
  const file = createElement('input', { type: 'file', accept: '.csv' });
  file.onchange = async () => {
    const selectedFile = file.files?.[0];
    if (selectedFile === undefined) return;
    try {
      simulator.playRecording(parseRecording(await selectedFile.text()));
      status.value = `Playing ${selectedFile.name} in a loop.`;
    } catch (error) {
      status.value = `${selectedFile.name}: ${error instanceof Error ? error.message : error}`;
    }
  };
  const sweep = () => {
    simulator.playRecording([]);
    simulator.magnetDistanceM = null;
    status.value = 'The magnet sweeps by itself.';
  };
  return createSection(
    'Field',
    status,
    createElement('label', {}, 'Magnet distance', distance),
    createElement('label', {}, 'Load a recording', file),
    createCheckbox('60 Hz cable nearby', (isOn) => (simulator.mainsAmplitudeUt = isOn ? 5 : 0)),
    createButton('Sweep the magnet', sweep),
  );
}

function createFaultSection({ device, simulator }: Preview): HTMLElement {
  const { magnetSource, arPose, disk, tonePlayer } = device;
  return createSection(
    'Faults',
    createCheckbox(
      'Sensor stalls',
      (isOn) => (magnetSource.condition = isOn ? 'stalled' : 'normal'),
    ),
    createCheckbox(
      'Sensor gives zeros',
      (isOn) => (magnetSource.condition = isOn ? 'uncalibrated' : 'normal'),
    ),
    createCheckbox('Tone fails to load', (isOn) => (tonePlayer.shouldFailToLoad = isOn)),
    createCheckbox('Disk is full', (isOn) => (disk.freeByteCount = isOn ? 0 : Infinity)),
    createCheckbox('Sharing is unavailable', (isOn) => (device.isSharingAvailable = !isOn)),
    createCheckbox(
      'Tracking is limited',
      (isOn) => (arPose.tracking = isOn ? 'limited' : 'normal'),
    ),
    createCheckbox(
      'Tracking is lost',
      (isOn) => (arPose.tracking = isOn ? 'notAvailable' : 'normal'),
    ),
    createButton('Recalibration jump', () => (simulator.offsetUt += RECALIBRATION_STEP_UT)),
    createButton('AR session failure', () => arPose.failSession()),
    createButton('Background for 20 s', () => device.suspend(SUSPENSION_MS)),
    createButton('Kill and relaunch', () => location.assign('/')),
  );
}

export function mountControlPanel(preview: Preview): void {
  const scenarioLinks = SCENARIO_NAMES.map((name) =>
    createElement('a', { href: `/?scenario=${name}` }, name),
  );
  document.body.append(
    createElement(
      'aside',
      { id: 'controls' },
      createFieldSection(preview),
      createFaultSection(preview),
      createSection('Start over with', ...scenarioLinks),
    ),
  );
}
