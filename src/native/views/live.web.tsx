import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { TextInput, type TextInputInstance } from 'react-native';
import type { LiveInputProps, LiveProps } from './types';

// These write straight to the page. A render through the navigators, however little it changes,
// is a quarter of the time that a key takes.

function useLive({ subscribe, read }: LiveProps, write: (text: string) => void): void {
  useLayoutEffect(() => {
    let written: string | undefined;
    const update = () => {
      const text = read();
      if (text !== written) write((written = text));
    };
    update();
    return subscribe(update);
  });
}

export function LiveText(props: LiveProps) {
  const span = useRef<HTMLSpanElement>(null);
  useLive(props, (text) => {
    if (span.current?.firstChild) span.current.firstChild.nodeValue = text;
  });
  return <span ref={span}> </span>;
}

export function LiveInput({ input: { ref, ...input }, ...source }: LiveInputProps) {
  const field = useRef<TextInputInstance & HTMLInputElement>(null);
  useImperativeHandle(ref, () => field.current as TextInputInstance, []);
  useLive(source, (text) => {
    // Writing what was just typed would move the caret.
    if (field.current && field.current.value !== text) field.current.value = text;
  });
  return <TextInput {...input} ref={field} />;
}
