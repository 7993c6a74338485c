const LONG_NAME = 'Wolfeschlegelsteinhausen-Bergerdorff 王小明 Александрович';
const LONG_PHRASE = 'for International Telecommunications Infrastructure and Partnerships (EMEA)';
const PHRASE_KEYS = new Set([
  'company',
  'roleTitle',
  'title',
  'office',
  'text',
  'preview',
  'notes',
]);

/** A JSON replacer that lengthens every name and title in an API response. */
export function lengthenText(key: string, value: unknown): unknown {
  if (typeof value !== 'string' || value === '') return value;
  if (/name$/i.test(key)) return `${value} ${LONG_NAME}`;
  return PHRASE_KEYS.has(key) ? `${value} ${LONG_PHRASE}` : value;
}
