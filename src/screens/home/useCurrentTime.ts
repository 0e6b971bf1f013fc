import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useApp } from '../../ui/contexts/AppContext';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the time, refreshed when the screen gains focus and every minute while it has it. */
export function useCurrentTime(): Date {
  const { clock } = useApp().services;
  const [now, setNow] = useState(() => clock.getNow());

  useFocusEffect(
    useCallback(() => {
      let cancelTimer: () => void;
      function refreshTime() {
        setNow(clock.getNow());
        cancelTimer = clock.startTimer(refreshTime, REFRESH_INTERVAL_MS);
      }
      refreshTime();
      return () => cancelTimer();
    }, [clock]),
  );

  return now;
}
