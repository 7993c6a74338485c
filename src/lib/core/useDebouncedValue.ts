import { useEffect, useState } from 'react';

/** Returns `value` once it has been unchanged for `delay` milliseconds. */
export function useDebouncedValue<Value>(value: Value, delay = 300): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);

  return debouncedValue;
}
