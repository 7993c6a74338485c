import { BUNDLED_REGIONS } from './data';

/** Holiday names by year, then by `MM-DD`. */
type HolidayData = Record<string, Record<string, string>>;

export interface HolidayRegion {
  /** An ISO 3166 country code, with a subdivision where holidays differ: `GB`, `GB-SCT`. */
  code: string;
  name: string;
  /** Evaluates the region's data module, so the other regions cost no start-up time. */
  load: () => HolidayData;
}

/** The regions with bundled holidays, sorted by name. */
export const HOLIDAY_REGIONS: HolidayRegion[] = BUNDLED_REGIONS;

function loadYear(regionCode: string, year: string): Record<string, string> | undefined {
  return HOLIDAY_REGIONS.find((region) => region.code === regionCode)?.load()[year];
}

/** Whether holidays are bundled for the region in the year of `date` (`YYYY-MM-DD`). */
export function hasHolidayData(regionCode: string, date: string): boolean {
  return loadYear(regionCode, date.slice(0, 4)) !== undefined;
}

/** The name of the region's holiday on `date` (`YYYY-MM-DD`), if there is one. */
export function getHolidayName(regionCode: string, date: string): string | undefined {
  return loadYear(regionCode, date.slice(0, 4))?.[date.slice(5)];
}
