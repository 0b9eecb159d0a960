import type { IconName } from '@daily-routine/design/icons';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../theme/theme';

interface InstructionListProps {
  items: readonly { icon: IconName; text: string }[];
}

export function InstructionList({ items }: InstructionListProps): ReactElement {
  const ItemLayout = useAppTheme().isLargeText ? Column : Row;
  return (
    <Card gap="lg">
      {items.map(({ icon, text }) => (
        <ItemLayout key={text} gap="md" align="flex-start">
          <Icon name={icon} color="primary" />
          <Text style={{ maxWidth: '100%' }}>{text}</Text>
        </ItemLayout>
      ))}
    </Card>
  );
}
