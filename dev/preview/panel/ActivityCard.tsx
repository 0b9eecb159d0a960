import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { OpenedLinkSummary } from '../OpenedLinkSummary';
import type { FakesProps } from '../phone-actions';
import { Card } from './controls';

export function ActivityCard({ fakes }: FakesProps): ReactElement {
  const { openedLinks } = useStore(fakes.linking.store);
  const lastSpokenText = useStore(fakes.speech.store).spokenTexts.at(-1);

  return (
    <Card icon="phone" title="Calls, texts and speech">
      {openedLinks.length === 0 ? (
        <p>Calls and texts appear here. None is really sent.</p>
      ) : (
        <ul className="panel-list" data-scrollable>
          {openedLinks.toReversed().map((link, index) => (
            <li key={index}>
              <OpenedLinkSummary link={link} />
            </li>
          ))}
        </ul>
      )}
      {lastSpokenText !== undefined && <p>Last read aloud: “{lastSpokenText}”</p>}
    </Card>
  );
}
