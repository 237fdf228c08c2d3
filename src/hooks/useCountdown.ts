import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';

/** Returns the seconds left of `durationSeconds` since mount. Time spent in the background counts. */
export function useCountdown(durationSeconds: number): number {
  const { getCurrentTime } = useAdapters();
  const [secondsLeft, setSecondsLeft] = useState(durationSeconds);

  useEffect(() => {
    const startedAt = getCurrentTime().getTime();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round(
        (getCurrentTime().getTime() - startedAt) / millisecondsInSecond,
      );
      setSecondsLeft(Math.max(0, durationSeconds - elapsedSeconds));
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [durationSeconds, getCurrentTime]);

  return secondsLeft;
}
