import cases from '../../../dev/rule-cases/plan-ids.json';
import { derivePlanId, findPlanKey } from './planIds';

test.each(cases)(
  'derives the id of the $scope plan of $date',
  ({ courseId, scope, date, expectedId }) => {
    expect(derivePlanId(courseId, scope, date)).toBe(expectedId);
  },
);

test.each(cases)('finds $date from its $scope plan id', ({ courseId, scope, date, expectedId }) => {
  expect(findPlanKey(courseId, expectedId, '2027-06-01')).toEqual({ scope, date });
});
