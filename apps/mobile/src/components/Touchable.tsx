import { useContext, type ReactElement, type ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { UserActivityContext } from './user-activity';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to its corners. */
export function Touchable({
  onPress,
  isDisabled = false,
  children,
  ...touchableProps
}: TouchableProps): ReactElement {
  const reportActivity = useContext(UserActivityContext);
  return (
    <TouchableRipple
      borderless
      role="button"
      disabled={isDisabled}
      onPress={() => {
        reportActivity();
        onPress();
      }}
      {...touchableProps}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
