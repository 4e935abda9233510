import { useState } from 'react';

import { surgeonSchema } from '../../../domain/schemas';
import { Button } from '../../../shared/components/Button';
import { TextField } from '../../../shared/components/TextField';
import { DialogBody } from '../../../shared/dialogs/DialogBody';

/** Asks only for a last name, so that linking a card never has to wait for the full form. */
export function NewSurgeonForm({ onSubmit }) {
  const [lastName, setLastName] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  function submitName() {
    const { data, error } = surgeonSchema.shape.lastName.safeParse(lastName);
    if (error) setErrorMessage(error.issues[0].message);
    else onSubmit(data);
  }

  return (
    <DialogBody message="You can add their details later.">
      <TextField
        label="Last name"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        value={lastName}
        error={errorMessage}
        onChangeText={setLastName}
        onSubmitEditing={submitName}
      />
      <Button label="Add and link" onPress={submitName} />
    </DialogBody>
  );
}
