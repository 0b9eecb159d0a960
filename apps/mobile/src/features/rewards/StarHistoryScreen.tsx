import { starHistoryMessages } from '@daily-routine/client/stars/messages';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';
import { HistoryList } from '../stars/HistoryList';

export function StarHistoryScreen(): ReactElement {
  return (
    <StackScreen title={starHistoryMessages.title} layout="fixed">
      <HistoryList />
    </StackScreen>
  );
}
