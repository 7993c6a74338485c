const BYTES_PER_KILOBYTE = 1024;

/** "1,250" */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** "1 offer" or "3 offers". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "7", or "99+" above 99. */
export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** "40%" for a `fraction` of 0.4. */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** "240 KB" or "1.5 MB". */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) return `${kilobytes} KB`;
  return `${Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1))} MB`;
}

/** "Priya, Tom and Daniel". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "Version 3 · PDF". Falsy parts are omitted. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function splitName(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitName(name)[0] ?? name;
}

/** The first letters of the first and last words: "MC" for "Maya Lin Chen". */
export function getInitials(name: string): string {
  // Array.from splits by code point, so a surrogate pair stays whole.
  const [first = '', ...others] = splitName(name).map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
