import { formatPhoneNumber } from '@daily-routine/domain/contacts/phone-numbers';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { Button } from '../../../components/Button';
import { usePlatform } from '../../../platform/platform-context';
import { DialFailureSheet } from './DialFailureSheet';

interface CallButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  phone: string;
  countryCode: string;
}

/** Opens the dialler, or shows the number if this device has none. */
export function CallButton({ phone, countryCode, ...buttonProps }: CallButtonProps): ReactElement {
  const { linking } = usePlatform();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      <Button
        icon="phone"
        iconWeight="fill"
        onPress={async () => setHasFailed(!(await linking.openDialler(phone)))}
        {...buttonProps}
      />
      <DialFailureSheet
        isOpen={hasFailed}
        phoneText={formatPhoneNumber(phone, countryCode)}
        onClose={() => setHasFailed(false)}
      />
    </>
  );
}
