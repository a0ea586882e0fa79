import { FIX_TIMEOUT_MS, type PositionFix } from '../../../../domain/position';
import { Refusal } from '../../../../domain/refusal';
import { useAppServices } from '../../../hooks';

/** Returns the only function that reads the phone's position. Call it from a tap. */
export function usePositionReader(): () => Promise<PositionFix> {
  const { backend, geolocator } = useAppServices();
  return async () => {
    await backend.callOperation('confirmWorkingHours', {});
    if (!(await geolocator.requestPermission())) {
      throw new Refusal(
        'locationDenied',
        'The location permission is not granted'
      );
    }
    const fix = await geolocator.getFix(FIX_TIMEOUT_MS);
    if (fix === null) {
      throw new Refusal('noFix', `No position fix in ${FIX_TIMEOUT_MS} ms`);
    }
    return fix;
  };
}
