import escape from 'lodash/escape';

import { listContactLines } from './shareText';
import { getLastEditedAt } from '../../domain/changes';
import { describePhoto } from '../../domain/photos';
import { SECTIONS } from '../../domain/sections';
import { formatSurgeonName } from '../../domain/surgeonName';
import { joinDetails } from '../../domain/text';
import { formatDate } from '../../services/dateFormat';
import { PALETTES } from '../../shared/theme';

const colors = PALETTES.light.base;
const STYLES = `
  @page { margin: 40pt; }
  body { margin: 0; font: 11pt/1.45 -apple-system, "Segoe UI", Roboto, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  article + article { break-before: page; }
  h1 { margin: 0; font-size: 21pt; line-height: 1.2; color: ${colors.accent}; }
  h2 { margin: 12pt 0 4pt; padding-bottom: 2pt; border-bottom: 1px solid ${colors.controlBorder}; font-size: 9.5pt; letter-spacing: 0.08em; text-transform: uppercase; color: ${colors.accent}; break-after: avoid; }
  p { margin: 0; white-space: pre-wrap; }
  .details, figcaption { font-size: 9.5pt; color: ${colors.textSecondary}; }
  .surgeon { margin-top: 10pt; padding: 8pt 10pt; border: 1.5px solid ${colors.accent}; border-radius: 8pt; }
  .gloves { float: right; margin-left: 12pt; }
  figure { display: inline-block; width: 48%; margin: 4pt 2% 6pt 0; vertical-align: top; break-inside: avoid; }
  img { display: block; max-width: 100%; max-height: 220pt; border-radius: 6pt; }
`;

function renderSurgeon(surgeon, { includesContact, includesPreferences }) {
  const gloves = includesPreferences && surgeon.gloveSize ? `Gloves: ${surgeon.gloveSize}` : '';
  return `<div class="surgeon">
    <strong class="gloves">${escape(gloves)}</strong>
    <strong>${escape(formatSurgeonName(surgeon))}</strong>
    <p class="details">${includesContact ? escape(joinDetails(...listContactLines(surgeon))) : ''}</p>
    <p>${includesPreferences ? escape(surgeon.generalPreferences) : ''}</p>
  </div>`;
}

function renderPhotos(photos, photoUris) {
  const figures = photos
    .filter(({ id }) => id in photoUris)
    .map(
      (photo) =>
        `<figure><img alt="" src="${photoUris[photo.id]}"><figcaption>${escape(describePhoto(photo))}</figcaption></figure>`,
    );
  return figures.length > 0 ? `<h2>Photos</h2>${figures.join('')}` : '';
}

function renderCard({ procedure, photos }, surgeonsHtml, photoUris) {
  const details = joinDetails(
    'Preference card',
    procedure.code && `Code ${procedure.code}`,
    `Last changed ${formatDate(getLastEditedAt('procedures', procedure))}`,
  );
  const sections = SECTIONS.filter(({ key }) => procedure.sections[key].trim() !== '').map(
    ({ key, label }) => `<h2>${label}</h2><p>${escape(procedure.sections[key].trim())}</p>`,
  );
  return `<article>
    <h1>${escape(procedure.title)}</h1>
    <p class="details">${escape(details)}</p>
    ${surgeonsHtml}${sections.join('')}${renderPhotos(photos, photoUris)}
  </article>`;
}

/** Returns shared `content` as a printable page per card. `photoUris` maps photo ids to sources. */
export function buildPrintHtml(content, photoUris) {
  const surgeonsHtml = content.surgeons.map((surgeon) => renderSurgeon(surgeon, content)).join('');
  const cardsHtml = content.cards.map((card) => renderCard(card, surgeonsHtml, photoUris)).join('');
  return `<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>${escape(content.title)}</title><style>${STYLES}</style></head>
  <body>${cardsHtml || surgeonsHtml}</body>
</html>`;
}
