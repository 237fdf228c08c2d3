import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';

import { useOnForeground } from '../hooks/useOnForeground';
import { useAdapters } from './AdaptersContext';

const TICK_INTERVAL_MS = 60_000;

const ClockContext = createContext<Date | null>(null);

export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const { getCurrentTime } = useAdapters();
  const [now, setNow] = useState(getCurrentTime);

  useOnForeground(() => setNow(getCurrentTime()));
  useEffect(() => {
    const timer = setInterval(() => setNow(getCurrentTime()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getCurrentTime]);

  return <ClockContext value={now}>{children}</ClockContext>;
}

/** Returns the current time for rendering. It advances once a minute. */
export function useNow(): Date {
  const now = useContext(ClockContext);
  if (!now) throw new Error('useNow was called outside ClockProvider.');
  return now;
}
