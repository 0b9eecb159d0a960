import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/PageHeader';
import { SectionCard } from '../components/SectionCard';

export function NotFoundPage(): ReactElement {
  return (
    <>
      <PageHeader title="Page not found" />
      <SectionCard>
        <EmptyState
          picture="compass"
          title="There is no page at this address"
          description="The link may be old, or it may have a typing mistake."
          action={
            <Button component={Link} to="/">
              Go to the home page
            </Button>
          }
        />
      </SectionCard>
    </>
  );
}
