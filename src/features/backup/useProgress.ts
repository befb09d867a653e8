import { useEffect, useRef, useState } from 'react';
import { AppError } from '../../domain/errors';

export interface JobState {
  label: string;
  fraction: number;
  /** Left out for a job that can't be stopped. */
  stop?(): void;
}

/** Throws `stopped` once the user has tapped Stop, or the screen has gone. */
export type Report = (fraction: number, label?: string) => void;

// A job reports thousands of times, and drawing the bar takes time from it.
const REDRAW_MS = 500;

/** Follows one long job at a time. */
export function useProgress() {
  const [progress, setProgress] = useState<JobState | null>(null);
  const isStopped = useRef(false);
  useEffect(() => () => void (isStopped.current = true), []);

  function track<T>(label: string, work: (report: Report) => Promise<T>, canStop = true) {
    isStopped.current = false;
    const stop = canStop ? () => void (isStopped.current = true) : undefined;
    setProgress({ label, fraction: 0, stop });
    let shownAt = 0;

    const report: Report = (fraction, text = label) => {
      if (isStopped.current) throw new AppError('stopped');
      const isLast = fraction >= 1;
      if (!isLast && Math.abs(Date.now() - shownAt) < REDRAW_MS) return;
      shownAt = Date.now();
      setProgress({ label: text, fraction, stop: isLast ? undefined : stop });
    };
    return work(report).finally(() => setProgress(null));
  }

  return { progress, track };
}
