import { useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { CancelButton, Sheet } from '../../components/sheets/Sheet';
import { t } from '../../i18n';

export function EraseSheet({ close }: { close(confirmed?: true): void }) {
  const [typed, setTyped] = useState('');
  return (
    <Sheet title={t('erase.title')} body={t('erase.body')}>
      <TextField
        label={t('erase.prompt')}
        testID="confirm-text"
        keypad="code"
        value={typed}
        onChangeText={setTyped}
      />
      <Button
        kind="danger"
        label={t('erase.title')}
        testID="confirm"
        disabled={typed.trim() !== t('erase.word')}
        onPress={() => close(true)}
      />
      <CancelButton onPress={close} />
    </Sheet>
  );
}
