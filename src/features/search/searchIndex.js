import { expandLexeme, findPhoneNumbers, joinTokens, LEXEME_PATTERN } from './tokenizer';
import { selectSortedAppointments } from '../../domain/appointments';
import { getFieldValue } from '../../domain/changes';
import { COLLECTIONS } from '../../domain/collections';
import { memoizeByIdentity } from '../../domain/memoize';
import {
  selectActiveRecords,
  selectSortedNotes,
  selectSortedProcedures,
  selectSortedSurgeons,
} from '../../domain/selectors';
import { mapInTimeSlices } from '../../shared/utils/timeSlicing';

/** The searched collections in display order. A record also matches the titles of its links. */
export const SEARCHED_COLLECTIONS = {
  surgeons: {
    label: 'Surgeons',
    selectRecords: selectSortedSurgeons,
    titleFields: ['firstName', 'lastName'],
  },
  procedures: {
    label: 'Procedures',
    selectRecords: selectSortedProcedures,
    titleFields: ['title'],
  },
  photos: { label: 'Photos', selectRecords: selectActiveRecords, titleFields: ['caption'] },
  journalNotes: { label: 'Journal', selectRecords: selectSortedNotes, titleFields: ['title'] },
  appointments: {
    label: 'Schedule',
    selectRecords: (appointments) => [...selectSortedAppointments(appointments)].reverse(),
    titleFields: [],
  },
};

function listLinkedIds(collection, record) {
  if (collection === 'procedures') return record.surgeonIds;
  return collection === 'appointments' ? [record.surgeonId, record.procedureId] : [];
}

function joinFields(record, fields) {
  return fields.map((field) => getFieldValue(record, field)).join('\n');
}

/** Tokenizes each version of a record once. `vocabulary` holds every token seen. */
export function createSearchIndex() {
  const tokensByLexeme = new Map();
  const vocabulary = new Set();

  function getLexemeTokens(lexeme) {
    if (!tokensByLexeme.has(lexeme)) {
      const tokens = expandLexeme(lexeme);
      tokens.forEach((token) => vocabulary.add(token));
      tokensByLexeme.set(lexeme, tokens.join(' '));
    }
    return tokensByLexeme.get(lexeme);
  }

  function tokenizeText(text) {
    return joinTokens(Array.from(new Set(text.match(LEXEME_PATTERN)), getLexemeTokens));
  }

  function buildDocument(collection, record) {
    // Surgeons are shown, and so searched for, with their title.
    const prefix = collection === 'surgeons' ? 'Dr ' : '';
    const text = prefix + joinFields(record, Object.keys(COLLECTIONS[collection].textFields));
    return {
      record,
      tokens: tokenizeText(text),
      titleTokens: tokenizeText(
        prefix + joinFields(record, SEARCHED_COLLECTIONS[collection].titleFields),
      ),
      phoneDigits: findPhoneNumbers(text)
        .map(({ digits }) => digits)
        .join(' '),
      linkedIds: listLinkedIds(collection, record),
    };
  }

  const collectionIndexers = Object.entries(SEARCHED_COLLECTIONS).map(
    ([collection, { selectRecords }]) => {
      const getDocument = memoizeByIdentity((record) => buildDocument(collection, record));
      return [
        collection,
        memoizeByIdentity((records) => mapInTimeSlices(selectRecords(records), getDocument)),
      ];
    },
  );

  return {
    vocabulary,

    /** Resolves to the documents of the store's `records`, by collection, without blocking input. */
    async indexRecords(records) {
      const documents = {};
      for (const [collection, indexCollection] of collectionIndexers) {
        documents[collection] = await indexCollection(records[collection]);
      }
      const isOnActiveCard = ({ record }) =>
        records.procedures.get(record.procedureId)?.deleted === false;
      return { ...documents, photos: documents.photos.filter(isOnActiveCard) };
    },
  };
}
