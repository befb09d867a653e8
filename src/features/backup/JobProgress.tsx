import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Progress } from '../../components/Notice';
import { DOUBLE_TAP_MS } from '../../components/TapGuard';
import { t } from '../../i18n';
import type { JobState } from './useProgress';

export function JobProgress({ job, stopID }: { job: JobState; stopID: string }) {
  // Stop can appear under the thumb that started the job.
  const [isNew, setNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Row>
      <Column fill>
        <Progress label={job.label} fraction={job.fraction} />
      </Column>
      <Button
        kind="plain"
        label={t('exports.stop')}
        testID={stopID}
        disabled={isNew || !job.stop}
        onPress={() => job.stop?.()}
      />
    </Row>
  );
}
