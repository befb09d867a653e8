import { useState } from 'react';
import { useTask } from '../context/useTask';
import { t } from '../i18n';
import { Button } from './Button';
import { FieldMessage } from './TextField';

interface SheetSaveProps {
  save(): Promise<unknown>;
  testID: string;
  messageTestID: string;
}

/** The Save of a form in a sheet. A failure shows above it, and the form stays as typed. */
export function SheetSave({ save, testID, messageTestID }: SheetSaveProps) {
  const [failure, setFailure] = useState<string>();
  const task = useTask<'save'>(setFailure);
  return (
    <>
      <FieldMessage testID={messageTestID} text={failure} />
      <Button label={t('common.save')} testID={testID} onPress={() => task.run('save', save)} />
    </>
  );
}
