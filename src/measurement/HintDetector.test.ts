import { FakeDevice } from '@dev/fakes/FakeDevice';
import { launchStores } from '@dev/fakes/launchStores';

async function launchMeasurement(condition = 'normal') {
  const device = new FakeDevice();
  device.magnetSource.condition = condition;
  const { measurement } = await launchStores(device);
  const raisedHints = [];
  measurement.raisedHints.subscribe((hint) => raisedHints.push(hint));
  const subscription = measurement.subscribe();
  device.clock.advance(condition === 'normal' ? 2000 : 0);

  /** `getMagnitude` receives the seconds since this call. */
  function applyField(getMagnitude, durationMs) {
    const startSeconds = device.clock.getUptimeSeconds();
    device.magnetSource.getField = (seconds) => {
      const z = getMagnitude(seconds - startSeconds);
      return z === null ? null : { x: 0, y: 0, z };
    };
    device.clock.advance(durationMs);
  }
  const getHint = () => measurement.store.getState().hint;
  return { device, measurement, subscription, raisedHints, applyField, getHint };
}

function createOscillation(amplitudeUt) {
  return (seconds) => 48 + amplitudeUt * Math.sin(2 * Math.PI * 5 * seconds);
}

describe('calibration-required', () => {
  it('is raised once noise has been above 10 µT for 3 s', async () => {
    const { device, applyField, getHint } = await launchMeasurement();
    applyField(createOscillation(40), 3000);
    expect(getHint()).toBeNull();
    device.clock.advance(400);
    expect(getHint()).toBe('calibration-required');
  });

  it('is not raised by noise just below 10 µT', async () => {
    const { applyField, raisedHints } = await launchMeasurement();
    applyField(createOscillation(14), 8000);
    expect(raisedHints).toEqual([]);
  });

  it('counts the 3 s again after a gap', async () => {
    const { applyField, raisedHints } = await launchMeasurement();
    applyField(createOscillation(40), 2500);
    applyField(() => null, 600);
    applyField(createOscillation(40), 2500);
    expect(raisedHints).toEqual([]);
  });

  it('clears when the noise ends', async () => {
    const { applyField, getHint } = await launchMeasurement();
    applyField(createOscillation(40), 4000);
    applyField(() => 48, 1200);
    expect(getHint()).toBeNull();
  });

  it('is raised after 1 s of zero vectors', async () => {
    const { device, getHint } = await launchMeasurement('uncalibrated');
    device.clock.advance(1000);
    expect(getHint()).toBeNull();
    device.clock.advance(200);
    expect(getHint()).toBe('calibration-required');
  });

  it('is the only hint for endless zero vectors', async () => {
    const { device, raisedHints } = await launchMeasurement('uncalibrated');
    device.clock.advance(20_000);
    expect(raisedHints).toEqual(['calibration-required']);
  });

  it('clears on the first real sample after zero vectors', async () => {
    const { device, getHint } = await launchMeasurement('uncalibrated');
    device.clock.advance(2000);
    device.magnetSource.condition = 'normal';
    device.clock.advance(200);
    expect(getHint()).toBeNull();
  });
});

describe('step-change', () => {
  it.each([17, 5, -17])('is raised by a one-sample step of %d µT', async (stepUt) => {
    const { applyField, getHint } = await launchMeasurement();
    applyField(() => 48 + stepUt, 300);
    expect(getHint()).toBe('step-change');
  });

  it.each([
    ['a step of 4.9 µT', () => 52.9],
    ['a smooth sweep', (seconds) => 48 + 300 * Math.sin(Math.PI * Math.min(seconds, 1)) ** 2],
    ['a one-sample spike', (seconds) => (seconds < 0.03 ? 65 : 48)],
    ['a step across a gap', (seconds) => (seconds < 0.6 ? null : 65)],
    ['a step of less than 8 times the next changes', (seconds) => 54 + 50 * seconds],
  ])('is not raised by %s', async (_, getMagnitude) => {
    const { applyField, raisedHints } = await launchMeasurement();
    applyField(getMagnitude, 2000);
    expect(raisedHints).toEqual([]);
  });

  it.each(['dismissStepChange', 'requestBaseline', 'reset'])('clears on %s', async (method) => {
    const { measurement, applyField, getHint } = await launchMeasurement();
    applyField(() => 65, 300);
    measurement[method]();
    expect(getHint()).toBeNull();
  });

  it('clears when a baseline that was being averaged is complete', async () => {
    const { device, measurement, applyField, getHint } = await launchMeasurement();
    measurement.requestBaseline();
    applyField(() => 65, 300);
    expect(getHint()).toBe('step-change');
    device.clock.advance(900);
    expect(getHint()).toBeNull();
  });

  it('clears after 10 s', async () => {
    const { device, applyField, getHint } = await launchMeasurement();
    applyField(() => 65, 10_000);
    expect(getHint()).toBe('step-change');
    device.clock.advance(300);
    expect(getHint()).toBeNull();
  });
});

describe('sensor-timeout', () => {
  it('is raised 3 s after a single sample', async () => {
    const { device, getHint } = await launchMeasurement('stalled');
    device.clock.advance(1000);
    device.magnetSource.emit({ x: 0, y: 0, z: 48, timestampSeconds: 1 });
    device.clock.advance(2990);
    expect(getHint()).toBeNull();
    device.clock.advance(130);
    expect(getHint()).toBe('sensor-timeout');
  });

  it('is raised if no sample ever arrives', async () => {
    const { device, getHint } = await launchMeasurement('stalled');
    device.clock.advance(3200);
    expect(getHint()).toBe('sensor-timeout');
  });

  it('clears when samples arrive again', async () => {
    const { applyField, getHint } = await launchMeasurement();
    applyField(() => null, 4000);
    applyField(() => 48, 200);
    expect(getHint()).toBeNull();
  });

  it('is raised again after a retry that fails', async () => {
    const { device, measurement, raisedHints } = await launchMeasurement('stalled');
    device.clock.advance(4000);
    measurement.restartSensor();
    device.clock.advance(4000);
    expect(raisedHints).toEqual(['sensor-timeout', 'sensor-timeout']);
  });

  it('is not raised by time in the background', async () => {
    const { device, raisedHints } = await launchMeasurement();
    device.suspend(60_000);
    device.clock.advance(1000);
    expect(raisedHints).toEqual([]);
  });

  it('is not shown once the sensor is unsubscribed', async () => {
    const { device, subscription, getHint } = await launchMeasurement('stalled');
    device.clock.advance(4000);
    subscription.remove();
    expect(getHint()).toBeNull();
  });
});

describe('priority', () => {
  it('shows sensor-timeout over calibration-required', async () => {
    const { applyField, getHint } = await launchMeasurement();
    applyField(() => 0, 2000);
    applyField(() => null, 3200);
    expect(getHint()).toBe('sensor-timeout');
  });

  it('shows calibration-required over step-change, until it clears', async () => {
    const { applyField, getHint } = await launchMeasurement();
    applyField(() => 65, 300);
    applyField(() => 0, 1200);
    expect(getHint()).toBe('calibration-required');
    applyField(() => 65, 200);
    expect(getHint()).toBe('step-change');
  });
});
