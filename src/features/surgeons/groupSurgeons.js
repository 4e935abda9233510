import groupBy from 'lodash/groupBy';

import { getSurgeonSortKey } from '../../domain/selectors';

const OTHER_LETTER = '#';
export const INDEX_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_LETTER];

function getIndexLetter(surgeon) {
  const letter = getSurgeonSortKey(surgeon)[0].toUpperCase();
  return INDEX_LETTERS.includes(letter) ? letter : OTHER_LETTER;
}

export function groupSurgeonsByLetter(sortedSurgeons) {
  const surgeonsByLetter = groupBy(sortedSurgeons, getIndexLetter);
  return INDEX_LETTERS.filter((letter) => letter in surgeonsByLetter).map((letter) => ({
    key: letter,
    title: letter,
    items: surgeonsByLetter[letter],
  }));
}

/** Returns the group of `letter`, or else the next group, or else the last one. */
export function findNearestGroup(groups, letter) {
  const letterIndex = INDEX_LETTERS.indexOf(letter);
  return groups.find((group) => INDEX_LETTERS.indexOf(group.key) >= letterIndex) ?? groups.at(-1);
}
