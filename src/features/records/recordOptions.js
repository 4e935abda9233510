import { selectSurgeonsByIds } from '../../domain/selectors';
import { formatShortSurgeonName, formatSurgeonName } from '../../domain/surgeonName';
import { joinDetails } from '../../domain/text';

/** Returns a list such as "Dr. Adeyemi, Dr. Novak". `surgeons` is the surgeons collection. */
export function formatLinkedSurgeonNames(procedure, surgeons) {
  return selectSurgeonsByIds(surgeons, procedure.surgeonIds).map(formatShortSurgeonName).join(', ');
}

export function buildSurgeonOption(surgeon) {
  return {
    id: surgeon.id,
    title: formatSurgeonName(surgeon),
    subtitle: joinDetails(surgeon.specialty, surgeon.hospital),
  };
}

export function buildProcedureOption(procedure, surgeons) {
  return {
    id: procedure.id,
    title: procedure.title,
    subtitle: joinDetails(formatLinkedSurgeonNames(procedure, surgeons), procedure.code),
  };
}
