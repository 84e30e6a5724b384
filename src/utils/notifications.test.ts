import { TODAY } from '../../dev/testing/clock';
import { i18n } from '../i18n';
import { createDateFormatter } from './dateFormatter';
import { describeNotification } from './notifications';

const timezone = 'America/New_York';
const formatter = createDateFormatter({ t: i18n.t, language: 'en', timezone, units: 'metric' });
const RESTRICTION = {
  kind: 'areaRestricted',
  areaNames: ['Green 1', 'Green 2', 'Green 3', 'Green 4'],
  restrictedUntil: '2027-06-16T02:30:00Z',
};

function describePayload(payload) {
  return describeNotification(payload, formatter, timezone);
}

test('gives the day count of a published week', () => {
  const { body } = describePayload({
    kind: 'planPublished',
    date: TODAY,
    dayCount: 4,
    taskCount: 11,
  });

  expect(body).toBe('4 days from Tue 15 Jun · 11 tasks');
});

test('says when a change removed the last task', () => {
  const { body } = describePayload({ kind: 'planChanged', date: TODAY, dayCount: 1, taskCount: 0 });

  expect(body).toBe('Tue 15 Jun · You have no tasks now');
});

test('shortens a long list of restricted areas', () => {
  expect(describePayload(RESTRICTION).title).toBe('Keep off Green 1, Green 2 and 2 more');
});

test("gives the end of a restriction in the course's timezone", () => {
  expect(describePayload(RESTRICTION).body).toBe('Sprayed. No entry until Tue 15 Jun, 22:30');
});
