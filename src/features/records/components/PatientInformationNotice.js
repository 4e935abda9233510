import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { Notice } from '../../../shared/components/Notice';

export function PatientInformationNotice({ style }) {
  return (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      title="Leave out patient information."
      message="Check the text and photos for names, birth dates and chart numbers."
      style={style}
    />
  );
}
