import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` while the screen has focus, and otherwise the last value that it had with focus. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}
