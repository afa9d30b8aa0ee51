import { execFileSync } from 'node:child_process';

const SCRIPT_PATH = require.resolve('../support/printSampleFigures');

describe.each([
  ['America/Los_Angeles', 'Dec 31, 2026, 4:00 PM'],
  ['Europe/Berlin', 'Jan 1, 2027, 1:00 AM'],
  ['Pacific/Auckland', 'Jan 1, 2027, 1:00 PM'],
])('in %s', (timeZone, expectedNewYearTimestamp) => {
  let figures;

  const listDueDates = (sampleName, taskName) =>
    figures[sampleName].tasks.filter(({ name }) => name === taskName).map(({ date }) => date);

  beforeAll(() => {
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', SCRIPT_PATH], {
      env: { ...process.env, TZ: timeZone },
    });
    figures = JSON.parse(output);
  });

  test('a timestamp is shown in local time', () => {
    expect(figures.newYearTimestamp).toBe(expectedNewYearTimestamp);
  });

  test.each([
    ['weekend', 'Carprofen 25 mg', 3],
    ['weekend', 'Senior kibble', 6],
    ['two-pets', 'Insulin 2 units', 20],
    ['two-pets', 'Carprofen 25 mg', 2],
    ['two-pets', 'Heartworm chew 1 chew', 1],
    ['reptiles', 'Calcium powder Light dusting', 9],
    ['berlin', 'Trazodon 0,5 Tablette', 0],
    ['berlin', 'Trockenfutter', 10],
  ])('%s has %s %i times', (sampleName, taskName, expectedCount) => {
    expect(listDueDates(sampleName, taskName)).toHaveLength(expectedCount);
  });

  test.each([
    ['reptiles', 'Thawed rat', ['2027-07-08', '2027-07-18']],
    ['reptiles', 'Water change', ['2027-07-04', '2027-07-11', '2027-07-18']],
    ['berlin', 'Prednisolon 10 mg', ['2027-10-30', '2027-10-31']],
    ['berlin', 'Prednisolon 7,5 mg', ['2027-11-01', '2027-11-02', '2027-11-03']],
  ])('%s has %s on %j', (sampleName, taskName, expectedDates) => {
    expect(listDueDates(sampleName, taskName)).toEqual(expectedDates);
  });

  test.each([
    ['weekend', []],
    ['two-pets', ['No visit covers Miso’s 7:00 PM Insulin and 2 meals on Sun, Mar 14.']],
    ['reptiles', []],
    ['berlin', []],
  ])('%s has the warnings %j', (sampleName, expected) => {
    expect(figures[sampleName].warnings).toEqual(expected);
  });

  test('weekend is exported without its codes', () => {
    expect(figures.weekend.text).not.toMatch(/4821|7093/);
  });

  test('two-pets keeps its times on the day of the US clock change', () => {
    expect(figures['two-pets'].text).toContain(
      'Sunday, March 14 · Day 3 of 10 —\nVisit 6:45 – 7:45 AM\n☐ 7:00 AM',
    );
  });

  test('berlin keeps its 24-hour times on the day of the EU clock change', () => {
    expect(figures.berlin.germanText).toContain(
      'Sonntag, 31. Oktober · Day 3 of 6 —\nOvernight visit, until 07:30\n☐ 07:00',
    );
  });
});
