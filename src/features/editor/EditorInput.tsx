import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import { Chip, ChipRow } from '../../components/Chips';
import { FieldMessage, TextField, type TextFieldProps } from '../../components/forms/TextField';
import { Column } from '../../components/Layout';
import { useBlockTaps } from '../../components/TapGuard';
import { decodeIssue } from '../../domain/validation';
import { translateIssue } from '../../i18n';
import { useEditor, useEditorState } from './editorContext';
import { FIELDS, type TextFieldName } from './state/fields';
import { getText, type InputName } from './state/form';

/** An input of the editor. Its error is an `InputError`, which can be wider than it is. */
export function EditorInput({ name, ...rest }: TextFieldProps & { name: InputName }) {
  const editor = useEditor();
  const value = useEditorState(({ form }) => getText(form, name));
  const invalid = useEditorState(({ shownErrors }) => shownErrors.get(name)?.isPending === false);
  const wantsFocus = useEditorState(({ focusRequest }) => focusRequest === name);
  const input = useRef<TextInputInstance>(null);

  // Android shows no keyboard for a view that is focused before it is attached, but autoFocus waits.
  const [autoFocus] = useState(wantsFocus);
  const isMounted = useRef(false);
  useLayoutEffect(() => {
    if (wantsFocus && isMounted.current) input.current?.focus();
    isMounted.current = true;
    if (wantsFocus) editor.onFocus(name);
  }, [editor, name, wantsFocus]);

  return (
    <TextField
      {...rest}
      ref={input}
      value={value}
      invalid={invalid}
      autoFocus={autoFocus}
      onFocus={() => editor.onFocus(name)}
      onChangeText={(text) => editor.type(name, text)}
    />
  );
}

export function InputError({ name, testID }: { name: InputName; testID: string }) {
  const editor = useEditor();
  const blockTaps = useBlockTaps();
  const error = useEditorState(({ shownErrors }) => shownErrors.get(name));
  if (!error) return null;

  const { code, details } = decodeIssue(error.issue);
  return (
    <>
      <FieldMessage testID={testID} text={translateIssue(error.issue)} muted={error.isPending} />
      {code === 'ambiguous' && (
        <ChipRow>
          {details.map((text) => (
            <Chip key={text} label={text} onPress={blockTaps(() => editor.type(name, text))} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

type EditorFieldProps = Omit<TextFieldProps, 'label'> & { name: TextFieldName; label?: string };

/** An input with its label and its error. */
export const EditorField = ({ style, label, ...props }: EditorFieldProps) => (
  <Column gap="xxs" style={style}>
    <EditorInput {...props} label={label ?? FIELDS[props.name].label} />
    <InputError name={props.name} testID={props.testID} />
  </Column>
);
