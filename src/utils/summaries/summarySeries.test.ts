import { buildTrendSeries, listWeekTotals } from './summarySeries';

const MAY = { from: '2027-05-01', to: '2027-05-31' };

test('fills a week without shifts with zero', () => {
  const weeks = [
    { startDate: '2027-05-03', minutes: 60 },
    { startDate: '2027-05-17', minutes: 90 },
  ];

  expect(listWeekTotals(weeks, MAY).map(({ minutes }) => minutes)).toEqual([60, 0, 90]);
});

test('limits the dates of a partial week to the range', () => {
  expect(listWeekTotals([{ startDate: '2027-04-26', minutes: 60 }], MAY)).toEqual([
    { from: '2027-05-01', to: '2027-05-02', minutes: 60 },
  ]);
});

test('gives a day without measurements a null value', () => {
  const { points } = buildTrendSeries([
    { date: '2027-05-01', value: 9 },
    { date: '2027-05-03', value: 11 },
  ]);

  expect(points.map(({ value }) => value)).toEqual([9, null, 11]);
});

test('averages adjacent days over a year', () => {
  const { points } = buildTrendSeries([
    { date: '2027-01-01', value: 9 },
    { date: '2027-01-04', value: 11 },
    { date: '2027-12-31', value: 12 },
  ]);

  expect(points[0]).toEqual({ date: '2027-01-01', value: 10 });
});
