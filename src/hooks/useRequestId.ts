import { useState } from 'react';
import uuid from 'react-native-uuid';

export function createRequestId(): string {
  return uuid.v4();
}

/** Returns the key that makes every submission of one form a single request. */
export function useRequestId(): string {
  const [requestId] = useState(createRequestId);
  return requestId;
}
