import cases from '../../dev/rule-cases/plan-ids.json';
import { derivePlanId } from './planIds';

test.each(cases)(
  'derives the id of the $scope plan of $date',
  ({ courseId, scope, date, expectedId }) => {
    expect(derivePlanId(courseId, scope, date)).toBe(expectedId);
  },
);
