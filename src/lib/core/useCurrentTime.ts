import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns the time of `readClock`, updated as each minute starts and on return to the foreground. */
export function useCurrentTime(readClock: () => number = Date.now): Date {
  const [now, setNow] = useState(() => new Date(readClock()));

  useEffect(() => {
    const updateTime = () => setNow(new Date(readClock()));
    const delay = MILLISECONDS_PER_MINUTE - (now.getTime() % MILLISECONDS_PER_MINUTE);
    const timer = setTimeout(updateTime, delay);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now, readClock]);

  return now;
}
