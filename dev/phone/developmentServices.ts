/// <reference path="../../src/services/phone/firebaseAuth.d.ts" />
import {
  createPhoneServices,
  keychainPersistence,
} from '../../src/services/phone';
import type { AppServices } from '../../src/types/services';
import { createEmulatorBackend } from '../emulatorBackend';
import { SHARED_DEVICE_ID } from '../sample/logins';
import { getStandInSecret, type StackAddresses } from '../stack/types';
import { createTestPush } from '../testPush';

const STACK_URL = 'http://127.0.0.1:4700/dev/stack.json';

async function fetchStackAddresses(): Promise<StackAddresses> {
  const response = await fetch(STACK_URL).catch(() => {
    throw new Error(
      `${STACK_URL} is unreachable. Start "npm run dev", and on Android forward its ports: see docs/phone-builds.md.`
    );
  });
  return response.json();
}

export async function loadDevelopmentServices(): Promise<AppServices> {
  const services = createPhoneServices(
    createEmulatorBackend(await fetchStackAddresses(), keychainPersistence)
  );
  return {
    ...services,
    push: createTestPush(),
    device: {
      ...services.device,
      getIdentity: async () => ({
        ...(await services.device.getIdentity()),
        deviceId: SHARED_DEVICE_ID,
        deviceSecret: getStandInSecret(SHARED_DEVICE_ID),
      }),
    },
  };
}
