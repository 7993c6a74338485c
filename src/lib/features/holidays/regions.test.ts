import { getHolidayName, hasHolidayData, HOLIDAY_REGIONS } from './regions';

function loadRegion(regionCode: string) {
  return HOLIDAY_REGIONS.find(({ code }) => code === regionCode)!.load();
}

function listHolidayNames(regionCode: string): string[] {
  return Object.values(loadRegion(regionCode)).flatMap((holidays) => Object.values(holidays));
}

const BUNDLED_YEARS = Object.keys(loadRegion('GB'));

test('at least 30 countries are bundled', () => {
  const countryCodes = new Set(HOLIDAY_REGIONS.map(({ code }) => code.slice(0, 2)));

  expect(countryCodes.size).toBeGreaterThanOrEqual(30);
});

test('every region has holidays in each of seven years', () => {
  const yearCounts = HOLIDAY_REGIONS.map(
    ({ load }) => Object.values(load()).filter((year) => Object.keys(year).length > 0).length,
  );

  expect(new Set(yearCounts)).toEqual(new Set([7]));
});

test.each([
  ['GB', 'Easter Monday'],
  ['GB', 'Late Summer Bank Holiday'],
  ['GB', 'Boxing Day (observed)'],
  ['AU', 'Christmas Day (observed)'],
  ['AU', "King's Birthday"],
  ['CH', 'Good Friday'],
  ['IE', 'Good Friday'],
  ['BR', 'Carnival'],
  ['DK', 'Constitution Day'],
  ['GB-SCT', "Saint Andrew's Day"],
  ['GB-NIR', 'Battle of the Boyne'],
])('%s has %s', (regionCode, name) => {
  expect(listHolidayNames(regionCode)).toContain(name);
});

test('a date has a name only when it is a holiday', () => {
  expect(getHolidayName('US', `${BUNDLED_YEARS[0]}-07-04`)).toBe('Independence Day');
  expect(getHolidayName('GB', `${BUNDLED_YEARS[0]}-07-04`)).toBeUndefined();
});

test('an unknown region and a year outside the bundle have no data', () => {
  expect(hasHolidayData('GB', `${BUNDLED_YEARS[0]}-01-01`)).toBe(true);
  expect(hasHolidayData('AQ', `${BUNDLED_YEARS[0]}-01-01`)).toBe(false);
  expect(hasHolidayData('GB', '1999-01-01')).toBe(false);
});
