import type { Endpoint, EndpointRequest } from '@daily-routine/domain/api/endpoint';
import { Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showSuccessToast } from '../../components/toasts';
import { useAdminAction } from './admin-requests';

interface ConfirmActionDialogProps<E extends Endpoint> {
  endpoint: E;
  request: EndpointRequest<E>;
  title: string;
  description: string;
  warning?: ReactNode;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  onClose: () => void;
}

/** Calls `endpoint` once the administrator confirms. */
export function ConfirmActionDialog<E extends Endpoint>({
  endpoint,
  request,
  description,
  warning,
  successMessage,
  ...dialogProps
}: ConfirmActionDialogProps<E>): ReactElement {
  const { submitRequest, ...actionStatus } = useAdminAction(endpoint, () => {
    showSuccessToast(successMessage);
    dialogProps.onClose();
  });

  return (
    <ConfirmDialog {...dialogProps} {...actionStatus} onConfirm={() => submitRequest(request)}>
      <Stack gap="lg">
        {description}
        {warning}
      </Stack>
    </ConfirmDialog>
  );
}
