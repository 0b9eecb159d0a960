import type { PictureId } from '@daily-routine/design/pictures';
import type { HouseholdState } from '@daily-routine/domain/household/state';
import { findHome } from '@daily-routine/domain/places/selectors';
import { listTasks } from '@daily-routine/domain/tasks/schedule';
import { settingsMessages } from '../settings/messages';
import { setupMessages } from './messages';

export type SetupStepId = 'pin' | 'tasks' | 'reward' | 'contact' | 'home' | 'phone' | 'practice';

export interface SetupStep {
  id: SetupStepId;
  picture: PictureId;
  title: string;
  description: string;
  isDone: boolean;
}

export function listSetupSteps(
  state: HouseholdState,
  childName: string,
  isChildSignedIn: boolean,
): SetupStep[] {
  return [
    {
      id: 'pin',
      picture: 'locked',
      title: 'Choose a PIN',
      description: 'You type it to approve a task.',
      isDone: state.household.pin !== null,
    },
    {
      id: 'tasks',
      picture: 'toothbrush',
      title: 'Pick some tasks',
      description: 'They come with pictures and steps.',
      isDone: listTasks(state).length > 0,
    },
    {
      id: 'reward',
      picture: 'wrapped-gift',
      title: 'Add a reward',
      description: 'Something to swap stars for.',
      isDone: state.rewards.length > 0,
    },
    {
      id: 'contact',
      picture: 'telephone-receiver',
      title: 'Add someone to call',
      description: 'Start with your own number.',
      isDone: state.contacts.length > 0,
    },
    {
      id: 'home',
      picture: 'house-with-garden',
      title: 'Put home on the map',
      description: '“Get me home” leads there.',
      isDone: findHome(state) !== undefined,
    },
    {
      id: 'phone',
      picture: 'mobile-phone',
      title: settingsMessages.childCode.getTitle(childName),
      description: 'You get a code to type on it.',
      isDone: isChildSignedIn,
    },
    {
      id: 'practice',
      picture: 'ring-buoy',
      title: setupMessages.practiceTitle,
      description: 'See together what an alert does.',
      isDone: state.alerts.some((alert) => alert.isPractice),
    },
  ];
}
