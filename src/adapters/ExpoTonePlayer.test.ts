import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { Emitter } from '@/utils/Emitter';

import { ExpoTonePlayer } from './ExpoTonePlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

/** Follows AudioPlayer.swift and AudioModule.swift. */
class MockAudioPlayer {
  isLoaded = false;
  playing = false;
  volume = 1;
  shouldCorrectPitch = true;
  /** The pitch algorithm of the current item, then that of its looped copy. */
  itemAlgorithms = ['timeDomain'];
  rateChangeCount = 0;
  readonly release = jest.fn();
  private requestedRate = 1;
  private nativeRate = 0;
  private readonly statuses = new Emitter<object>();

  get playbackRate() {
    return this.playing ? this.nativeRate : this.requestedRate;
  }

  set loop(isLooping) {
    const [current, copy = current] = this.itemAlgorithms;
    this.itemAlgorithms = isLooping ? [current, copy] : [current];
  }

  setPlaybackRate(rate) {
    this.requestedRate = this.nativeRate = Math.fround(Math.min(rate, 2));
    this.itemAlgorithms[0] = this.shouldCorrectPitch ? 'timeDomain' : 'varispeed';
    this.rateChangeCount += 1;
  }

  play() {
    this.playing = true;
    this.nativeRate = this.requestedRate;
  }

  pause() {
    this.playing = false;
  }

  addListener(_eventName, listener) {
    return this.statuses.subscribe(listener);
  }

  emitStatus(changes = {}) {
    const { isLoaded, playing, playbackRate } = this;
    this.statuses.emit({ isLoaded, playing, playbackRate, error: null, ...changes });
  }

  resumeAfterInterruption() {
    this.playing = true;
    this.nativeRate = 1;
    this.emitStatus();
  }

  resetMediaServices() {
    this.itemAlgorithms = ['timeDomain', 'timeDomain'];
    this.emitStatus({ mediaServicesDidReset: true });
  }
}

async function startLoad(tonePlayer = new ExpoTonePlayer()) {
  const player = new MockAudioPlayer();
  createAudioPlayer.mockReturnValue(player);
  const result = tonePlayer.load().then(
    () => 'loaded',
    (error) => error.message,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { tonePlayer, player, result };
}

async function playTone(rate = 0.5) {
  const { tonePlayer, player, result } = await startLoad();
  player.isLoaded = true;
  player.emitStatus();
  await result;
  tonePlayer.setPlaybackRate(rate);
  tonePlayer.play();
  return { tonePlayer, player };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('load', () => {
  it('plays in silent mode and mixes with other audio', async () => {
    await playTone();
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    });
  });

  it('switches pitch correction off for the tone and its looped copy', async () => {
    const { player } = await playTone();
    expect(player.itemAlgorithms).toEqual(['varispeed', 'varispeed']);
  });

  it('creates one player for several loads', async () => {
    const { tonePlayer } = await playTone();
    await tonePlayer.load();
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  });

  it('resolves if the player was ready before the listener existed', async () => {
    createAudioPlayer.mockReturnValue(Object.assign(new MockAudioPlayer(), { isLoaded: true }));
    await expect(new ExpoTonePlayer().load()).resolves.toBeUndefined();
  });

  it('rejects on an error status, and releases the player', async () => {
    const { player, result } = await startLoad();
    player.emitStatus({ error: 'Cannot Open' });
    expect(await result).toBe('Cannot Open');
    expect(player.release).toHaveBeenCalled();
  });

  it('rejects if no status arrives', async () => {
    const { result } = await startLoad();
    jest.advanceTimersByTime(5000);
    expect(await result).toContain('did not load within 5000 ms');
  });

  it('creates a new player after a failure', async () => {
    const { tonePlayer, player, result } = await startLoad();
    player.emitStatus({ error: 'Cannot Open' });
    await result;
    await startLoad(tonePlayer);
    expect(createAudioPlayer).toHaveBeenCalledTimes(2);
  });
});

describe('playback', () => {
  it('applies the rate and the volume', async () => {
    const { tonePlayer, player } = await playTone(2);
    tonePlayer.setVolume(0.25);
    expect(player).toMatchObject({ playing: true, playbackRate: 2, volume: 0.25 });
  });

  it('restores the rate when the player resumes by itself', async () => {
    const { player } = await playTone(0.5);
    player.resumeAfterInterruption();
    expect(player.playbackRate).toBe(0.5);
  });

  it('pauses again when a paused player resumes by itself', async () => {
    const { tonePlayer, player } = await playTone();
    tonePlayer.pause();
    player.resumeAfterInterruption();
    expect(player.playing).toBe(false);
  });

  it.each([
    ['a rate rounded to 32 bits', {}],
    ['a status that predates the last rate change', { playbackRate: 0.5 }],
  ])('does not set the rate again for %s', async (_, changes) => {
    const { player } = await playTone(1 / 3);
    player.rateChangeCount = 0;
    player.emitStatus(changes);
    expect(player.rateChangeCount).toBe(0);
  });

  it('switches pitch correction off again after a media services reset', async () => {
    const { player } = await playTone();
    player.resetMediaServices();
    expect(player.itemAlgorithms).toEqual(['varispeed', 'varispeed']);
  });
});
