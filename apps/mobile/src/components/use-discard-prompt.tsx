import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardPrompt {
  /** Render this anywhere in the screen. */
  discardPrompt: ReactElement;
  /** Goes back without asking. Call it after a save or a deletion. */
  leaveScreen: () => void;
}

/** While `isDirty`, asks before the back button, the back gesture or Android's Back leaves a form. */
export function useDiscardPrompt(isDirty: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function leaveScreen(): void {
    isLeavingAllowed.current = true;
    navigation.goBack();
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  const discardPrompt = (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      isDestructive
      title="Leave without saving?"
      message="Your changes will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardPrompt, leaveScreen };
}
