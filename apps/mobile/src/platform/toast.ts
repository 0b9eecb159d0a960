export type ToastKind = 'success' | 'error' | 'info';

export interface Toast {
  /** `title` must be one short line. `kind` defaults to `success`, and Android ignores it. */
  show(title: string, kind?: ToastKind): void;
}
