import { useRef, useState } from 'react';
import { isAppError } from '../domain/errors';
import { translateError } from '../i18n';
import { useOverlays } from './overlays';

export interface Task<Name> {
  /** What is running, if anything. */
  running: Name | null;
  /** Does nothing while another run is under way, so a double tap acts once. */
  run(name: Name, work: () => Promise<unknown>): void;
}

/** Runs a screen's actions one at a time, and shows any failure. One that needs Pro offers it first. */
export function useTask<Name extends string>(
  onFailure?: (message: string, name: Name) => void,
): Task<Name> {
  const { toast, openUpgrade } = useOverlays();
  const [running, setRunning] = useState<Name | null>(null);
  const isRunning = useRef(false);

  async function run(name: Name, work: () => Promise<unknown>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunning(name);
    try {
      await work().catch(async (error: unknown) => {
        const isAtLimit = isAppError(error, 'freeLimit');
        if (!isAtLimit && !isAppError(error, 'proOnly')) throw error;
        if (await openUpgrade(isAtLimit ? 'limit' : undefined)) await work();
      });
    } catch (error) {
      (onFailure ?? toast)(translateError(error), name);
    } finally {
      isRunning.current = false;
      setRunning(null);
    }
  }

  return { running, run: (name, work) => void run(name, work) };
}
