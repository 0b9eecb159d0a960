import { useChildName } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';
import { CalmPlanSection } from '../calm-plan/CalmPlanSection';
import { CustomTagsSection } from '../logs/CustomTagsSection';
import { HelpCardSection } from './HelpCardSection';

export function SupportPlanPage(): ReactElement {
  const childName = useChildName();

  return (
    <>
      <PageHeader
        title="Support plan"
        subtitle={`What helps ${childName} when things are difficult`}
      />
      <HelpCardSection />
      <CalmPlanSection />
      <CustomTagsSection />
    </>
  );
}
