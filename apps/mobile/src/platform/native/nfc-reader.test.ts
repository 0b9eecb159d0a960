import NfcManager, { NfcError } from 'react-native-nfc-manager';
import { createNativeNfcReader } from './nfc-reader';

jest.mock('react-native-nfc-manager', () => {
  const errorNames = [
    'RadioDisabled',
    'SecurityViolation',
    'SystemBusy',
    'TagConnectionLost',
    'Timeout',
    'UnsupportedFeature',
    'UserCancel',
  ];
  return {
    __esModule: true,
    default: {
      cancelTechnologyRequest: jest.fn(),
      getTag: jest.fn(),
      isEnabled: jest.fn(),
      isSupported: jest.fn(),
      requestTechnology: jest.fn(),
      start: jest.fn(),
    },
    NfcAdapter: {
      FLAG_READER_NFC_A: 0x1,
      FLAG_READER_SKIP_NDEF_CHECK: 0x80,
      FLAG_READER_NO_PLATFORM_SOUNDS: 0x100,
    },
    NfcError: Object.fromEntries(errorNames.map((name) => [name, class extends Error {}])),
    NfcTech: { NfcA: 'NfcA' },
  };
});

const nfcManager = jest.mocked(NfcManager);
const options = { timeoutMs: 30_000, promptMessage: 'Hold the card near the phone.' };
const pendingPromise = new Promise<never>(() => undefined);

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  nfcManager.isSupported.mockResolvedValue(true);
  nfcManager.isEnabled.mockResolvedValue(true);
  nfcManager.getTag.mockResolvedValue({ id: '04A1B2C3D4E5F6' });
});

test('a phone without the hardware is unsupported although it reports NFC as enabled', async () => {
  nfcManager.isSupported.mockResolvedValue(false);

  expect(await createNativeNfcReader().getStatus()).toBe('unsupported');
});

test('a read is unavailable while NFC is switched off', async () => {
  nfcManager.isEnabled.mockResolvedValue(false);

  expect(await createNativeNfcReader().readTag(options)).toEqual({ status: 'unavailable' });
});

test('a read requests NfcA with the prompt, in silent reader mode', async () => {
  await createNativeNfcReader().readTag(options);

  expect(nfcManager.requestTechnology).toHaveBeenCalledWith('NfcA', {
    alertMessage: options.promptMessage,
    isReaderModeEnabled: true,
    readerModeFlags: 0x181,
  });
});

test('the tag ID is normalized', async () => {
  nfcManager.getTag.mockResolvedValue({ id: '04:a1:b2:c3' });

  expect(await createNativeNfcReader().readTag(options)).toEqual({
    status: 'success',
    tagId: '04A1B2C3',
  });
});

test('a tag with no ID is unreadable', async () => {
  nfcManager.getTag.mockResolvedValue({});

  expect(await createNativeNfcReader().readTag(options)).toEqual({ status: 'unreadable' });
});

test.each([
  ['UserCancel', 'cancelled'],
  ['Timeout', 'timeout'],
  ['SystemBusy', 'unavailable'],
  ['TagConnectionLost', 'unreadable'],
])('NfcError.%s becomes %s', async (errorName, status) => {
  nfcManager.requestTechnology.mockRejectedValue(new NfcError[errorName]());

  expect(await createNativeNfcReader().readTag(options)).toEqual({ status });
});

test('a read with no tag times out', async () => {
  nfcManager.requestTechnology.mockReturnValue(pendingPromise);

  const result = createNativeNfcReader().readTag(options);
  await jest.advanceTimersByTimeAsync(options.timeoutMs);

  expect(await result).toEqual({ status: 'timeout' });
});

test('cancelling a read releases the reader', async () => {
  nfcManager.requestTechnology.mockReturnValue(pendingPromise);
  const reader = createNativeNfcReader();
  void reader.readTag(options);
  await jest.advanceTimersByTimeAsync(0);

  reader.cancelRead();
  await jest.advanceTimersByTimeAsync(0);

  expect(nfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

test('a read that is cancelled at once opens no scanning sheet', async () => {
  const reader = createNativeNfcReader();

  void reader.readTag(options);
  reader.cancelRead();
  await jest.advanceTimersByTimeAsync(0);

  expect(nfcManager.requestTechnology).not.toHaveBeenCalled();
});

test('a second read waits until the first has been released', async () => {
  nfcManager.cancelTechnologyRequest.mockReturnValue(pendingPromise);
  const reader = createNativeNfcReader();
  await reader.readTag(options);

  void reader.readTag(options);
  await jest.advanceTimersByTimeAsync(0);

  expect(nfcManager.requestTechnology).toHaveBeenCalledTimes(1);
});

test('reader mode outlasts a successful read, so that the card can be taken away', async () => {
  await createNativeNfcReader().readTag(options);
  await jest.runAllTimersAsync();

  expect(nfcManager.cancelTechnologyRequest).toHaveBeenCalledWith({ delayMsAndroid: 3000 });
});
