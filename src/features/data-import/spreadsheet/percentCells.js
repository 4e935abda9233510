import { strFromU8, strToU8 } from 'fflate';
import mapValues from 'lodash/mapValues';

const BUILT_IN_PERCENT_FORMAT_IDS = ['9', '10'];
const NUMBER_CELL_PATTERN =
  /<c\b([^>]*\ss="(\d+)"[^>/]*)>(?:<f[^>]*\/>|<f[^>]*>[^<]*<\/f>)?<v>([^<]+)<\/v><\/c>/g;

/** Removes the binary rounding error that a spreadsheet hides. */
export function formatCellNumber(value) {
  return String(Number(value.toPrecision(15)));
}

function findPercentStyleIndexes(stylesXml) {
  const getFormatId = (tag) => tag.match(/numFmtId="(\d+)"/)?.[1];
  const customFormats = stylesXml.match(/<numFmt\b[^>]*>/g) ?? [];
  // A percent sign in quotes or after a backslash is plain text and does not scale the number.
  const percentIds = [
    ...BUILT_IN_PERCENT_FORMAT_IDS,
    ...customFormats.filter((tag) => /[0# ]%/.test(tag)).map(getFormatId),
  ];
  const cellStyles = stylesXml.match(/<cellXfs[^]*<\/cellXfs>/)?.[0].match(/<xf\b[^>]*>/g) ?? [];
  return cellStyles.flatMap((tag, styleIndex) =>
    percentIds.includes(getFormatId(tag)) ? [styleIndex] : [],
  );
}

/**
 * Rewrites the percentages in an unpacked workbook as text. The reader ignores number formats, and
 * would turn a drug strength of "0.25%" into 0.0025.
 */
export function convertPercentCells(files) {
  const styleIndexes = findPercentStyleIndexes(
    strFromU8(files['xl/styles.xml'] ?? new Uint8Array()),
  );
  if (styleIndexes.length === 0) return files;

  function convertCell(cell, attributes, styleIndex, value) {
    const untypedAttributes = attributes.replace(' t="n"', '');
    if (!styleIndexes.includes(Number(styleIndex)) || untypedAttributes.includes(' t="')) {
      return cell;
    }
    return `<c${untypedAttributes} t="str"><v>${formatCellNumber(value * 100)}%</v></c>`;
  }

  return mapValues(files, (bytes, path) =>
    path.startsWith('xl/worksheets/')
      ? strToU8(strFromU8(bytes).replace(NUMBER_CELL_PATTERN, convertCell))
      : bytes,
  );
}
