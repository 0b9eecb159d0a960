import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';

/** Renders nothing if `labels` is empty. */
export function DayOffBanner({ labels }: { labels: string[] }): ReactElement | null {
  if (labels.length === 0) {
    return null;
  }
  return <Banner tone="info" icon="calendar-x" title={`Day off: ${labels.join(', ')}`} />;
}
