import { notifications } from '@mantine/notifications';
import { Icon } from './Icon';
import classes from './toasts.module.css';

const ERROR_DURATION_MS = 10_000;

const toastProps = {
  classNames: { root: classes.toast, icon: classes.icon, description: classes.message },
  closeButtonProps: { 'aria-label': 'Dismiss', size: 'lg', radius: 'xl' },
};

export function showSuccessToast(message: string): void {
  notifications.show({
    ...toastProps,
    message,
    role: 'status',
    icon: <Icon name="check-circle" weight="fill" size={26} color="var(--color-primary)" />,
  });
}

export function showErrorToast(message: string): void {
  notifications.show({
    ...toastProps,
    message,
    autoClose: ERROR_DURATION_MS,
    icon: <Icon name="warning-circle" weight="fill" size={26} color="var(--color-urgent)" />,
  });
}

/** Reports the result of an action that has no dialog of its own. */
export const toastFeedback = { onSuccess: showSuccessToast, onError: showErrorToast };

/** Returns a success handler that shows its message and calls `closeDialog`. */
export function createSuccessHandler(closeDialog: () => void): (message: string) => void {
  return (message) => {
    showSuccessToast(message);
    closeDialog();
  };
}
