import { alertMessages } from '@daily-routine/client/alerts/messages';
import { useAcknowledgement } from '@daily-routine/client/alerts/use-acknowledgement';
import { Button, type ButtonProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { showErrorToast } from '../../components/toasts';

interface AcknowledgeButtonProps extends ButtonProps {
  alertIds: string[];
}

export function AcknowledgeButton({
  alertIds,
  children = alertMessages.acknowledge,
  ...buttonProps
}: AcknowledgeButtonProps): ReactElement {
  const { acknowledgeAlerts, isPending } = useAcknowledgement(showErrorToast);
  return (
    <Button
      variant="light"
      loading={isPending}
      onClick={() => acknowledgeAlerts(alertIds)}
      {...buttonProps}
    >
      {children}
    </Button>
  );
}
