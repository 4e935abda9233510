import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import { ScrollView, StyleSheet } from 'react-native';

import { useLocalState, useLocalStore } from '../../../services/hooks';
import { Chip } from '../../../shared/components/Chip';
import { useDialog } from '../../../shared/dialogs/useDialog';
import { spacing } from '../../../shared/theme';
import { RECORD_TYPES } from '../../records/recordTypes';
import { useOpenRecord } from '../../records/useOpenRecord';
import { useOptionPicker } from '../../records/useOptionPicker';
import { formatNoteLink, NOTE_LINKS } from '../noteLinks';

function NoteLinkChip({ link, links, onChange }) {
  const store = useLocalStore();
  const dialog = useDialog();
  const pickOption = useOptionPicker();
  const openRecord = useOpenRecord();
  const name = useLocalState(({ records }) => formatNoteLink(links, link, records));
  const { label, noun } = RECORD_TYPES[link.collection];

  async function chooseRecord() {
    const options = link.listOptions(store.getState().records);
    if (options.length === 0) {
      await dialog.showMessage({
        title: `No ${noun}s yet`,
        message: 'Add one first, then link it to this note.',
      });
      return;
    }
    const option = await pickOption({ title: label, options, selectedId: links[link.field] });
    if (option) onChange({ [link.field]: option.id });
  }

  function showLinkMenu() {
    return dialog.showMenu({
      title: name,
      actions: [
        {
          label: `Open ${noun}`,
          icon: ArrowRight,
          onPress: () => openRecord(link.collection, links[link.field]),
        },
        { label: 'Change link', icon: Link, onPress: chooseRecord },
        { label: 'Remove link', icon: Unlink, onPress: () => onChange({ [link.field]: null }) },
      ],
    });
  }

  if (!name) {
    return (
      <Chip label={label} aria-label={`Link ${label}`} trailingIcon={Plus} onPress={chooseRecord} />
    );
  }
  return (
    <Chip
      isSelected
      label={name}
      aria-label={`${label}: ${name}`}
      trailingIcon={ChevronDown}
      onPress={showLinkMenu}
    />
  );
}

/** Edits a note's `links`. `onChange` receives the changed link, such as `{ surgeonId }`. */
export function NoteLinkChips({ links, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {NOTE_LINKS.map((link) => (
        <NoteLinkChip key={link.field} link={link} links={links} onChange={onChange} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
