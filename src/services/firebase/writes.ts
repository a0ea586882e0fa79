import {
  addDoc,
  collection,
  doc,
  serverTimestamp,
  updateDoc,
  type Firestore,
} from 'firebase/firestore/lite';
import type { NewMovement } from '../../../domain/records';
import type { TaskTick } from '../../types/backend';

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

export function setTaskDone(
  database: Firestore,
  { id, done, deviceId }: TaskTick
): Promise<void> {
  return updateDoc(doc(database, 'tasks', id), {
    done,
    doneAt: done ? serverTimestamp() : null,
    deviceId,
  });
}
