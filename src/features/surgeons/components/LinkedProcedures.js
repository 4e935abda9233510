import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';

import { selectProcedurePhotos } from '../../../domain/photos';
import { selectProceduresByIds } from '../../../domain/selectors';
import { formatCount } from '../../../domain/text';
import { useCollection } from '../../../services/hooks';
import { ActionRow } from '../../../shared/components/ActionRow';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { PayabilityBadges } from '../../payability/components/PayabilityBadges';
import { useUnlink } from '../../procedures/useUnlink';
import { useOpenRecord } from '../../records/useOpenRecord';
import { useLinkProcedureMenu } from '../useLinkProcedureMenu';

export function LinkedProcedures({ surgeon }) {
  const openRecord = useOpenRecord();
  const removeLink = useUnlink();
  const showLinkProcedureMenu = useLinkProcedureMenu(surgeon);
  const procedures = selectProceduresByIds(useCollection('procedures'), surgeon.procedureIds);
  const photos = useCollection('photos');

  function formatPhotoCount(procedure) {
    const photoCount = selectProcedurePhotos(photos, procedure.id).length;
    return photoCount > 0 ? formatCount(photoCount, 'photo') : null;
  }

  return (
    <>
      <SectionHeader
        title={`Procedures · ${procedures.length}`}
        action={{ label: 'Link procedure', onPress: showLinkProcedureMenu }}
      />
      <RowGroup>
        {procedures.map((procedure) => (
          <ActionRow
            key={procedure.id}
            itemId={procedure.id}
            icon={ClipboardList}
            title={procedure.title}
            subtitle={formatPhotoCount(procedure)}
            actions={[
              {
                label: 'Unlink',
                icon: Unlink,
                onPress: () => removeLink(surgeon.id, procedure.id),
              },
            ]}
            onPress={() => openRecord('procedures', procedure.id)}
          >
            <PayabilityBadges procedure={procedure} />
          </ActionRow>
        ))}
        {procedures.length === 0 && (
          <ListRow
            icon={Plus}
            title="Add their first card"
            subtitle="Instruments, sutures and setup for one procedure."
            onPress={showLinkProcedureMenu}
          />
        )}
      </RowGroup>
    </>
  );
}
