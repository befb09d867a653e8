export { BackupReminder } from './BackupReminder';
export { DataJobsProvider } from './dataJobs';
export { DataSettings } from './DataSettings';
export { JobProgress } from './JobProgress';
export { RescueActions, RestoreButton } from './RescueActions';
export { useProgress, type Report } from './useProgress';
