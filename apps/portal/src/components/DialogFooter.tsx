import type { ReactElement, ReactNode } from 'react';
import { Banner } from './Banner';
import classes from './Dialog.module.css';

interface DialogFooterProps {
  errorMessage?: string | null;
  children: ReactNode;
}

/** The last child of a `Dialog`. Keeps the buttons and `errorMessage` in view while it scrolls. */
export function DialogFooter({ errorMessage, children }: DialogFooterProps): ReactElement {
  return (
    <div className={classes.footer}>
      {errorMessage && <Banner tone="urgent" title={errorMessage} />}
      <div className={classes.buttons}>{children}</div>
    </div>
  );
}
