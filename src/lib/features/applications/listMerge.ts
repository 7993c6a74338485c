import type { InfiniteData } from '@tanstack/react-query';

import type { ApplicationPage, ApplicationSummary } from './types';

export type ApplicationListData = InfiniteData<ApplicationPage>;

/** The latest known version of each changed application, by id. */
export type ChangedVersions = ReadonlyMap<string, number>;

/**
 * Brings every loaded page up to date from a fresh first page.
 *
 * Lists are ordered by last change, so a changed application is either in `firstPage` or no longer
 * matches the list's filters. If more than a page has changed, only `firstPage` is kept.
 */
export function mergeFirstPage(
  cached: ApplicationListData,
  firstPage: ApplicationPage,
  changedVersions: ChangedVersions,
): ApplicationListData {
  const lastItem = firstPage.items.at(-1);
  const hasOverlap = cached.pages.some(({ items }) =>
    items.some(({ id, version }) => id === lastItem?.id && version === lastItem.version),
  );
  if (!hasOverlap || firstPage.nextCursor === null) {
    return { pages: [firstPage], pageParams: cached.pageParams.slice(0, 1) };
  }

  const freshIds = new Set(firstPage.items.map(({ id }) => id));
  const isRetained = ({ id, version }: ApplicationSummary) =>
    !freshIds.has(id) && version >= (changedVersions.get(id) ?? 0);

  const pages = cached.pages.map((page, index) => {
    const items = page.items.filter(isRetained);
    if (index > 0) return { ...page, items };
    return { ...page, items: [...firstPage.items, ...items], totalCount: firstPage.totalCount };
  });
  return { ...cached, pages };
}
