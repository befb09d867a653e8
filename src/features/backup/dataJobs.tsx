import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useRef, useState, type ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useOverlays } from '../../context/overlays';
import { useRequiredContext } from '../../context/services';
import { isAppError, isBackupRefusal } from '../../domain/errors';
import { t, translateError } from '../../i18n';
import { JobProgress } from './JobProgress';
import type { Origin } from './origin';
import { useDataActions, type Job } from './useDataActions';
import type { JobState } from './useProgress';

interface Failure {
  job: Job;
  message: string;
  origin: Origin;
}

interface DataJobs {
  progress: JobState | null;
  failure: Failure | null;
  start(job: Job, origin: Origin): Promise<void>;
}

const DataJobsContext = createContext<DataJobs | null>(null);

function describeFailure(job: Job, error: unknown): string {
  const reason = translateError(error);
  return job === 'restore' && isBackupRefusal(error) ? t('backup.refused', { reason }) : reason;
}

/** Runs one job at a time, whichever screen starts it, and goes on when that screen is left. */
export function DataJobsProvider({ children }: { children: ReactNode }) {
  const { toast } = useOverlays();
  const { progress, actions } = useDataActions();
  const [failure, setFailure] = useState<Failure | null>(null);
  const isRunning = useRef(false);

  async function start(job: Job, origin: Origin) {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailure(null);
    try {
      await actions[job](origin);
    } catch (error) {
      if (isAppError(error, 'stopped')) return;
      const message = describeFailure(job, error);
      setFailure({ job, message, origin });
      if (origin && !origin.isFocused()) toast(message);
    } finally {
      isRunning.current = false;
    }
  }

  return <DataJobsContext value={{ progress, failure, start }}>{children}</DataJobsContext>;
}

export function useDataJobs() {
  const { progress, failure, start } = useRequiredContext(DataJobsContext);
  const origin = useContext(NavigationContext);
  return {
    progress,
    failure: failure?.origin === origin ? failure : null,
    start: (job: Job) => void start(job, origin),
  };
}

/** The progress of any job, or the failure of one that this screen started. */
export function JobStatus() {
  const { progress, failure } = useDataJobs();
  if (progress) return <JobProgress job={progress} stopID="job-stop" />;
  if (!failure) return null;
  return (
    <Notice tone="error" icon="alert" testID={`${failure.job}-error`} text={failure.message} />
  );
}
