import { useCallback } from 'react';
import type { TextInputInstance } from 'react-native';
import { Chip, ChipRow } from '../../components/Chips';
import { FieldMessage, TextField, type TextFieldProps } from '../../components/forms/TextField';
import { Column } from '../../components/Layout';
import { decodeIssue } from '../../domain/validation';
import { translateIssue } from '../../i18n';
import { LiveInput } from '../../native/views/live';
import { useEditor, useEditorValue } from './editorContext';
import type { FieldName } from './form';

interface EditorFieldProps extends TextFieldProps {
  name: FieldName;
  /** Runs after the typed text is in the form. */
  onTyped?(text: string): void;
}

/** An input of the editor. Its message is an `EditorMessage`, which can be wider than it is. */
export function EditorField({ name, onTyped, ...rest }: EditorFieldProps) {
  const { session, fields } = useEditor();
  const invalid = useEditorValue(({ shown }) => shown.get(name)?.isGentle === false);
  const attach = useCallback(
    (input: TextInputInstance | null) => (input ? fields.attach(name, input) : undefined),
    [fields, name],
  );
  return (
    <TextField
      {...rest}
      ref={attach}
      render={(input) => (
        <LiveInput subscribe={session.subscribe} read={() => session.textOf(name)} input={input} />
      )}
      invalid={invalid}
      onFocus={() => session.setActive(name)}
      onChangeText={(text) => {
        session.set(name, text);
        onTyped?.(text);
      }}
    />
  );
}

export function EditorMessage({ name, testID }: { name: FieldName; testID: string }) {
  const { session } = useEditor();
  const fault = useEditorValue(({ shown }) => shown.get(name));
  if (!fault) return null;

  const { code, details } = decodeIssue(fault.message);
  return (
    <>
      <FieldMessage testID={testID} text={translateIssue(fault.message)} gentle={fault.isGentle} />
      {code === 'ambiguous' && (
        <ChipRow>
          {details.map((reading) => (
            <Chip key={reading} label={reading} onPress={() => session.set(name, reading)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

export const FieldWithMessage = ({ style, ...props }: EditorFieldProps) => (
  <Column gap="xxs" style={style}>
    <EditorField {...props} />
    <EditorMessage name={props.name} testID={props.testID} />
  </Column>
);
