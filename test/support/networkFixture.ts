import { beforeAll, beforeEach } from '@jest/globals';
import { clearDatabase, createTestNetwork, listDocuments } from './network';

/** Creates one network for a Jest file, and restores its database before each test. */
export function setUpNetwork(createNetwork = createTestNetwork) {
  const network = {};
  let initialDocuments;

  beforeAll(async () => {
    Object.assign(network, await createNetwork());
    initialDocuments = await listDocuments(network.context.database.firestore);
  });

  beforeEach(async () => {
    const { firestore } = network.context.database;
    await clearDatabase(network.context);
    const batch = firestore.batch();
    initialDocuments.forEach((document) =>
      batch.create(document.ref, document.data())
    );
    await batch.commit();
  });

  return network;
}
