import { getIssueTitle, sortByUrgency } from './issues';

test.each([
  ['', 'Hazard'],
  ['Limb down\nRoped off', 'Limb down'],
  [
    'Water is pooling behind the back left greenside bunker and running downhill',
    'Water is pooling behind the back left greenside bunker and…',
  ],
])('titles the description %j as %j', (description, expectedTitle) => {
  expect(getIssueTitle({ category: 'hazard', description })).toBe(expectedTitle);
});

test('sorts by priority, with resolved issues last', () => {
  const issues = [
    { id: 'resolved', status: 'resolved', priority: 'high' },
    { id: 'low', status: 'open', priority: 'low' },
    { id: 'high', status: 'inProgress', priority: 'high' },
  ];

  expect(sortByUrgency(issues).map(({ id }) => id)).toEqual(['high', 'low', 'resolved']);
});
