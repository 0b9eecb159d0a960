import { useEffect, useState } from 'react';
import type { NfcStatus } from '../../platform/nfc-reader';
import { usePlatform } from '../../platform/platform-context';

/** Returns null until the status is known. Reads it again when the user returns from Settings. */
export function useNfcStatus(): NfcStatus | null {
  const { nfcReader, appState } = usePlatform();
  const [status, setStatus] = useState<NfcStatus | null>(null);

  useEffect(() => {
    const readStatus = (): void => void nfcReader.getStatus().then(setStatus);
    readStatus();
    return appState.subscribe(readStatus);
  }, [nfcReader, appState]);

  return status;
}
