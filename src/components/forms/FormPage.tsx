import { useRef, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useStackNavigation } from '../../context/routes';
import { useTask } from '../../context/useTask';
import { t } from '../../i18n';
import { Button } from '../Button';
import { HeaderButton } from '../HeaderButton';
import { Page } from '../Page';
import { useConfirmDelete } from '../sheets/Sheet';
import { useLeaveGuard } from './useLeaveGuard';

interface FormPageProps<Typed extends FieldValues, Checked> {
  form: UseFormReturn<Typed, unknown, Checked>;
  onSave(values: Checked): Promise<unknown>;
  /** Adds a Delete button, for a record that exists already. */
  deletion?: {
    name: string;
    body: string;
    /** Rejects if the record can't be deleted, so that the user is told before being asked. */
    check?(): Promise<unknown>;
    run(): Promise<unknown>;
  };
  wide?: boolean;
  children: ReactNode;
}

/** A screen with Save in its header, which asks before typed text is lost. */
export function FormPage<Typed extends FieldValues, Checked>(props: FormPageProps<Typed, Checked>) {
  const { form, onSave, deletion, wide, children } = props;
  const stack = useStackNavigation();
  const confirmDelete = useConfirmDelete();
  const task = useTask<'save' | 'delete' | 'leave'>();
  const isDone = useRef(false);

  async function save(): Promise<boolean> {
    await form.handleSubmit(async (values) => {
      await onSave(values);
      isDone.current = true;
    })();
    return isDone.current;
  }

  async function remove(): Promise<boolean> {
    await deletion?.check?.();
    if (!deletion || !(await confirmDelete(deletion.name, deletion.body))) return false;
    await deletion.run();
    return (isDone.current = true);
  }

  const leave = useLeaveGuard({
    task,
    isEdited: form.formState.isDirty,
    hasChanges: () => form.formState.isDirty && !isDone.current,
    canSave: () => form.trigger(),
    save,
  });

  // The screen can still be tapped while it slides away.
  const finishWith = (name: 'save' | 'delete', work: () => Promise<boolean>) =>
    task.run(name, async () => !isDone.current && (await work()) && leave(stack.goBack));

  return (
    <Page wide={wide}>
      <HeaderButton
        label={t('common.save')}
        testID="save"
        busy={task.running === 'save'}
        onPress={() => finishWith('save', save)}
      />
      {children}
      {deletion && (
        <Button
          kind="danger"
          icon="delete"
          label={t('common.delete')}
          testID="delete"
          onPress={() => finishWith('delete', remove)}
        />
      )}
    </Page>
  );
}
