const HEADER_LINES = [
  ',,2026 National Physician Fee Schedule Relative Value File July Release,,,,',
  ',,RELEASED 06/30/2026,,,,',
  ',,,STATUS,BILAT,ASST,CO-',
  'HCPCS,MOD,DESCRIPTION,CODE,SURG,SURG,SURG',
];

export const CODE_LINES = [
  '00100,,Anesthesia example,J,9,9,9',
  '27447,,"Knee example, total",A,1,2,1',
  '20930,,Bundled example,B,9,9,9',
];

/** Builds a small file in the layout of CMS's Relative Value File. */
export function buildFeeScheduleCsv(codeLines = CODE_LINES) {
  return [...HEADER_LINES, ...codeLines].join('\r\n');
}
