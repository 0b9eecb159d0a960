import type { IconName, IconWeight } from '@daily-routine/design/icons';
import { minTouchTarget } from '@daily-routine/design/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme, type ColorName } from '../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  iconWeight?: IconWeight;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
  /** Accepts presses in quick succession. */
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  iconWeight,
  label,
  onPress,
  color = 'text',
  background = 'surface',
  isDisabled = false,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} weight={iconWeight} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: minTouchTarget,
    height: minTouchTarget,
    borderRadius: minTouchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
