import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toDay, type Day } from '../domain/day';
import { useServices } from './services';

const CHECK_EVERY_MS = 60_000;

/** Today, also for an app that stays open past midnight. */
export function useToday(): Day {
  const { now } = useServices();
  const [today, setToday] = useState(() => toDay(now()));
  useEffect(() => {
    const update = () => setToday(toDay(now()));
    const timer = setInterval(update, CHECK_EVERY_MS);
    const resume = AppState.addEventListener('change', update);
    return () => {
      clearInterval(timer);
      resume.remove();
    };
  }, [now]);
  return today;
}
