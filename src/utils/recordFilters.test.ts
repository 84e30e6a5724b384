import { matchesRecordFilter } from './recordFilters';

test.each([
  [{}, true],
  [{ from: '2027-05-31', to: '2027-05-31' }, true],
  [{ from: '2027-06-01' }, false],
  [{ to: '2027-05-30' }, false],
  [{ userId: 'user-1' }, true],
  [{ userId: 'user-2' }, false],
])('filter %j matches a record of user-1 on 31 May: %s', (filter, expectedResult) => {
  expect(matchesRecordFilter({ localDate: '2027-05-31', userId: 'user-1' }, filter)).toBe(
    expectedResult,
  );
});
