import { formatCount } from '@daily-routine/client/format/text';
import { useFormatters } from '@daily-routine/client/format/use-formatters';
import { useHouseholdState, useToday } from '@daily-routine/client/household/hooks';
import { describeRepeat, taskMessages } from '@daily-routine/client/tasks/messages';
import { listTaskGroups } from '@daily-routine/client/tasks/task-groups';
import { spacing } from '@daily-routine/design/tokens';
import type { Task } from '@daily-routine/domain/tasks/schemas';
import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ListGroupItem } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeader } from '../../components/SectionHeader';
import { StarBadge } from '../../components/StarBadge';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { TaskMenu } from './TaskMenu';

interface TaskListProps {
  header: ReactElement;
  footer: ReactNode;
}

/** `header` and `footer` scroll with the list. */
export function TaskList({ header, footer }: TaskListProps): ReactElement {
  const groups = listTaskGroups(useHouseholdState(), useToday());

  return (
    <SectionList
      sections={groups.map(({ label, tasks }) => ({ key: label, data: tasks }))}
      keyExtractor={(task) => task.id}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          picture="clipboard"
          title={taskMessages.emptyTitle}
          message={taskMessages.emptyDescription}
        />
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.key} />
        </View>
      )}
      renderItem={({ item: task, index, section }) => (
        <ListGroupItem index={index} itemCount={section.data.length}>
          <TaskListRow task={task} />
        </ListGroupItem>
      )}
    />
  );
}

function TaskListRow({ task }: { task: Task }): ReactElement {
  const navigation = useAppNavigation();
  const { formatTime } = useFormatters();
  const schedule = `${formatTime(task.dueTime)} · ${describeRepeat(task, useToday())}`;

  return (
    <ListRow
      leading={<PictureTile picture={task.icon} />}
      title={task.title}
      subtitle={schedule}
      accessibilityLabel={`${task.title}, ${schedule}, ${formatCount(task.stars, 'star')}`}
      trailing={<StarBadge count={task.stars} variant={task.paused ? 'outline' : 'filled'} />}
      action={<TaskMenu task={task} />}
      onPress={() => navigation.navigate('TaskEditor', { kind: 'edit', task })}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  sectionHeader: { paddingVertical: spacing.md },
  footer: { paddingTop: spacing.md },
});
