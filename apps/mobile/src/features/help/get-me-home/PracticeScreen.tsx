import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PictureTile } from '../../../components/PictureTile';
import { ReadAloudButton } from '../../../components/ReadAloudButton';
import { StackScreen } from '../../../components/StackScreen';
import type { ScreenProps } from '../../../navigation/types';
import { useHelpActions } from '../use-help-actions';
import { useParentsText } from '../use-parents-text';

const INTRODUCTION = 'Try it now, so you know what happens when you need it.';

export function PracticeScreen({ navigation }: ScreenProps<'Practice'>): ReactElement {
  const { requestHelp } = useHelpActions();
  const steps = [
    {
      picture: 'bell',
      title: `The app tells ${useParentsText()} where you are`,
      subtitle: 'It says that this is a practice.',
    },
    { picture: 'world-map', title: 'You see the way home', subtitle: 'Replies show at the top.' },
    {
      picture: 'thumbs-up',
      title: "You tap “I'm safe now”",
      subtitle: 'Then the practice is finished.',
    },
  ];
  const spokenText = [INTRODUCTION, ...steps.map((step) => `${step.title}. ${step.subtitle}`)].join(
    ' ',
  );

  function startPractice(): void {
    void requestHelp({ isPractice: true });
    navigation.replace('GetMeHome');
  }

  return (
    <StackScreen
      title="Practise"
      action={<ReadAloudButton text={spokenText} />}
      footer={
        <Button icon="play" iconWeight="fill" label="Start the practice" onPress={startPractice} />
      }
    >
      <EmptyState picture="house-with-garden" title="Practise Get me home" message={INTRODUCTION} />
      <ListGroup>
        {steps.map(({ picture, ...texts }) => (
          <ListRow key={picture} leading={<PictureTile picture={picture} />} {...texts} />
        ))}
      </ListGroup>
    </StackScreen>
  );
}
