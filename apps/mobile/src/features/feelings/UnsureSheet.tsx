import { emotionLabels } from '@daily-routine/client/feelings/messages';
import type { PictureId } from '@daily-routine/design/pictures';
import { spacing } from '@daily-routine/design/tokens';
import {
  suggestEmotions,
  type ComfortLevel,
  type EnergyLevel,
} from '@daily-routine/domain/feelings/emotions';
import type { Emotion } from '@daily-routine/domain/feelings/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmotionFace } from '../../components/EmotionFace';
import { Column, EqualColumns, Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { Sheet } from '../../components/Sheet';
import { StepIndicator } from '../../components/StepIndicator';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import { useAppTheme } from '../../theme/theme';
import { emotionDescriptions } from './messages';

interface Question<Value> {
  title: string;
  answers: { value: Value; label: string; picture: PictureId }[];
}

const energyQuestion: Question<EnergyLevel> = {
  title: 'How much energy do you have?',
  answers: [
    { value: 'high', label: 'A lot of energy', picture: 'person-running' },
    { value: 'low', label: 'Little energy', picture: 'person-in-bed' },
  ],
};

const comfortQuestion: Question<ComfortLevel> = {
  title: 'Do you feel comfortable?',
  answers: [
    { value: 'comfortable', label: 'Comfortable', picture: 'thumbs-up' },
    { value: 'uncomfortable', label: 'Not comfortable', picture: 'thumbs-down' },
  ],
};

function StepTitle({ title, choices }: { title: string; choices: string[] }): ReactElement {
  useAnnouncement(title);
  return (
    <Row justify="space-between" style={styles.title}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <ReadAloudButton text={`${title} ${choices.join(', or ')}`} />
    </Row>
  );
}

interface QuestionStepProps<Value> {
  question: Question<Value>;
  onAnswer: (value: Value) => void;
}

function QuestionStep<Value>({ question, onAnswer }: QuestionStepProps<Value>): ReactElement {
  const { isLargeText } = useAppTheme();
  return (
    <>
      <StepTitle title={question.title} choices={question.answers.map(({ label }) => label)} />
      <EqualColumns>
        {question.answers.map(({ value, label, picture }) => (
          <Card
            key={label}
            padding="md"
            style={isLargeText ? styles.answerRow : styles.answerTile}
            onPress={() => onAnswer(value)}
          >
            <PictureTile picture={picture} size={isLargeText ? 56 : 104} />
            <Text weight={500} align={isLargeText ? 'left' : 'center'}>
              {label}
            </Text>
          </Card>
        ))}
      </EqualColumns>
    </>
  );
}

interface SuggestionStepProps {
  emotions: Emotion[];
  onSelect: (emotion: Emotion) => void;
}

function SuggestionStep({ emotions, onSelect }: SuggestionStepProps): ReactElement {
  return (
    <>
      <StepTitle
        title="Is it one of these?"
        choices={emotions.map((emotion) => emotionLabels[emotion])}
      />
      <ListGroup>
        {emotions.map((emotion) => (
          <ListRow
            key={emotion}
            leading={<EmotionFace emotion={emotion} size={48} />}
            title={emotionLabels[emotion]}
            subtitle={emotionDescriptions[emotion]}
            onPress={() => onSelect(emotion)}
          />
        ))}
      </ListGroup>
    </>
  );
}

interface UnsureSheetProps {
  onSelect: (emotion: Emotion) => void;
  onClose: () => void;
}

/** Asks two questions, then suggests emotions. It is open while it is mounted. */
export function UnsureSheet({ onSelect, onClose }: UnsureSheetProps): ReactElement {
  const { isLargeText } = useAppTheme();
  const [energy, setEnergy] = useState<EnergyLevel | null>(null);
  const [comfort, setComfort] = useState<ComfortLevel | null>(null);

  function goBack(): void {
    if (comfort !== null) {
      setComfort(null);
    } else if (energy !== null) {
      setEnergy(null);
    } else {
      onClose();
    }
  }

  // With large text these scroll with the content, because as a footer they would hide an answer.
  const buttons = (
    <EqualColumns>
      <Button variant="surface" icon="arrow-left" label="Back" onPress={goBack} />
      <Button variant="tonal" label="Still not sure" onPress={() => onSelect('unsure')} />
    </EqualColumns>
  );
  return (
    <Sheet isOpen title="Find the feeling" footer={!isLargeText && buttons} onClose={onClose}>
      <StepIndicator stepIndex={[energy, comfort].filter(Boolean).length} stepCount={3} />
      <Column gap="md" style={styles.step}>
        {!energy && <QuestionStep question={energyQuestion} onAnswer={setEnergy} />}
        {energy && !comfort && <QuestionStep question={comfortQuestion} onAnswer={setComfort} />}
        {energy && comfort && (
          <SuggestionStep emotions={suggestEmotions(energy, comfort)} onSelect={onSelect} />
        )}
      </Column>
      {isLargeText && buttons}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Fits the tallest step, so that the sheet keeps its size from step to step.
  step: { minHeight: 284 },
  title: { paddingLeft: spacing.xs },
  answerTile: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: 204 },
  answerRow: { flexDirection: 'row', alignItems: 'center' },
});
