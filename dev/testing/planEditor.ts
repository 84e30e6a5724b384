import type { PlanScope, TaskRead } from '../../src/types/api';
import { TODAY } from './clock';
import { openPicker, pressButton, pressControl } from './interactions';
import { openScreen, renderApp, server } from './renderApp';

type TaskFields = Partial<TaskRead> & { date?: string };

export async function openPlanEditor(params: { date?: string; scope?: PlanScope } = {}) {
  await renderApp({ role: 'manager' });
  await openScreen('Tabs', { screen: 'Plan', params });
}

export function addPublishedTask(fields: TaskFields = {}) {
  return server.plans.addTask({ assigneeId: server.accounts.crew.id, ...fields });
}

export function addDraftTask({ date = TODAY, ...fields }: TaskFields = {}) {
  if (!server.plans.findPlan('day', date)) server.plans.addPlan({ date, status: 'draft' });
  return addPublishedTask({ date, ...fields });
}

export async function chooseMenuAction(name: string) {
  await pressButton('More actions');
  await pressButton(new RegExp(name));
}

export async function togglePeople(...names: string[]) {
  await openPicker('People');
  for (const name of names) await pressControl('checkbox', name);
  await pressButton('Done');
}

export function listPlanUpdates() {
  return server.listRequests('PATCH /plans/{id}').map(({ body }) => body);
}

export async function shortenTask(name) {
  await pressButton(name);
  await pressButton('15 minutes less');
  await pressButton('Save');
}

export function getPlanStatus(date = TODAY) {
  return server.plans.findPlan('day', date).status;
}
