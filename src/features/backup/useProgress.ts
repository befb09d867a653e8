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

/** Follows one long job at a time. */
export function useProgress() {
  const [progress, setProgress] = useState<JobState | null>(null);
  const isStopped = useRef(false);
  useEffect(() => () => void (isStopped.current = true), []);

  function track<T>(label: string, work: (report: Report) => Promise<T>, canStop = true) {
    isStopped.current = false;
    const stop = canStop ? () => void (isStopped.current = true) : undefined;
    let shown: JobState = { label, fraction: 0, stop };
    setProgress(shown);

    const report: Report = (exact, text = label) => {
      if (isStopped.current) throw new AppError('stopped');
      // A job reports thousands of times, and the bar is drawn once for each percent.
      const fraction = Math.floor(exact * 100) / 100;
      if (fraction === shown.fraction && text === shown.label) return;
      setProgress((shown = { label: text, fraction, stop }));
    };
    return work(report).finally(() => setProgress(null));
  }

  return { progress, track };
}
