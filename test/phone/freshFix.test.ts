import { takeFreshFix } from '../../src/services/phone/freshFix';

const TIMEOUT_MS = 15_000;

function startFix(platform) {
  const geolocation = {
    watchPosition: jest.fn(() => 7),
    clearWatch: jest.fn(),
  };
  const appState = { addEventListener: jest.fn(() => ({ remove() {} })) };
  const result = takeFreshFix({ geolocation, appState, platform }, TIMEOUT_MS);
  const [emitPosition] = geolocation.watchPosition.mock.lastCall;
  const [, emitAppState] = appState.addEventListener.mock.lastCall;
  return { result, geolocation, emitPosition, emitAppState };
}

function buildPosition({ latitude = 9.5, ageMs = 0, mocked = false } = {}) {
  return {
    coords: { latitude, longitude: -13.7, accuracy: 12 },
    timestamp: Date.now() - ageMs,
    mocked,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('takeFreshFix', () => {
  test('stops at the first fix', async () => {
    const { result, geolocation, emitPosition } = startFix('android');

    emitPosition(buildPosition());

    expect(await result).toEqual({
      lat: 9.5,
      lng: -13.7,
      accuracyM: 12,
      mocked: false,
    });
    expect(geolocation.clearWatch).toHaveBeenCalledWith(7);
  });

  test('flags a fix from a mock provider', async () => {
    const { result, emitPosition } = startFix('android');

    emitPosition(buildPosition({ mocked: true }));

    expect(await result).toMatchObject({ mocked: true });
  });

  test('skips the cached fix that iOS delivers first', async () => {
    const { result, emitPosition } = startFix('ios');

    emitPosition(buildPosition({ latitude: 10, ageMs: 60_000 }));
    emitPosition(buildPosition({ latitude: 11 }));

    expect(await result).toMatchObject({ lat: 11 });
  });

  test('accepts a fix on an Android phone whose clock is ahead', async () => {
    const { result, emitPosition } = startFix('android');

    emitPosition(buildPosition({ latitude: 10, ageMs: 3_600_000 }));

    expect(await result).toMatchObject({ lat: 10 });
  });

  test('stops with no fix at the timeout', async () => {
    const { result, geolocation } = startFix('android');

    jest.advanceTimersByTime(TIMEOUT_MS - 1);
    expect(geolocation.clearWatch).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);

    expect(await result).toBeNull();
    expect(geolocation.clearWatch).toHaveBeenCalledWith(7);
  });

  test('stops with no fix when the app goes to the background', async () => {
    const { result, geolocation, emitAppState } = startFix('ios');

    emitAppState('background');

    expect(await result).toBeNull();
    expect(geolocation.clearWatch).toHaveBeenCalledWith(7);
  });
});
