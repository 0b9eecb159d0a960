import { taskMessages } from '@daily-routine/client/tasks/messages';
import { useTemplateSelection } from '@daily-routine/client/tasks/use-template-selection';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectionMark } from '../../components/SelectionMark';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform/platform-context';

export function TemplatesScreen({ navigation }: ScreenProps<'TaskTemplates'>): ReactElement {
  const { toast } = usePlatform();
  const selection = useTemplateSelection((message) => {
    toast.show(message);
    navigation.goBack();
  });
  const { singleTemplate, errorMessage } = selection;

  return (
    <StackScreen
      title="Templates"
      action={
        singleTemplate && (
          <IconButton
            icon="pencil-simple"
            label={taskMessages.editTemplate}
            onPress={() =>
              navigation.replace('TaskEditor', { kind: 'template', template: singleTemplate })
            }
          />
        )
      }
      footer={
        <>
          {errorMessage !== null && <Banner tone="urgent" title={errorMessage} />}
          <Button
            label={selection.submitLabel}
            isDisabled={selection.selectedCount === 0}
            isLoading={selection.isPending}
            onPress={selection.addSelected}
          />
        </>
      }
    >
      <Text color="textMuted" align="center">
        {taskMessages.templatesDescription}
      </Text>
      {selection.groups.map(({ label, items }) => (
        <Column key={label} gap="md">
          <SectionHeader title={label} />
          <ListGroup>
            {items.map(({ template, description, isSelected, toggleSelected }) => (
              <ListRow
                key={template.title}
                role="checkbox"
                aria-checked={isSelected}
                leading={<PictureTile picture={template.icon} />}
                title={template.title}
                subtitle={description}
                trailing={<SelectionMark isSelected={isSelected} />}
                onPress={toggleSelected}
              />
            ))}
          </ListGroup>
        </Column>
      ))}
    </StackScreen>
  );
}
