import { useEffect } from 'react';

import { reportError } from '../../services/errorReporting';
import { useServices, useSession } from '../../services/hooks';
import { startPhotoTransfers } from '../../services/media/photoTransfers';

export function usePhotoTransfers() {
  const session = useSession();
  const { connectivity } = useServices();
  useEffect(
    () => startPhotoTransfers({ session, connectivity: connectivity.state, onError: reportError }),
    [connectivity, session],
  );
}
