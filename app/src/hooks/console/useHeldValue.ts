import { useState } from 'react';

/** Returns `value`, or while `isHeld`, the value of the render in which the hold began. */
export function useHeldValue<Value>(value: Value, isHeld: boolean): Value {
  const [hold, setHold] = useState<{ value: Value } | null>(null);
  if (isHeld && hold === null) setHold({ value });
  if (!isHeld && hold !== null) setHold(null);
  return isHeld && hold !== null ? hold.value : value;
}
