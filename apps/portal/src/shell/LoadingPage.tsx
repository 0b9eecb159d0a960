import { Loader } from '@mantine/core';
import type { ReactElement } from 'react';
import { CenteredLayout } from './CenteredLayout';

export function LoadingPage(): ReactElement {
  return (
    <CenteredLayout>
      <Loader size="sm" role="status" aria-label="Loading" />
    </CenteredLayout>
  );
}
