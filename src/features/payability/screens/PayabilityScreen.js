import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getPayabilityResult, buildResultResetChanges } from '../../../domain/payability';
import { buildUpdateChangesWithHistory } from '../../../domain/revisions';
import { procedureCodeSchema } from '../../../domain/schemas';
import { useIsOnline, useLocalStore } from '../../../services/hooks';
import { Button } from '../../../shared/components/Button';
import { FieldError } from '../../../shared/components/FieldError';
import { Notice } from '../../../shared/components/Notice';
import { TextField } from '../../../shared/components/TextField';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { spacing } from '../../../shared/theme';
import { RecordGuard } from '../../records/components/RecordGuard';
import { PayabilityResult } from '../components/PayabilityResult';
import { usePayabilityCheck, usePayabilityState } from '../usePayabilityCheck';

function CodeForm({ procedure, state }) {
  const store = useLocalStore();
  const checkPayability = usePayabilityCheck();
  // Null until the user types, so that the field follows the saved code.
  const [typedCode, setTypedCode] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const text = typedCode ?? procedure.code ?? '';

  function submitCode() {
    const { data: code, error } = procedureCodeSchema.safeParse(text);
    if (error) return setErrorMessage(error.issues[0].message);
    if (code === null && procedure.code === null) return setErrorMessage('Enter a code to check.');

    setErrorMessage(null);
    setTypedCode(null);
    Keyboard.dismiss();
    store.commitChanges([
      ...buildUpdateChangesWithHistory('procedures', procedure, { code }),
      ...buildResultResetChanges(procedure, code),
    ]);
    return checkPayability(procedure.id);
  }

  return (
    <>
      <View style={styles.row}>
        <TextField
          label="Procedure code"
          autoCapitalize="characters"
          autoFocus={procedure.code === null}
          returnKeyType="go"
          value={text}
          onChangeText={setTypedCode}
          onSubmitEditing={submitCode}
          style={styles.field}
          inputStyle={styles.input}
        />
        <Button
          label={state === 'error' ? 'Retry' : 'Check'}
          isLoading={state === 'checking'}
          onPress={submitCode}
        />
      </View>
      <FieldError message={errorMessage} />
    </>
  );
}

function Payability({ procedure }) {
  const isOnline = useIsOnline();
  const state = usePayabilityState(procedure);
  const result = getPayabilityResult(procedure);

  return (
    <PlainScreen title="Payability">
      <ScreenScrollView>
        <CodeForm procedure={procedure} state={state} />
        {state === 'error' && (
          <Notice
            tone="danger"
            icon={CloudOff}
            title="Check failed."
            message={
              isOnline
                ? 'We didn’t get an answer. Tap Retry.'
                : 'You’re offline. Retry when you have signal.'
            }
          />
        )}
        {state === 'unknown' && (
          <Notice message="Check a CPT or HCPCS code to see whether Medicare pays for the procedure, and for an assistant." />
        )}
        {result && <PayabilityResult result={result} />}
      </ScreenScrollView>
    </PlainScreen>
  );
}

export function PayabilityScreen({ route }) {
  return (
    <RecordGuard collection="procedures" recordId={route.params.procedureId}>
      {(procedure) => <Payability procedure={procedure} />}
    </RecordGuard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  field: { flex: 1 },
  input: { fontSize: 20, fontWeight: '700', letterSpacing: 2 },
});
