import { FakeDevice } from '@dev/fakes/FakeDevice';
import type { FakeTonePlayer } from '@dev/fakes/FakeTonePlayer';

const STORAGE_KEY = 'lodelight-preview';
const GAIN_SMOOTHING_SECONDS = 0.02;
const MAXIMUM_GAIN = 0.4;

interface SavedDevice {
  readonly values: [key: string, value: string][];
  /** Each character of `content` is one byte. */
  readonly files: [uri: string, content: string][];
}

/** Keeps the stored data across a reload, which therefore acts as a kill and a relaunch. */
export function saveDevice({ disk, keyValueStorage }: FakeDevice): void {
  const encodeFile = (uri: string) =>
    Array.from(disk.getBytes(uri), (byte) => String.fromCharCode(byte)).join('');
  const saved: SavedDevice = {
    values: [...keyValueStorage.values],
    files: [...disk.files.keys()].map((uri) => [uri, encodeFile(uri)]),
  };
  // Beyond the browser's quota of about 5 MB this throws, and the previous data stays.
  localStorage.setItem(STORAGE_KEY, JSON.stringify(saved));
}

export function restoreDevice(): FakeDevice {
  const saved: SavedDevice | null = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
  const device = new FakeDevice(Date.now(), undefined, new Map(saved?.values));
  saved?.files.forEach(([uri, content]) =>
    device.disk.setContent(
      uri,
      Uint8Array.from(content, (character) => character.charCodeAt(0)),
    ),
  );
  return device;
}

function createOscillator() {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context);
  const amplifier = new GainNode(context, { gain: 0 });
  oscillator.connect(amplifier).connect(context.destination);
  oscillator.start();
  return { context, frequency: oscillator.frequency, gain: amplifier.gain };
}

/** Makes the fake tone audible. */
export function connectSpeaker(tonePlayer: FakeTonePlayer): void {
  let speaker: ReturnType<typeof createOscillator> | undefined;
  tonePlayer.changes.subscribe(() => {
    speaker ??= createOscillator();
    const { context, frequency, gain } = speaker;
    // A browser keeps audio suspended until the user has interacted with the page.
    if (context.state === 'suspended' && navigator.userActivation.hasBeenActive)
      void context.resume();
    frequency.value = tonePlayer.pitchHz;
    const targetGain = tonePlayer.audibleVolume * MAXIMUM_GAIN;
    gain.setTargetAtTime(targetGain, context.currentTime, GAIN_SMOOTHING_SECONDS);
  });
}

/** Turns each share into a download. */
export function connectDownloads({ shares, disk }: FakeDevice): void {
  shares.subscribe(({ uri, fileName, mimeType }) => {
    const href = URL.createObjectURL(new Blob([disk.getBytes(uri).slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  });
}
