import { type RefObject, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Returns a screen's `scrollRef`. A change of `value` scrolls to the top. */
export function useScrollToTopOnChange(
  value: unknown,
): RefObject<KeyboardAwareScrollViewRef | null> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [value]);
  return scrollRef;
}
