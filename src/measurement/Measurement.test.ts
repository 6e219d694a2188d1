import { computeSpectrum } from '@/analysis/spectrum';
import { FakeDevice } from '@dev/fakes/FakeDevice';
import { launchStores } from '@dev/fakes/launchStores';

const MINUTE_MS = 60_000;

/** Returns the app after 2 s of measuring, so with a baseline of 48 µT. */
async function launchMeasurement(device = new FakeDevice()) {
  const stores = await launchStores(device);
  const subscription = stores.measurement.subscribe();
  device.clock.advance(2000);
  return { ...stores, device, subscription, getSnapshot: stores.measurement.store.getState };
}

describe('sensor subscription', () => {
  it('does not exist without a listener', async () => {
    const device = new FakeDevice();
    await launchStores(device);
    expect(device.magnetSource.subscriptionCount).toBe(0);
  });

  it('is shared by all listeners', async () => {
    const { device, measurement } = await launchMeasurement();
    measurement.subscribe();
    expect(device.magnetSource.subscriptionCount).toBe(1);
  });

  it('ends with the last listener, and leaves no timer', async () => {
    const { device, measurement, subscription } = await launchMeasurement();
    const lastSubscription = measurement.subscribe();
    subscription.remove();
    expect(device.magnetSource.subscriptionCount).toBe(1);
    lastSubscription.remove();
    expect([device.magnetSource.subscriptionCount, device.clock.timerCount]).toEqual([0, 0]);
  });

  it.each([
    ['inactive', 1],
    ['background', 0],
  ])('in the %s state has a count of %d', async (state, expectedCount) => {
    const { device } = await launchMeasurement();
    device.setLifecycleState(state);
    expect(device.magnetSource.subscriptionCount).toBe(expectedCount);
  });

  it('requests the rate again on resume', async () => {
    const { device, settings } = await launchMeasurement();
    settings.update({ sampleRateHz: 100 });
    device.magnetSource.requestedRateHz = null;
    device.suspend(1000);
    expect(device.magnetSource).toMatchObject({ requestedRateHz: 100, subscriptionCount: 1 });
  });

  it('follows a change of the sample rate', async () => {
    const { device, settings, getSnapshot } = await launchMeasurement();
    settings.update({ sampleRateHz: 20 });
    device.clock.advance(2000);
    expect(getSnapshot().reading.rateHz).toBe(20);
  });

  it('does not mix two sample rates in one spectrum', async () => {
    const { device, settings, measurement } = await launchMeasurement();
    settings.update({ sampleRateHz: 100 });
    device.clock.advance(2000);
    expect(computeSpectrum(measurement.history.getRecent()).sampleRateHz).toBeCloseTo(100);
  });

  it('reads 10 Hz from a sensor that gives 10 Hz when asked for 50', async () => {
    const device = new FakeDevice();
    device.magnetSource.maximumRateHz = 10;
    const { getSnapshot } = await launchMeasurement(device);
    expect(getSnapshot()).toMatchObject({ reading: { rateHz: 10 }, baseline: { sampleCount: 10 } });
  });

  it('is never made without a magnetometer', async () => {
    const device = new FakeDevice();
    device.magnetSource.isPresent = false;
    const { measurement } = await launchMeasurement(device);
    expect(measurement.availabilityStore.getState().isAvailable).toBe(false);
    expect(device.magnetSource.subscriptionCount).toBe(0);
  });
});

