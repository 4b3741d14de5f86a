import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

/** Polling also notices a changed clock or time zone, which a timer set for midnight would not. */
const POLL_INTERVAL_MS = 5000;

function subscribeToClock(onChange: () => void) {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The start of the current local day. */
export function useToday(): Date {
  return new Date(
    useSyncExternalStore(subscribeToClock, () =>
      dayjs().startOf('day').valueOf(),
    ),
  );
}
