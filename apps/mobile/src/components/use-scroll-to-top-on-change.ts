import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Returns a screen's `scrollRef`. A change of `value` scrolls to the top. */
export function useScrollToTopOnChange(
  value: unknown,
): RefObject<KeyboardAwareScrollViewRef | null> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isFocused = useIsFocused();
  const isScrollPending = useRef(false);

  useEffect(() => {
    isScrollPending.current = true;
  }, [value]);

  // A screen that another one covers ignores `scrollTo`.
  useEffect(() => {
    if (isFocused && isScrollPending.current) {
      isScrollPending.current = false;
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [value, isFocused]);
  return scrollRef;
}
