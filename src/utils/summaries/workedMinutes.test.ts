import { countMinutesByDate } from './workedMinutes';

const WORK_DATE = '2027-05-31';

function buildShift(startTime: string, endTime: string | null) {
  return {
    workDate: WORK_DATE,
    clockIn: `${WORK_DATE}T${startTime}Z`,
    clockOut: endTime && `${WORK_DATE}T${endTime}Z`,
  };
}

test('counts the minutes that two shifts share once', () => {
  const shifts = [buildShift('09:00', '12:00'), buildShift('06:00', '10:00')];

  expect(countMinutesByDate(shifts).get(WORK_DATE)).toBe(360);
});

test('adds nothing for a shift inside another', () => {
  const shifts = [buildShift('06:00', '10:00'), buildShift('07:00', '08:00')];

  expect(countMinutesByDate(shifts).get(WORK_DATE)).toBe(240);
});

test('leaves out a shift without clockOut', () => {
  expect(countMinutesByDate([buildShift('06:00', null)]).size).toBe(0);
});

test('counts an overnight shift on its work date', () => {
  const shift = { ...buildShift('22:00', null), clockOut: '2027-06-01T02:00Z' };

  expect([...countMinutesByDate([shift])]).toEqual([['2027-05-31', 240]]);
});
