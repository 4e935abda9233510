import { useState } from 'react';

import { Button } from '../../../shared/components/Button';
import { TextField } from '../../../shared/components/TextField';
import { DialogBody } from '../../../shared/dialogs/DialogBody';

/** Asks for one required text, and passes it to `onSubmit` as parsed by `schema`. */
export function QuickAddForm({ message, schema, onSubmit, ...fieldProps }) {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  function submitText() {
    const { data, error } = schema.safeParse(text);
    if (error) setErrorMessage(error.issues[0].message);
    else onSubmit(data);
  }

  return (
    <DialogBody message={message}>
      <TextField
        autoFocus
        returnKeyType="done"
        value={text}
        error={errorMessage}
        onChangeText={setText}
        onSubmitEditing={submitText}
        {...fieldProps}
      />
      <Button label="Add and link" onPress={submitText} />
    </DialogBody>
  );
}
