import { Modal } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { DialogBannerContext } from './dialog-banner-context';
import classes from './Dialog.module.css';
import { Icon } from './Icon';

const widthsBySize = { sm: '28rem', md: '35rem', lg: '46rem', xl: '62rem' };

export interface DialogProps {
  title: string;
  size?: keyof typeof widthsBySize;
  onClose: () => void;
  children: ReactNode;
}

/** A nested dialog reports itself to its parent, so that Escape closes only the top one. */
const NestedDialogContext = createContext<((isOpen: boolean) => void) | null>(null);

/** Returns the topmost dialog, or else the page's content, for when a dialog has removed its trigger. */
function findFocusFallback(): Element | undefined {
  return [...document.querySelectorAll('main, [role="dialog"]')].at(-1);
}

/** Mantine restores focus when `opened` becomes false, but not on unmount. */
function useRestoreFocus(): void {
  const [trigger] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      const target = trigger?.isConnected ? trigger : findFocusFallback();
      // If two dialogs close together, the outer one has already restored the focus.
      if (target instanceof HTMLElement && document.activeElement === document.body) {
        target.focus({ preventScroll: true });
      }
    },
    [trigger],
  );
}

/** A modal that is open while mounted, so its content starts with fresh state each time. */
export function Dialog({ title, size = 'md', onClose, children }: DialogProps): ReactElement {
  const [hasNestedDialog, setHasNestedDialog] = useState(false);
  const reportToParent = use(NestedDialogContext);
  const banner = use(DialogBannerContext);
  useRestoreFocus();
  // An earlier toast would cover the dialog's buttons.
  useEffect(() => notifications.clean(), []);

  useEffect(() => {
    reportToParent?.(true);
    return () => reportToParent?.(false);
  }, [reportToParent]);

  return (
    <Modal.Root
      opened
      centered
      size={widthsBySize[size]}
      closeOnEscape={!hasNestedDialog}
      onClose={onClose}
      classNames={{
        inner: classes.inner,
        content: classes.content,
        header: classes.header,
        title: classes.title,
        body: classes.body,
      }}
    >
      <Modal.Overlay backgroundOpacity={0.45} />
      <Modal.Content>
        <Modal.Header role="presentation">
          <div className={classes.banner}>{banner}</div>
          <Modal.Title>{title}</Modal.Title>
          <Modal.CloseButton aria-label="Close" size={44} radius="xl" icon={<Icon name="x" />} />
        </Modal.Header>
        <Modal.Body data-size={size}>
          <NestedDialogContext value={setHasNestedDialog}>{children}</NestedDialogContext>
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
