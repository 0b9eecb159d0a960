import { spacing } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, EqualColumns, Row } from '../../components/Layout';
import { PictureTile } from '../../components/PictureTile';
import { ReadAloudButton } from '../../components/ReadAloudButton';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAppTheme } from '../../theme/theme';
import { CompleteButton } from '../validate/CompleteButton';
import type { CurrentTask } from './current-task';
import { CurrentTaskSummary } from './CurrentTaskSummary';
import { useTaskDetails } from './use-task-details';

export function CurrentTaskCard({ instance, timing }: CurrentTask): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useAppTheme();
  const { steps, parentAnswer, spokenText } = useTaskDetails(instance);
  const { taskId, date } = instance;

  const stepsButton = steps.length > 0 && (
    <Button
      variant="surface"
      icon="list-numbers"
      label="Show steps"
      onPress={() => navigation.navigate('Steps', { taskId, date })}
    />
  );

  return (
    <Card variant="hero" background="primaryContainer" gap="lg">
      <CurrentTaskSummary instance={instance} timing={timing} />
      <View style={styles.readAloud}>
        <ReadAloudButton text={spokenText} />
      </View>
      {isLargeText ? (
        stepsButton
      ) : (
        <EqualColumns gap="sm">
          {stepsButton}
          <CompleteButton instance={instance} navigationMethod="navigate" />
        </EqualColumns>
      )}
      {parentAnswer && <Banner icon="chat-circle-text" {...parentAnswer} />}
    </Card>
  );
}

/** Large text would push "I did it" out of view, so it moves from the card to the screen's footer. */
export function CurrentTaskFooter({ instance }: Pick<CurrentTask, 'instance'>): ReactElement {
  return (
    <Row>
      <PictureTile picture={instance.icon} size={56} />
      <Column flex={1}>
        <CompleteButton instance={instance} navigationMethod="navigate" />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  readAloud: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
