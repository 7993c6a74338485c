import * as fc from 'fast-check';

import { type ApplicationListData, mergeFirstPage } from './listMerge';
import type { ApplicationPage, ApplicationSummary } from './types';

const PAGE_SIZE = 3;

/** Applications in the server's order. One counter supplies all versions, so they also sort. */
class ListModel {
  private version = 0;
  private rows: ApplicationSummary[] = [];

  constructor(rowCount: number) {
    for (let index = 0; index < rowCount; index += 1) this.changeRow(String(index), true);
  }

  changeRow(id: string, matchesFilter: boolean): number {
    this.version += 1;
    this.rows = this.rows.filter((row) => row.id !== id);
    if (matchesFilter) this.rows.unshift({ id, version: this.version } as ApplicationSummary);
    return this.version;
  }

  getPage(cursor = Infinity): ApplicationPage {
    const rows = this.rows.filter(({ version }) => version < cursor);
    const items = rows.slice(0, PAGE_SIZE);
    const nextCursor = rows.length > PAGE_SIZE ? String(items.at(-1)?.version) : null;
    return { items, nextCursor, totalCount: this.rows.length };
  }

  loadPages(pageCount: number, loadedPages = [this.getPage()]): ApplicationListData {
    const pages = [...loadedPages];
    while (pages.length < pageCount && pages.at(-1)?.nextCursor) {
      pages.push(this.getPage(Number(pages.at(-1)?.nextCursor)));
    }
    return { pages, pageParams: [] };
  }
}

function listItems({ pages }: ApplicationListData): ApplicationSummary[] {
  return pages.flatMap(({ items }) => items);
}

test('a change keeps every loaded page', () => {
  const model = new ListModel(9);
  const cached = model.loadPages(3);
  const versions = new Map([['0', model.changeRow('0', true)]]);

  const merged = mergeFirstPage(cached, model.getPage(), versions);

  expect(listItems(merged).map(({ id }) => id)).toEqual([...'087654321']);
});

test('after any batches of changes, the list scrolls to the same rows as a fresh fetch', () => {
  const changes = fc.array(fc.tuple(fc.nat(12).map(String), fc.boolean()), { maxLength: 5 });

  fc.assert(
    fc.property(fc.nat(4), fc.array(changes), (pageCount, batches) => {
      const model = new ListModel(10);
      let cached = model.loadPages(pageCount);

      for (const batch of batches) {
        const versions = new Map(batch.map(([id, matches]) => [id, model.changeRow(id, matches)]));
        cached = mergeFirstPage(cached, model.getPage(), versions);
      }

      const scrolled = model.loadPages(Infinity, cached.pages);
      expect(listItems(scrolled)).toEqual(listItems(model.loadPages(Infinity)));
    }),
    { seed: 1, numRuns: 500 },
  );
});
