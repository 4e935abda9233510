import { formatShortSurgeonName, getSurgeonInitials } from '../../../domain/surgeonName';
import { joinDetails } from '../../../domain/text';
import { Avatar } from '../../../shared/components/Avatar';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { useOpenRecord } from '../../records/useOpenRecord';

/** Shows the gloves and general preferences of each of a card's `surgeons`. */
export function SurgeonSummaries({ surgeons }) {
  const openRecord = useOpenRecord();
  if (surgeons.length === 0) return null;
  return (
    <RowGroup>
      {surgeons.map((surgeon) => (
        <ListRow
          key={surgeon.id}
          leading={<Avatar initials={getSurgeonInitials(surgeon)} size={40} />}
          title={joinDetails(
            formatShortSurgeonName(surgeon),
            surgeon.gloveSize && `gloves ${surgeon.gloveSize}`,
          )}
          subtitle={surgeon.generalPreferences}
          onPress={() => openRecord('surgeons', surgeon.id)}
        />
      ))}
    </RowGroup>
  );
}
