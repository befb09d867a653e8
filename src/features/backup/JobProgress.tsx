import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Progress } from '../../components/Notice';
import { t } from '../../i18n';
import type { JobState } from './useProgress';

export const JobProgress = ({ job, stopID }: { job: JobState; stopID: string }) => (
  <Row>
    <Column fill>
      <Progress label={job.label} fraction={job.fraction} />
    </Column>
    {job.stop && (
      <Button kind="plain" label={t('exports.stop')} testID={stopID} onPress={job.stop} />
    )}
  </Row>
);
