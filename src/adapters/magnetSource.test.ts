import { Magnetometer } from 'expo-sensors';

import { magnetSource } from './magnetSource';

jest.mock('expo-sensors', () => ({
  Magnetometer: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

beforeEach(() => jest.clearAllMocks());

describe('magnetSource', () => {
  it.each([true, false])('reports an availability of %s', async (isAvailable) => {
    Magnetometer.isAvailableAsync.mockResolvedValue(isAvailable);
    expect(await magnetSource.isAvailable()).toBe(isAvailable);
  });

  it.each([
    [20, 50],
    [50, 20],
    [100, 10],
  ])('requests %d Hz as an interval of %d ms', (rateHz, intervalMs) => {
    magnetSource.subscribe(rateHz, jest.fn());
    expect(Magnetometer.setUpdateInterval).toHaveBeenCalledWith(intervalMs);
  });

  it('sets the interval before it adds the listener', () => {
    magnetSource.subscribe(50, jest.fn());
    const [intervalOrder] = Magnetometer.setUpdateInterval.mock.invocationCallOrder;
    expect(intervalOrder).toBeLessThan(Magnetometer.addListener.mock.invocationCallOrder[0]);
  });

  it('passes the field and the seconds since boot unchanged', () => {
    const listener = jest.fn();
    magnetSource.subscribe(50, listener);
    Magnetometer.addListener.mock.lastCall[0]({ x: 1, y: 2, z: 3, timestamp: 4.5 });
    expect(listener).toHaveBeenCalledWith({ x: 1, y: 2, z: 3, timestampSeconds: 4.5 });
  });

  it('removes the native listener', () => {
    magnetSource.subscribe(50, jest.fn()).remove();
    expect(Magnetometer.addListener.mock.results[0].value.remove).toHaveBeenCalled();
  });
});
