import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectSortedSurgeons } from '../../../domain/selectors';
import { useCollection } from '../../../services/hooks';
import { GroupedList } from '../../../shared/components/GroupedList';
import { TabScreen } from '../../../shared/layout/TabScreen';
import { spacing } from '../../../shared/theme';
import { PasskeyPrompt } from '../../auth/components/PasskeyPrompt';
import { InvitationNotices } from '../../organization/components/InvitationNotices';
import { CollectionEmptyState } from '../../records/components/CollectionEmptyState';
import { useCountSubtitle } from '../../records/useCountSubtitle';
import { useImportAction } from '../../records/useImportAction';
import { NextCaseCard, useNextCase } from '../../schedule/components/NextCaseCard';
import { ALPHABET_INDEX_WIDTH, AlphabetIndex } from '../components/AlphabetIndex';
import { SurgeonRow } from '../components/SurgeonRow';
import { findNearestGroup, groupSurgeonsByLetter } from '../groupSurgeons';

const MAX_COUNT_WITHOUT_INDEX = 30;

function SurgeonList({ surgeons }) {
  const listRef = useRef(null);
  const groups = useMemo(() => groupSurgeonsByLetter(surgeons), [surgeons]);
  const hasIndex = surgeons.length > MAX_COUNT_WITHOUT_INDEX;
  const scrollToLetter = (letter) =>
    listRef.current.scrollToGroup(findNearestGroup(groups, letter).key);

  return (
    <>
      <GroupedList
        ref={listRef}
        groups={groups}
        renderItem={(surgeon) => <SurgeonRow surgeon={surgeon} />}
        contentStyle={hasIndex && { paddingRight: ALPHABET_INDEX_WIDTH }}
      />
      {hasIndex && <AlphabetIndex onSelectLetter={scrollToLetter} />}
    </>
  );
}

export function SurgeonListScreen() {
  const navigation = useNavigation();
  const surgeons = selectSortedSurgeons(useCollection('surgeons'));
  const subtitle = useCountSubtitle('surgeons', surgeons.length);
  const addAction = {
    label: 'Add surgeon',
    icon: Plus,
    onPress: () => navigation.navigate('SurgeonEdit'),
  };
  const nextCase = useNextCase();
  const importAction = useImportAction();
  const isEmpty = surgeons.length === 0;

  return (
    <TabScreen
      title="Surgeons"
      subtitle={subtitle}
      overlappingCard={nextCase && <NextCaseCard {...nextCase} />}
      addAction={isEmpty ? null : addAction}
    >
      <InvitationNotices style={styles.prompt} />
      <PasskeyPrompt style={styles.prompt} />
      <View style={styles.body}>
        {isEmpty ? (
          <CollectionEmptyState
            collection="surgeons"
            icon={Stethoscope}
            title="Start with a surgeon"
            message="Keep their gloves, music and procedure cards in one place, with or without signal."
            actions={[addAction, importAction]}
          />
        ) : (
          <SurgeonList surgeons={surgeons} />
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  prompt: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  body: { flex: 1 },
});
