import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';
import type { NfcReader, NfcStatus, TagReadResult } from '../nfc-reader';

/** Android's reader mode keeps other apps from opening for the tag, and plays no sound. */
const readerModeOptions = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
};

/**
 * Once reader mode ends, Android opens its own tag viewer for a card that is still on the phone.
 * That sends the app to the background, which locks parent mode between a registration's two scans.
 */
const CARD_REMOVAL_DELAY_MS = 3000;

async function getStatus(): Promise<NfcStatus> {
  // `isEnabled` is always true on iOS, even without the hardware.
  if (!(await NfcManager.isSupported().catch(() => false))) {
    return 'unsupported';
  }
  return (await NfcManager.isEnabled()) ? 'available' : 'switched_off';
}

function convertError(error: unknown): TagReadResult {
  if (error instanceof NfcError.UserCancel) {
    return { status: 'cancelled' };
  }
  if (error instanceof NfcError.Timeout) {
    return { status: 'timeout' };
  }
  const unavailableErrors = [
    NfcError.RadioDisabled,
    NfcError.SecurityViolation,
    NfcError.SystemBusy,
    NfcError.UnsupportedFeature,
  ];
  return {
    status: unavailableErrors.some((errorClass) => error instanceof errorClass)
      ? 'unavailable'
      : 'unreadable',
  };
}

async function requestTag(promptMessage: string): Promise<TagReadResult> {
  await NfcManager.requestTechnology(NfcTech.NfcA, {
    alertMessage: promptMessage,
    ...readerModeOptions,
  });
  const tag = await NfcManager.getTag({ readNdef: false });
  const tagId = tag?.id?.replace(/[^0-9a-f]/gi, '').toUpperCase();
  return tagId ? { status: 'success', tagId } : { status: 'unreadable' };
}

/** A read ends with the first result given to `finishRead`: a tag, a cancellation or the timeout. */
interface PendingRead {
  result: Promise<TagReadResult>;
  finishRead(result: TagReadResult): void;
  isFinished(): boolean;
}

/** The library has no timeout option, and reports our own cancellation as the user's. */
function createPendingRead(timeoutMs: number): PendingRead {
  let isFinished = false;
  let resolveResult: (result: TagReadResult) => void;
  const result = new Promise<TagReadResult>((resolve) => {
    resolveResult = resolve;
  });
  const timer = setTimeout(() => finishRead({ status: 'timeout' }), timeoutMs);

  function finishRead(finalResult: TagReadResult): void {
    isFinished = true;
    clearTimeout(timer);
    resolveResult(finalResult);
  }

  return { result, finishRead, isFinished: () => isFinished };
}

export function createNativeNfcReader(): NfcReader {
  let isStarted = false;
  let currentRead: PendingRead | undefined;
  /** Overlapping requests fail, and Android takes seconds to release the previous one. */
  let readerReleased = Promise.resolve();

  async function scanTag(read: PendingRead, promptMessage: string): Promise<TagReadResult> {
    if ((await getStatus()) !== 'available') {
      return { status: 'unavailable' };
    }
    if (!isStarted) {
      await NfcManager.start();
      isStarted = true;
    }
    return read.isFinished() ? read.result : requestTag(promptMessage);
  }

  function cancelRead(): void {
    currentRead?.finishRead({ status: 'cancelled' });
  }

  return {
    getStatus,
    cancelRead,
    readTag({ timeoutMs, promptMessage }) {
      cancelRead();
      const read = createPendingRead(timeoutMs);
      currentRead = read;
      readerReleased = readerReleased.then(async () => {
        void scanTag(read, promptMessage).catch(convertError).then(read.finishRead);
        const { status } = await read.result;
        await NfcManager.cancelTechnologyRequest({
          delayMsAndroid: status === 'success' ? CARD_REMOVAL_DELAY_MS : undefined,
        });
      });
      return read.result;
    },
  };
}
