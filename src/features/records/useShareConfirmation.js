import Share from 'lucide-react-native/icons/share';

import { PatientInformationNotice } from './components/PatientInformationNotice';
import { Button } from '../../shared/components/Button';
import { DialogBody } from '../../shared/dialogs/DialogBody';
import { useDialog } from '../../shared/dialogs/useDialog';

/** Returns `confirmShare(title)`, which shows the patient-information reminder in a dialog. */
export function useShareConfirmation() {
  const { showDialog } = useDialog();
  const renderContent = (closeDialog) => (
    <DialogBody>
      <PatientInformationNotice />
      <Button label="Share" icon={Share} onPress={() => closeDialog(true)} />
    </DialogBody>
  );
  return (title) => showDialog({ title, renderContent });
}
