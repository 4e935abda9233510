import uniq from 'lodash/uniq';

import { describePhoto } from '../../domain/photos';
import { SECTIONS } from '../../domain/sections';
import { formatSurgeonName } from '../../domain/surgeonName';
import { truncateText } from '../../domain/text';

// Shared content is `{ title, surgeons, cards, includesContact, includesPreferences }`, where each
// card is `{ procedure, photos }`. A block is one heading with its lines.

export const MAX_SMS_LENGTH = 1500;
const MAX_NAMED_OMISSION_COUNT = 8;
const MAX_OMISSION_NAME_LENGTH = 40;

function splitLines(text) {
  return text.trim() === '' ? [] : text.trim().split(/\r?\n/);
}

export function listContactLines({ specialty, hospital, phone, email }) {
  return [[specialty, hospital].filter(Boolean).join(', '), phone, email].filter(Boolean);
}

function buildSurgeonBlocks(surgeon, { includesContact, includesPreferences }) {
  const name = formatSurgeonName(surgeon);
  const preferenceLines = [
    ...(surgeon.gloveSize ? [`Gloves: ${surgeon.gloveSize}`] : []),
    ...splitLines(surgeon.generalPreferences),
  ];
  return [
    {
      name: 'Contact details',
      heading: name,
      lines: includesContact ? listContactLines(surgeon) : [],
    },
    ...(includesPreferences && preferenceLines.length > 0
      ? [buildLabelledBlock('General preferences', preferenceLines)]
      : []),
  ];
}

function buildLabelledBlock(label, lines) {
  return { name: label, heading: label.toUpperCase(), lines };
}

function buildCardBlocks({ procedure, photos }, photoUrls) {
  const photoLines = photos
    .filter(({ id }) => id in photoUrls)
    .map((photo) => `${describePhoto(photo)} ${photoUrls[photo.id]}`);
  const contentBlocks = [
    // Links come first, so that a shortened text message keeps them.
    { name: 'Photos', heading: 'PHOTOS (links work for 7 days)', lines: photoLines },
    ...SECTIONS.map(({ key, label }) =>
      buildLabelledBlock(label, splitLines(procedure.sections[key])),
    ),
  ].filter(({ lines }) => lines.length > 0);
  const titleBlock = {
    name: procedure.title,
    heading: `== ${procedure.title} ==`,
    lines: procedure.code ? [`Code ${procedure.code}`] : [],
  };
  return [titleBlock, ...contentBlocks].map((block) => ({ ...block, procedure }));
}

function buildBlocks(content, photoUrls) {
  return [
    ...content.surgeons.flatMap((surgeon) => buildSurgeonBlocks(surgeon, content)),
    ...content.cards.flatMap((card) => buildCardBlocks(card, photoUrls)),
  ];
}

function joinBlocks(blocks) {
  return blocks.map(({ heading, lines }) => [heading, ...lines].join('\n')).join('\n\n');
}

/** Returns the whole of `content` as plain text. `photoUrls` maps photo ids to links. */
export function formatShareText(content, photoUrls = {}) {
  return joinBlocks(buildBlocks(content, photoUrls));
}

/** Names the omitted sections of the card that was cut, and each later card by its title. */
function formatOmissionNote([cutBlock, ...laterBlocks], isCutBlockStarted) {
  const names = uniq([
    isCutBlockStarted ? `the rest of ${cutBlock.name}` : cutBlock.name,
    ...laterBlocks.map((block) =>
      block.procedure === cutBlock.procedure ? block.name : block.procedure.title,
    ),
  ]).map((name) => truncateText(name, MAX_OMISSION_NAME_LENGTH));
  const unnamedCount = names.length - MAX_NAMED_OMISSION_COUNT;
  const list =
    names.slice(0, MAX_NAMED_OMISSION_COUNT).join(', ') +
    (unnamedCount > 0 ? ` and ${unnamedCount} more` : '');
  return `Cut short. Left out: ${list}. Ask me to send it all by e-mail.`;
}

/** Returns the text that stops before line `lineIndex` of block `blockIndex`, with its closing note. */
function cutBlocks(blocks, blockIndex, lineIndex) {
  const cutBlock = blocks[blockIndex];
  const keptBlocks = blocks.slice(0, blockIndex);
  if (lineIndex > 0) keptBlocks.push({ ...cutBlock, lines: cutBlock.lines.slice(0, lineIndex) });
  return {
    keptText: joinBlocks(keptBlocks),
    note: formatOmissionNote(blocks.slice(blockIndex), lineIndex > 0),
  };
}

/** Like formatShareText, but cut at the end of a line to at most MAX_SMS_LENGTH characters. */
export function formatSmsText(content, photoUrls = {}) {
  const blocks = buildBlocks(content, photoUrls);
  let longestText = joinBlocks(blocks);
  if (longestText.length <= MAX_SMS_LENGTH) return longestText;

  for (const [blockIndex, block] of blocks.entries()) {
    for (let lineIndex = 0; lineIndex < Math.max(block.lines.length, 1); lineIndex += 1) {
      const { keptText, note } = cutBlocks(blocks, blockIndex, lineIndex);
      if (keptText.length > MAX_SMS_LENGTH) return longestText;
      const text = `${keptText}\n\n${note}`.trimStart();
      if (text.length <= MAX_SMS_LENGTH) longestText = text;
    }
  }
  return longestText;
}
