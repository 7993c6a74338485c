const QUOTED_NAME = /^“[^“”]*”$/;
// Not the comma in "Acme, Inc.".
const LIST_SEPARATOR =
  /[;；、\t]|[,，](?! *(?:inc|incorporated|corp|co|ltd|limited|llc|llp|lp|plc|gmbh|[ns]\.a|p\.c)\.? *(?:[,，;；、\t]|$))/i;
const NON_COMMA_SEPARATOR = /[;；、\t]/;
const CONJUNCTION = / (?:and|&) /i;
const LEADING_CONJUNCTION = /^(?:and|&) /;

/** Returns whether `entry` could be one company or a list, like "Skidmore, Owings & Merrill". */
export function isAmbiguousEntry(entry: string): boolean {
  return !QUOTED_NAME.test(entry) && splitNames(entry, LIST_SEPARATOR).length > 1;
}

export function hasConjunction(name: string): boolean {
  return CONJUNCTION.test(name);
}

/** Returns the entry that the server reads as exactly one company. */
export function quoteCompanyName(name: string): string {
  return isAmbiguousEntry(name) ? `“${name.replace(/["“”]/g, '')}”` : name;
}

/** Splits at the strongest separator only, because the names may contain the weaker ones. */
export function splitCompanyList(entry: string): string[] {
  const nameLists = [NON_COMMA_SEPARATOR, LIST_SEPARATOR, CONJUNCTION].map((separator) =>
    splitNames(entry, separator),
  );
  return nameLists.find((names) => names.length > 1) ?? [entry];
}

function splitNames(entry: string, separator: RegExp): string[] {
  return entry
    .split(separator)
    .map((name) => name.trim().replace(LEADING_CONJUNCTION, ''))
    .filter(Boolean);
}
