import {useState} from 'react';
import uuid from 'react-native-uuid';

/** A key that is stable while the component is mounted, so a retry creates no duplicate. */
export function useIdempotencyKey(): string {
  const [key] = useState(() => uuid.v4());
  return key;
}
