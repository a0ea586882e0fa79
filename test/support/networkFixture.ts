import { afterEach, beforeAll } from '@jest/globals';
import { clearDatabase, createTestNetwork } from './network';

async function listDocuments(firestore) {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map((collection) => collection.get())
  );
  return snapshots.flatMap(({ docs }) => docs);
}

/** Creates one network for a Jest file, and restores its database after each test. */
export function setUpNetwork(createNetwork = createTestNetwork) {
  const network = {};
  let initialDocuments;

  beforeAll(async () => {
    Object.assign(network, await createNetwork());
    initialDocuments = await listDocuments(network.context.database.firestore);
  });

  afterEach(async () => {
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
