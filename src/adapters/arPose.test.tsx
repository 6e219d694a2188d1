import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { ArViewHandle } from '@/services/ArPose';

import { arPose } from './arPose';
import { ArField, ArFieldView } from '../../modules/ar-field';

const mockAddPointsAsync = jest.fn();

jest.mock('../../modules/ar-field', () => ({
  ArField: {
    isSupported: jest.fn(),
    getCameraPermissionAsync: jest.fn(),
    requestCameraPermissionAsync: jest.fn(),
  },
  // Expo's native view wrapper is also a class whose instance has the view's functions.
  ArFieldView: class extends jest.requireActual('react').Component {
    addPointsAsync = mockAddPointsAsync;

    render() {
      return null;
    }
  },
}));

const POSE = { x: 0.1, y: 1.2, z: -0.3, timestampSeconds: 5123.25 };
const POINTS = [{ x: 0.1, y: 1.2, z: -0.3, red: 1, green: 0.5, blue: 0 }];

function renderArView() {
  const ref = createRef<ArViewHandle>();
  const listeners = {
    onPose: jest.fn(),
    onTrackingStateChange: jest.fn(),
    onSessionFailure: jest.fn(),
  };
  render(<arPose.View ref={ref} {...listeners} />);
  if (ref.current === null) {
    throw new Error('arPose.View did not set its ref.');
  }
  return { handle: ref.current, ...listeners };
}

function emitNativeEvent(eventName: string, payload: object) {
  fireEvent(screen.UNSAFE_getByType(ArFieldView), eventName, {
    nativeEvent: { ...payload, target: 42 },
  });
}

beforeEach(() => {
  mockAddPointsAsync.mockReset().mockResolvedValue(undefined);
});

describe('arPose', () => {
  it.each([true, false])('returns %s when the module reports that support', (isSupported) => {
    jest.mocked(ArField.isSupported).mockReturnValue(isSupported);

    expect(arPose.isSupported()).toBe(isSupported);
  });

  it('returns the current camera permission', async () => {
    jest.mocked(ArField.getCameraPermissionAsync).mockResolvedValue('undetermined');

    await expect(arPose.getCameraPermission()).resolves.toBe('undetermined');
  });

  it('returns the result of a permission request', async () => {
    jest.mocked(ArField.requestCameraPermissionAsync).mockResolvedValue('denied');

    await expect(arPose.requestCameraPermission()).resolves.toBe('denied');
  });
});

describe('arPose.View', () => {
  it("reports a pose without React Native's event fields", () => {
    const { onPose } = renderArView();

    emitNativeEvent('onPose', POSE);

    expect(onPose.mock.calls).toEqual([[POSE]]);
  });

  it('reports the tracking state', () => {
    const { onTrackingStateChange } = renderArView();

    emitNativeEvent('onTrackingStateChange', { state: 'limited' });

    expect(onTrackingStateChange.mock.calls).toEqual([['limited']]);
  });

  it('reports a session failure without arguments', () => {
    const { onSessionFailure } = renderArView();

    emitNativeEvent('onSessionFailure', {});

    expect(onSessionFailure.mock.calls).toEqual([[]]);
  });
});

describe('addPoints', () => {
  it.each([
    ['onPose', POSE],
    ['onTrackingStateChange', { state: 'normal' }],
  ])('passes the points to the native view after %s', async (eventName, payload) => {
    const { handle } = renderArView();
    emitNativeEvent(eventName, payload);

    await handle.addPoints(POINTS);

    expect(mockAddPointsAsync.mock.calls).toEqual([[POINTS]]);
  });

  it('rejects before the first event', async () => {
    const { handle } = renderArView();

    await expect(handle.addPoints(POINTS)).rejects.toThrow('has sent an event');
  });

  it('rejects after the view unmounts', async () => {
    const { handle } = renderArView();
    emitNativeEvent('onPose', POSE);

    screen.unmount();

    await expect(handle.addPoints(POINTS)).rejects.toThrow('mounted ArFieldView');
  });

  it('rejects when the native call rejects', async () => {
    const { handle } = renderArView();
    emitNativeEvent('onPose', POSE);
    mockAddPointsAsync.mockRejectedValue(new Error('View not found'));

    await expect(handle.addPoints(POINTS)).rejects.toThrow('View not found');
  });
});
