import uniqueId from 'lodash/uniqueId';
import { createContext, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

import { DialogFrame } from './DialogFrame';

export const ShowDialogContext = createContext(null);
export const IsDialogOpenContext = createContext(false);

function Dialog({ request, onDismiss }) {
  const [closure, setClosure] = useState(null);
  const closeDialog = (result) => setClosure((firstClosure) => firstClosure ?? { result });
  const handleDismiss = () => onDismiss(closure.result);

  // Android never calls Modal's onDismiss.
  const handleAndroidDismiss = useEffectEvent(handleDismiss);
  useEffect(() => {
    if (closure && Platform.OS === 'android') handleAndroidDismiss();
  }, [closure]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={request.title}
      visible={!closure}
      onRequestClose={() => closeDialog()}
      onDismiss={handleDismiss}
    >
      <DialogFrame title={request.title} onClose={() => closeDialog()}>
        {request.renderContent(closeDialog)}
      </DialogFrame>
    </Modal>
  );
}

/**
 * Shows dialogs one at a time. A dialog's promise resolves only after its dismissal, because iOS
 * cannot present a picker, a composer or another modal before then.
 */
export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const [activeRequest] = requests;

  const showDialog = useCallback(
    ({ title, renderContent }) =>
      new Promise((resolve) => {
        const request = { id: uniqueId(), title, renderContent, resolve };
        Keyboard.dismiss();
        setRequests((queuedRequests) => [...queuedRequests, request]);
      }),
    [],
  );

  function handleDismiss(result) {
    setRequests((queuedRequests) => queuedRequests.filter((request) => request !== activeRequest));
    activeRequest.resolve(result);
  }

  return (
    <ShowDialogContext value={showDialog}>
      <IsDialogOpenContext value={Boolean(activeRequest)}>{children}</IsDialogOpenContext>
      {activeRequest && (
        <Dialog key={activeRequest.id} request={activeRequest} onDismiss={handleDismiss} />
      )}
    </ShowDialogContext>
  );
}
