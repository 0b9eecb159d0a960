import { describeTagCount, explainMissingTags } from '@daily-routine/client/insights/messages';
import type { Insights } from '@daily-routine/domain/insights/schemas';
import type { ReactElement } from 'react';
import { EmotionFace } from '../../../components/EmotionFace';
import { CountList, CountRow } from './CountList';
import { InsufficientData } from './InsufficientData';

export function DifficultTagList({ insights }: { insights: Insights }): ReactElement {
  if (insights.difficultTags.length === 0) {
    return <InsufficientData message={explainMissingTags(insights)} />;
  }
  return (
    <CountList>
      {insights.difficultTags.map((tagCount) => (
        <CountRow
          key={`${tagCount.emotion} ${tagCount.tag}`}
          leading={<EmotionFace emotion={tagCount.emotion} size={38} />}
          title={describeTagCount(tagCount)}
          ratio={tagCount.taggedCount / tagCount.entryCount}
          barColor={`var(--emotion-${tagCount.emotion})`}
        />
      ))}
    </CountList>
  );
}
