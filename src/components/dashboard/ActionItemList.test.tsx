import { screen } from '@testing-library/react-native';

import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/testing/clock';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, server } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const ISSUE = {
  issueCount: 1,
  id: 'issue-1',
  category: 'irrigation',
  priority: 'high',
  description: 'Leaking head',
  areaName: 'Green 7',
};
const TASK = { id: 'task-1', type: 'Mow greens', blockedReason: 'Flat tyre' };
const PLAN = { date: TOMORROW, taskCount: 31, unassignedCount: 2 };
const REVIEW = { entryCount: 1, userName: 'Tom Olsen', flags: ['offSite'] };
const MACHINE = { id: 'machine-1', name: 'Triplex 1' };
const CERTIFICATE = { userId: 'user-1', userName: 'Tom Olsen', expiry: '2027-07-01' };

async function renderActionItems(actionItems) {
  Object.assign(server.dashboard.record.actionItems, actionItems);
  await renderApp({ role: 'manager' });
}

test.each([
  ['1 open issue', 'IssueDetail', { issueId: 'issue-1' }, { openIssues: ISSUE }],
  ['3 open issues', 'IssueList', undefined, { openIssues: { ...ISSUE, issueCount: 3 } }],
  ['1 blocked task', 'TaskDetail', { taskId: 'task-1', date: TODAY }, { blockedTasks: [TASK] }],
  ['2 blocked tasks', 'Plan', { date: TODAY }, { blockedTasks: [TASK, TASK] }],
  ['Tomorrow isn’t published', 'Plan', { date: TOMORROW }, { unpublishedPlans: [PLAN] }],
  ['1 clock-in to review', 'ClockInReview', undefined, { timeEntriesToReview: REVIEW }],
  ['1 service due', 'MachineDetail', { machineId: 'machine-1' }, { servicesDue: [MACHINE] }],
  ['2 services due', 'Machines', undefined, { servicesDue: [MACHINE, MACHINE] }],
  [
    '1 certificate to renew',
    'PersonDetail',
    { userId: 'user-1' },
    { expiringCertificates: [CERTIFICATE] },
  ],
  [
    '2 certificates to renew',
    'People',
    undefined,
    { expiringCertificates: [CERTIFICATE, CERTIFICATE] },
  ],
])('"%s" opens %s', async (title, expectedName, expectedParams, actionItems) => {
  await renderActionItems(actionItems);

  await pressButton(new RegExp(title));

  const { name, params } = navigationRef.getCurrentRoute();
  expect([name, params]).toEqual([expectedName, expectedParams]);
});

test.each([
  ['Irrigation · Green 7 · high priority', { openIssues: ISSUE }],
  ['Mow greens · Flat tyre', { blockedTasks: [TASK] }],
  ['31 tasks · 2 unassigned · 1 more draft', { unpublishedPlans: [PLAN, PLAN] }],
  ['Tom Olsen · Off site', { timeEntriesToReview: REVIEW }],
  ['Triplex 1 · Cart 2', { servicesDue: [MACHINE, { id: 'machine-2', name: 'Cart 2' }] }],
  ['Tom Olsen · expires 1 Jul 2027', { expiringCertificates: [CERTIFICATE] }],
  [
    'Tom Olsen · expired 14 Jun 2027',
    { expiringCertificates: [{ ...CERTIFICATE, expiry: YESTERDAY }] },
  ],
])('describes an item as "%s"', async (expectedText, actionItems) => {
  await renderActionItems(actionItems);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('says so when there are no action items', async () => {
  await renderActionItems({});

  expect(await screen.findByText('Nothing needs you')).toBeVisible();
});

test('omits a draft whose date has passed', async () => {
  await renderActionItems({ unpublishedPlans: [{ ...PLAN, date: YESTERDAY }] });

  expect(await screen.findByText('Nothing needs you')).toBeVisible();
});
