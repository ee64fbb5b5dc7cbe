import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Changes with each rejected submit, so that every invalid field calls it again, in screen order. */
export const InvalidFieldContext = createContext<(field: View) => void>(() => undefined);

/** Returns the ref of a field's outer view. A rejected submit scrolls to the first such view with an error. */
export function useInvalidFieldRef(hasError: boolean): RefObject<View | null> {
  const reportInvalidField = useContext(InvalidFieldContext);
  const fieldRef = useRef<View>(null);

  useEffect(() => {
    if (hasError && fieldRef.current) reportInvalidField(fieldRef.current);
  }, [hasError, reportInvalidField]);

  return fieldRef;
}
