import { randomUUID, webcrypto } from 'node:crypto';
import { createTemporaryPassword } from '../../domain/administration/temporaryPassword';

interface PasswordRequest {
  requestId: string;
  password: string;
}

export function createPasswordRequest(): PasswordRequest {
  if (!process.env.PASSWORD_SECRET) {
    throw new Error(
      'PASSWORD_SECRET is not set. Export the deployed secret: see docs/going-live.md.'
    );
  }
  return {
    requestId: randomUUID(),
    password: createTemporaryPassword(webcrypto),
  };
}

export function printPassword({ password }: PasswordRequest): void {
  console.log(`Temporary password: ${password}`);
  console.log('It is shown once, and is replaced at the next sign-in.');
}
