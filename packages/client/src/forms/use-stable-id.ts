import { useState } from 'react';
import { useClient } from '../client-context';

/** Returns one UUID for the life of the component, so that a repeated save creates one row. */
export function useStableId(): string {
  const [id] = useState(useClient().dependencies.cryptography.createUuid);
  return id;
}
