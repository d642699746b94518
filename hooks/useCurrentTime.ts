import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** The current ISO timestamp, for text such as "5 min ago". Rerenders the caller every 30 s. */
export function useCurrentTime(): string {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
