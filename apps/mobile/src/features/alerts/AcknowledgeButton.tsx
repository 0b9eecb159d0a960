import {
  useAcknowledgement,
  useResponseDisabledReason,
} from '@daily-routine/client/alerts/use-acknowledgement';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/Button';
import { usePlatform } from '../../platform/platform-context';

interface AcknowledgeButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'size' | 'variant'
> {
  alertIds: string[];
}

export function AcknowledgeButton({
  alertIds,
  ...buttonProps
}: AcknowledgeButtonProps): ReactElement {
  const { toast } = usePlatform();
  const isDisabled = useResponseDisabledReason() !== null;
  const { acknowledgeAlerts, isPending } = useAcknowledgement(() =>
    toast.show('Not marked as seen. Try again.', 'error'),
  );
  return (
    <Button
      variant="tonal"
      icon="checks"
      isDisabled={isDisabled}
      isLoading={isPending}
      onPress={() => acknowledgeAlerts(alertIds)}
      {...buttonProps}
    />
  );
}
