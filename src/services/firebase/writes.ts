import {
  addDoc,
  collection,
  serverTimestamp,
  type Firestore,
} from 'firebase/firestore/lite';
import type { NewMovement } from '../../../domain/records';

export async function createMovement(
  database: Firestore,
  movement: NewMovement
): Promise<string> {
  const reference = await addDoc(collection(database, 'movements'), {
    ...movement,
    createdAt: serverTimestamp(),
  });
  return reference.id;
}
