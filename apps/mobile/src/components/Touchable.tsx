import { useContext, type ReactElement, type ReactNode } from 'react';
import type { AccessibilityProps, GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { blockDoubleTap } from './DoubleTapGuard';
import { UserActivityContext } from './user-activity';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  isDisabled?: boolean;
  /** Accepts presses in quick succession, as a PIN key must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to its corners. */
export function Touchable({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  children,
  ...touchableProps
}: TouchableProps): ReactElement {
  const reportActivity = useContext(UserActivityContext);
  return (
    <TouchableRipple
      borderless
      role="button"
      disabled={isDisabled}
      onPress={(event?: GestureResponderEvent) => {
        if (event && !isRepeatable) {
          blockDoubleTap(event);
        }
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
