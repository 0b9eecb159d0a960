import type { IconName } from '@daily-routine/design/icons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A row of a ListGroup. The whole row is the control, and the switch only shows its state. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch value={value} />
        </View>
      }
    />
  );
}
