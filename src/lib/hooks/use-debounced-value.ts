import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

/** Returns `value` once it has stayed the same for `delayMs`, and undefined before that. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value | undefined {
  const [debouncedValue, setDebouncedValue] = useState<Value>();
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);

  useEffect(() => {
    scheduleUpdate(value);
    return () => scheduleUpdate.cancel();
  }, [scheduleUpdate, value]);

  return debouncedValue;
}
