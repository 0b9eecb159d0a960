import { formatList } from '@daily-routine/client/format/text';
import { useParentNames } from '@daily-routine/client/household/hooks';
import type { ReactElement } from 'react';
import { IconLabel } from '../../components/IconLabel';

/** Says who can see the entries. */
export function AudienceLabel(): ReactElement {
  const audience = formatList(useParentNames(), 'and') || 'Your parents';
  return <IconLabel isCentered icon="eye" label={`${audience} can see this`} />;
}
