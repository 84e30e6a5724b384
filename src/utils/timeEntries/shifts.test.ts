import cases from '../../../dev/rule-cases/shifts.json';
import { deriveShiftFields, isClockedIn } from './shifts';

test.each(cases)(
  'derives a shift as the server does: $name',
  ({ timezone, clockIn, clockOut, currentTime, expected }) => {
    const shift = { clockIn, clockOut, flags: [], reviewedFlags: [] };
    const nowMs = Date.parse(currentTime);

    const { workDate, minutes, flags } = deriveShiftFields(shift, timezone, nowMs);

    expect({
      workDate,
      minutes,
      isAutoOpen: flags.includes('autoOpen'),
      isClockedIn: isClockedIn(shift, timezone, nowMs),
    }).toEqual(expected);
  },
);

test('keeps a forgotten clock-out on the review list after its flag is reviewed', () => {
  const shift = {
    clockIn: '2027-06-14T09:30:00Z',
    clockOut: null,
    flags: [],
    reviewedFlags: ['autoOpen'],
  };

  expect(deriveShiftFields(shift, 'America/New_York', Date.now()).needsReview).toBe(true);
});
