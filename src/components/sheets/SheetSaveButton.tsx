import { useState } from 'react';
import { useTask } from '../../context/useTask';
import { t } from '../../i18n';
import { Button } from '../Button';
import { FieldMessage } from '../forms/TextField';

interface SheetSaveButtonProps {
  save(): Promise<unknown>;
  testID: string;
  messageTestID: string;
}

/** The Save of a form in a sheet. A failure shows above it, and the form stays as typed. */
export function SheetSaveButton({ save, testID, messageTestID }: SheetSaveButtonProps) {
  const [failure, setFailure] = useState<string>();
  const task = useTask<'save'>(setFailure);
  return (
    <>
      <FieldMessage testID={messageTestID} text={failure} />
      <Button label={t('common.save')} testID={testID} onPress={() => task.run('save', save)} />
    </>
  );
}
