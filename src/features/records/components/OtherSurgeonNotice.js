import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useCollection, useRecord } from '../../../services/hooks';
import { Notice } from '../../../shared/components/Notice';
import { formatLinkedSurgeonNames } from '../recordOptions';

/** Warns when a case pairs its surgeon with a card that was written for another. */
export function OtherSurgeonNotice({ surgeonId, procedureId }) {
  const procedure = useRecord('procedures', procedureId);
  const surgeons = useCollection('surgeons');
  const cardSurgeonNames = procedure && formatLinkedSurgeonNames(procedure, surgeons);
  if (!surgeonId || !cardSurgeonNames || procedure.surgeonIds.includes(surgeonId)) return null;

  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={`This card is for ${cardSurgeonNames}.`}
      message="This case’s surgeon may want something else."
    />
  );
}
