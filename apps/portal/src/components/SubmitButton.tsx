import { Button, type ButtonProps, type ElementProps } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { useRef, type ReactElement } from 'react';

interface SubmitButtonProps extends ButtonProps, ElementProps<'button', keyof ButtonProps> {
  isSaving: boolean;
}

/** A loading button is disabled, which drops the focus. This one takes it back after a failed save. */
export function SubmitButton({ isSaving, ...props }: SubmitButtonProps): ReactElement {
  const buttonRef = useRef<HTMLButtonElement>(null);

  useDidUpdate(() => {
    if (!isSaving && document.activeElement === document.body) {
      buttonRef.current?.focus();
    }
  }, [isSaving]);

  return <Button {...props} ref={buttonRef} loading={isSaving} />;
}
