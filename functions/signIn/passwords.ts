import type { Account } from '../../domain/records';
import type { ServerContext } from '../context';
import type { Credential } from '../services/credentialStore';

/**
 * Creates a credential for `password` and runs `storeCredential`, which writes
 * it to the account in a transaction. A password therefore changes atomically
 * with the rest of that transaction. Whichever credential the account does not
 * refer to afterwards is deleted.
 */
export async function runWithNewCredential<T>(
  { credentials, database }: ServerContext,
  accountId: Account['id'],
  password: string,
  storeCredential: (credential: Credential) => Promise<T>
): Promise<T> {
  const previous = await database.getRecord('accounts', accountId);
  const credential = await credentials.createCredential(password);
  try {
    return await storeCredential(credential);
  } finally {
    const current = await database.getRecord('accounts', accountId);
    const wasStored = current?.credentialUid === credential.credentialUid;
    const unusedCredential = wasStored ? previous : credential;
    if (unusedCredential !== undefined) {
      await credentials.deleteCredential(unusedCredential);
    }
  }
}
