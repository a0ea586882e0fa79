import { writeStoredSession } from '../../src/services/storedSession';
import type { CoreServices } from '../../src/types/services';
import type { PresetSession } from '../stack/types';

/** Starts the page signed in if its address has a `PresetSession` in `?session=`. */
export async function applyPresetSession({
  backend,
  secureStorage,
}: CoreServices): Promise<void> {
  const url = new URL(location.href);
  const json = url.searchParams.get('session');
  if (json === null) {
    return;
  }
  const { customToken, localSession }: PresetSession = JSON.parse(json);
  await backend.signIn(customToken);
  await writeStoredSession(secureStorage, localSession);
  // A reload must find only what the app stored.
  url.searchParams.delete('session');
  history.replaceState(null, '', url);
}
