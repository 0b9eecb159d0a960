import type { ReactElement } from 'react';
import { Text } from '../../components/Text';

/** A longer title would take more than two lines of the display style. */
const MAX_DISPLAY_TITLE_LENGTH = 28;

/** The centred title under the large picture of a task or step. */
export function TaskTitle({ title }: { title: string }): ReactElement {
  const variant = title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';
  return (
    <Text role="heading" variant={variant} align="center" style={{ alignSelf: 'stretch' }}>
      {title}
    </Text>
  );
}
