import type { ReactElement } from 'react';
import { ErrorState } from '../components/ErrorState';
import { SectionCard } from '../components/SectionCard';
import { CenteredLayout } from './CenteredLayout';

/** A reload also recovers from a lazy chunk that a newer deployment removed. */
function ReloadPrompt(): ReactElement {
  return (
    <ErrorState
      title="This page couldn't be shown"
      description="Everything you saved is safe. Check your internet connection, then try again."
      onRetry={() => window.location.reload()}
    />
  );
}

/** Replaces only the page, so the navigation and the urgent alert banner keep working. */
export function PageErrorBoundary(): ReactElement {
  return (
    <SectionCard>
      <ReloadPrompt />
    </SectionCard>
  );
}

export function RootErrorBoundary(): ReactElement {
  return (
    <CenteredLayout>
      <ReloadPrompt />
    </CenteredLayout>
  );
}
