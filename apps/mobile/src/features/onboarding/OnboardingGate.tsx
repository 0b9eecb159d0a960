import type { PropsWithChildren, ReactNode } from 'react';

export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
