import { FakeDevice } from '@dev/fakes/FakeDevice';
import { launchStores } from '@dev/fakes/launchStores';

const HOUR_MS = 3_600_000;
const FIELD = { x: 0, y: 0, z: 48 };

async function launchMeasurement() {
  const device = new FakeDevice();
  const { measurement } = await launchStores(device);
  const timestampsMs = [];
  measurement.subscribe(({ timestampMs }) => timestampsMs.push(timestampMs));
  device.clock.advance(2000);
  const getAgeMs = () => device.clock.getTimeMs() - timestampsMs.at(-1);
  return { device, timestampsMs, getAgeMs };
}

function getIntervalsMs(timestampsMs) {
  return timestampsMs.slice(1).map((timestampMs, index) => timestampMs - timestampsMs[index]);
}

describe('time mapping', () => {
  it('gives epoch milliseconds', async () => {
    const { getAgeMs } = await launchMeasurement();
    expect(getAgeMs()).toBe(0);
  });

  it('spaces readings by sensor time, although they arrive in bursts', async () => {
    const { timestampsMs } = await launchMeasurement();
    expect(new Set(getIntervalsMs(timestampsMs))).toEqual(new Set([20]));
  });

  it.each([2000, HOUR_MS])('follows the wall clock after a suspension of %d ms', async (ms) => {
    const { device, getAgeMs } = await launchMeasurement();
    device.suspend(ms);
    device.clock.advance(1000);
    expect(getAgeMs()).toBeGreaterThanOrEqual(0);
    expect(getAgeMs()).toBeLessThanOrEqual(20);
  });

  it('dates the sample queued before a suspension before that suspension', async () => {
    const { device, timestampsMs } = await launchMeasurement();
    const suspensionTimeMs = device.clock.getTimeMs();
    const queuedIndex = timestampsMs.length;
    device.suspend(HOUR_MS);
    device.clock.advance(1000);
    expect(timestampsMs[queuedIndex]).toBe(suspensionTimeMs + 1);
  });

  it('takes no offset from queued samples that a busy thread delivers slowly', async () => {
    const { device, getAgeMs } = await launchMeasurement();
    const suspensionSeconds = device.clock.getUptimeSeconds();
    device.suspend(HOUR_MS);
    device.magnetSource.emit({ ...FIELD, timestampSeconds: suspensionSeconds + 0.02 });
    device.clock.skip(150);
    device.magnetSource.emit({ ...FIELD, timestampSeconds: suspensionSeconds + 0.04 });
    device.clock.advance(1000);
    expect(Math.abs(getAgeMs())).toBeLessThanOrEqual(40);
  });

  it('keeps the intervals when the wall clock is set back in the background', async () => {
    const { device, timestampsMs } = await launchMeasurement();
    device.clock.shiftWallClock(-HOUR_MS);
    device.suspend(10_000);
    device.clock.advance(1000);
    expect(Math.min(...getIntervalsMs(timestampsMs))).toBeGreaterThan(0);
    expect(getIntervalsMs(timestampsMs).at(-1)).toBe(20);
  });

  it('ignores a wall clock that is set back in the foreground', async () => {
    const { device, timestampsMs } = await launchMeasurement();
    device.clock.shiftWallClock(-HOUR_MS);
    device.clock.advance(1000);
    expect(new Set(getIntervalsMs(timestampsMs))).toEqual(new Set([20]));
  });

  it('delivers readings if the wall clock is set back while it takes the offset', async () => {
    const { device, timestampsMs } = await launchMeasurement();
    const previousCount = timestampsMs.length;
    device.suspend(10_000);
    device.clock.advance(40);
    device.clock.shiftWallClock(-HOUR_MS);
    device.clock.advance(1000);
    expect(timestampsMs.length - previousCount).toBeGreaterThan(40);
  });

  it('does not let a rejected sample delay the timestamps of later readings', async () => {
    const { device, timestampsMs } = await launchMeasurement();
    const timestampSeconds = device.clock.getUptimeSeconds() + 0.2;
    device.magnetSource.emit({ x: 0, y: 0, z: 0, timestampSeconds });
    device.clock.advance(1000);
    expect(new Set(getIntervalsMs(timestampsMs))).toEqual(new Set([20]));
  });
});