describe('snapshot', () => {
  it('changes at most 10 times a second at 100 Hz', async () => {
    const { device, settings, measurement } = await launchMeasurement();
    settings.update({ sampleRateHz: 100 });
    const listener = jest.fn();
    measurement.store.subscribe(listener);
    device.clock.advance(5000);
    expect(listener.mock.calls.length).toBeLessThanOrEqual(50);
  });

  it.each(['stalled', 'uncalibrated'])('has no reading while the sensor is %s', async (state) => {
    const { device, getSnapshot } = await launchMeasurement();
    device.magnetSource.condition = state;
    device.clock.advance(1200);
    expect(getSnapshot().reading).toBeNull();
  });

  it('has no reading once the sensor is unsubscribed', async () => {
    const { subscription, getSnapshot } = await launchMeasurement();
    subscription.remove();
    expect(getSnapshot().reading).toBeNull();
  });

  it('keeps the reading when one screen takes the sensor over from another', async () => {
    const { measurement, subscription, getSnapshot } = await launchMeasurement();
    subscription.remove();
    measurement.subscribe();
    expect(getSnapshot().reading).not.toBeNull();
  });

  it('has no reading from before a suspension in which the wall clock was set back', async () => {
    const { device, getSnapshot } = await launchMeasurement();
    device.magnetSource.condition = 'stalled';
    device.clock.shiftWallClock(-60 * MINUTE_MS);
    device.suspend(10_000);
    expect(getSnapshot().reading).toBeNull();
  });

  it('has no reading after a retry, if the only sample came before the timeout', async () => {
    const device = new FakeDevice();
    device.magnetSource.condition = 'stalled';
    const { measurement, getSnapshot } = await launchMeasurement(device);
    device.magnetSource.emit({ x: 0, y: 0, z: 48, timestampSeconds: 1 });
    device.clock.advance(4000);
    measurement.restartSensor();
    expect(getSnapshot().reading).toBeNull();
  });

  it('loses the delta and the peak at once on a reset', async () => {
    const { device, measurement, getSnapshot } = await launchMeasurement();
    device.magnetSource.getField = () => ({ x: 0, y: 0, z: 70 });
    device.clock.advance(500);
    measurement.reset();
    expect(getSnapshot()).toMatchObject({ reading: { delta: null }, peak: 0, isCalibrating: true });
  });

  it('has a new baseline a second after a reset', async () => {
    const { device, measurement, getSnapshot } = await launchMeasurement();
    device.magnetSource.getField = () => ({ x: 0, y: 0, z: 70 });
    measurement.reset();
    device.clock.advance(1200);
    expect(getSnapshot()).toMatchObject({ baseline: { magnitude: 70 }, isCalibrating: false });
  });
});

describe('baseline expiry', () => {
  it.each([
    [5 * MINUTE_MS - 1, false],
    [5 * MINUTE_MS, true],
  ])('after %d ms without a subscription: %s', async (durationMs, isExpired) => {
    const { device, measurement, subscription, getSnapshot } = await launchMeasurement();
    subscription.remove();
    device.clock.advance(durationMs);
    measurement.subscribe();
    expect(getSnapshot().baseline === null).toBe(isExpired);
  });

  it('counts time in the background', async () => {
    const { device, getSnapshot } = await launchMeasurement();
    device.suspend(5 * MINUTE_MS);
    expect(getSnapshot().baseline).toBeNull();
  });

  it('keeps the peak', async () => {
    const { device, getSnapshot } = await launchMeasurement();
    device.magnetSource.getField = () => ({ x: 0, y: 0, z: 70 });
    device.clock.advance(500);
    device.suspend(5 * MINUTE_MS);
    expect(getSnapshot().peak).toBe(22);
  });

  it('does not happen while a recording or scan retains the baseline', async () => {
    const { device, measurement, getSnapshot } = await launchMeasurement();
    measurement.retainBaseline();
    device.suspend(60 * MINUTE_MS);
    expect(getSnapshot().baseline).not.toBeNull();
  });

  it('is not undone by a recording that starts afterwards', async () => {
    const { device, recorder, subscription, getSnapshot } = await launchMeasurement();
    subscription.remove();
    device.clock.advance(5 * MINUTE_MS);
    recorder.start('Wall');
    expect(getSnapshot().baseline).toBeNull();
  });

  it('counts from the end of the last recording or scan', async () => {
    const { device, measurement, subscription, getSnapshot } = await launchMeasurement();
    const retention = measurement.retainBaseline();
    subscription.remove();
    device.clock.advance(10 * MINUTE_MS);
    retention.remove();
    measurement.subscribe();
    expect(getSnapshot().baseline).not.toBeNull();
  });

  it('also happens when the app restarts', async () => {
    const { device } = await launchMeasurement();
    const { measurement } = await launchStores(device.restart());
    expect(measurement.getSettledBaseline()).toBeNull();
  });
});

describe('haptics', () => {
  it('are not played while the sensor is subscribed', async () => {
    const { device, playHaptic } = await launchMeasurement();
    playHaptic('selection');
    expect(device.playedHaptics).toEqual([]);
  });

  it('are played once the sensor is unsubscribed', async () => {
    const { device, subscription, playHaptic } = await launchMeasurement();
    subscription.remove();
    playHaptic('selection');
    expect(device.playedHaptics).toEqual(['selection']);
  });
});
