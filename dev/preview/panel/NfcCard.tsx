import type { NfcStatus } from '@daily-routine/mobile/src/platform/nfc-reader';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { demoTagIds } from '../../seed/demo-accounts';
import { changeSystemSetting, type FakesProps } from '../phone-actions';
import { Card, Select } from './controls';

const statusLabels: Record<NfcStatus, string> = {
  available: 'NFC on',
  switched_off: 'NFC off',
  unsupported: 'No NFC',
};

const tags = [
  { label: "Parent's card", getTagId: () => demoTagIds.parentCard },
  { label: 'Another card', getTagId: () => demoTagIds.otherCard },
  // Passports and phones give a new four-byte ID that starts with 08 on every read.
  { label: 'Random ID', getTagId: () => `08${crypto.randomUUID().slice(0, 6).toUpperCase()}` },
];

export function NfcCard({ fakes }: FakesProps): ReactElement {
  const { nfcReader } = fakes;
  const { status, isReading } = useStore(nfcReader.store);

  return (
    <Card
      icon="contactless-payment"
      title="Card reader"
      accessory={
        <Select
          label="NFC availability"
          options={statusLabels}
          value={status}
          onChange={(value) => changeSystemSetting(fakes, () => nfcReader.setStatus(value))}
        />
      }
    >
      <div className="panel-row">
        {tags.map(({ label, getTagId }) => (
          <button
            key={label}
            className="panel-button"
            disabled={!isReading}
            onClick={() => nfcReader.presentTag(getTagId())}
          >
            {label}
          </button>
        ))}
      </div>
      <p role="status">
        {isReading
          ? 'The app is waiting. Tap a card.'
          : 'Cards can be tapped when the app asks for one.'}
      </p>
    </Card>
  );
}
