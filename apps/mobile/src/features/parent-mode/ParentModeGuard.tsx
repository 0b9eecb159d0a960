import type { PropsWithChildren, ReactNode } from 'react';

export function ParentModeGuard({ children }: PropsWithChildren): ReactNode {
  return children;
}
