import { addDays, parseISO } from 'date-fns';
import { useEffect, useState } from 'react';

import { formatLocalDate } from '@/constants/format';
import { useServices } from '@/contexts/ServicesContext';

import { useLifecycleListener } from './useLifecycleListener';

/** A timer may fire slightly early; the margin puts it after midnight. */
const MIDNIGHT_MARGIN_MS = 500;

/** The local calendar day as yyyy-MM-dd, updated at midnight and on foreground. */
export function useLocalDate(): string {
  const { clock } = useServices();
  const [localDate, setLocalDate] = useState(() => formatLocalDate(clock.now()));
  useLifecycleListener(() => setLocalDate(formatLocalDate(clock.now())));
  useEffect(() => {
    const delayMs = addDays(parseISO(localDate), 1).getTime() - clock.now().getTime();
    const timer = setTimeout(
      () => setLocalDate(formatLocalDate(clock.now())),
      delayMs + MIDNIGHT_MARGIN_MS,
    );
    return () => clearTimeout(timer);
  }, [clock, localDate]);
  return localDate;
}
