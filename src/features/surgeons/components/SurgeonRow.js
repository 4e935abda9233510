import Hand from 'lucide-react-native/icons/hand';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { formatSurgeonName, getSurgeonInitials } from '../../../domain/surgeonName';
import { joinDetails } from '../../../domain/text';
import { ActionRow } from '../../../shared/components/ActionRow';
import { Avatar } from '../../../shared/components/Avatar';
import { Badge } from '../../../shared/components/Badge';
import { spacing } from '../../../shared/theme';
import { useOpenRecord } from '../../records/useOpenRecord';
import { useSurgeonActions } from '../useSurgeonActions';

const MAX_TRAILING_GLOVE_LENGTH = 5;

export const SurgeonRow = memo(function SurgeonRow({ surgeon }) {
  const openRecord = useOpenRecord();
  const actions = useSurgeonActions(surgeon);
  const { gloveSize } = surgeon;
  const name = formatSurgeonName(surgeon);
  const details = joinDetails(surgeon.specialty, surgeon.hospital);
  const hasLongGloveSize = gloveSize.length > MAX_TRAILING_GLOVE_LENGTH;

  return (
    <ActionRow
      itemId={surgeon.id}
      aria-label={joinDetails(name, details, gloveSize && `gloves ${gloveSize}`)}
      title={name}
      subtitle={details}
      leading={<Avatar initials={getSurgeonInitials(surgeon)} size={44} />}
      trailing={gloveSize && !hasLongGloveSize ? <Badge icon={Hand} label={gloveSize} /> : null}
      actions={actions}
      onPress={() => openRecord('surgeons', surgeon.id)}
    >
      {hasLongGloveSize && <Badge icon={Hand} label={gloveSize} style={styles.longGloveSize} />}
    </ActionRow>
  );
});

const styles = StyleSheet.create({
  longGloveSize: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
