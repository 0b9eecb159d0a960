import { getEmergencyNumber } from '@daily-routine/domain/help/emergency-number';
import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { usePlatform } from '../../../platform/platform-context';
import { SpokenMessage } from '../SpokenMessage';
import { DialFailureSheet } from './DialFailureSheet';

export function EmergencyCallButton({ countryCode }: { countryCode: string }): ReactElement {
  const { linking } = usePlatform();
  const [openSheet, setOpenSheet] = useState<'confirmation' | 'failure' | null>(null);
  const emergencyNumber = getEmergencyNumber(countryCode);

  async function callEmergencyNumber(): Promise<void> {
    setOpenSheet(null);
    if (!(await linking.openDialler(emergencyNumber))) {
      setOpenSheet('failure');
    }
  }

  return (
    <>
      <Button
        variant="urgent"
        icon="first-aid"
        iconWeight="fill"
        label={`Emergency: call ${emergencyNumber}`}
        onPress={() => setOpenSheet('confirmation')}
      />
      <ConfirmSheet
        isOpen={openSheet === 'confirmation'}
        isDestructive
        title={`Call ${emergencyNumber}?`}
        confirmIcon="phone"
        confirmLabel={`Call ${emergencyNumber}`}
        cancelLabel="Do not call"
        onConfirm={callEmergencyNumber}
        onCancel={() => setOpenSheet(null)}
      >
        <SpokenMessage
          picture="hospital"
          text={`Call ${emergencyNumber} if you or someone else is hurt or in danger.`}
        />
      </ConfirmSheet>
      <DialFailureSheet
        isOpen={openSheet === 'failure'}
        phoneText={emergencyNumber}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
