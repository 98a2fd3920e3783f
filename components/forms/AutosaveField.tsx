import { useState } from 'react';
import { failureText } from '@/stores/feedback';
import { TextField, type TextFieldProps } from '../ui';

/** Saves on every keystroke, so there is nothing to lose. `saved` is read once: give it a `key` to start afresh. */
export function AutosaveField({
  saved,
  onSave,
  ...rest
}: TextFieldProps & { saved: string; onSave(text: string): Promise<unknown> }) {
  const [text, setText] = useState(saved);
  const [failure, setFailure] = useState<string>();
  const change = (typed: string) => {
    setText(typed);
    onSave(typed).then(
      () => setFailure(undefined),
      (error: unknown) => setFailure(`Not saved. ${failureText(error)}`),
    );
  };
  return <TextField value={text} onChangeText={change} error={failure} {...rest} />;
}
