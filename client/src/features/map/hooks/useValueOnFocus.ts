import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Holds back changes of `value` while another screen is in front. */
export function useValueOnFocus<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return focusedValue;
}
