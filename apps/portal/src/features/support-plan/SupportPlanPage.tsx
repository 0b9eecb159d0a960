import type { ReactElement } from 'react';
import { PageHeader } from '../../components/PageHeader';
import { CalmPlanSection } from '../calm-plan/CalmPlanSection';
import { CustomTagsSection } from '../logs/CustomTagsSection';
import { HelpCardSection } from './HelpCardSection';

export function SupportPlanPage(): ReactElement {
  return (
    <>
      <PageHeader title="Support plan" subtitle="What helps when things are difficult" />
      <HelpCardSection />
      <CalmPlanSection />
      <CustomTagsSection />
    </>
  );
}
