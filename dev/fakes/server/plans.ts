import { randomUUID } from 'expo-crypto';

import type { PlanRead, PlanScope, PlanUpdate, TaskRead, UserRead } from '../../../src/types/api';
import {
  applyPlanUpdate,
  applyTaskStatus,
  buildEmptyPlan,
  listCoveredDates,
} from '../../../src/utils/plans/planUpdates';
import { NOW, TODAY } from '../../testing/clock';
import { COURSE_ID } from './course';
import { buildPage, getRecord, type RouteHandlers } from './handlers';

const PUBLISHED_FIELDS = { status: 'published', revision: 1, publishedAt: NOW } as const;

export class PlanStore {
  readonly records: PlanRead[] = [];

  readonly handlers: RouteHandlers = {
    'GET /plans': ({ query, getUser }) => {
      const startDate = query.date ?? TODAY;
      return buildPage(this.listVisibleDays(getUser(), startDate, query.to ?? startDate));
    },
    'POST /plans': ({ body }) => this.getOrAddDraft(body.scope ?? 'day', body.date),
    'PATCH /plans': ({ body }) => {
      for (const [id, update] of Object.entries(body.updatesByPlanId)) this.updatePlan(id, update);
    },
    'PATCH /plans/{id}': ({ id, body }) => this.updatePlan(id, body),
    'POST /plans/{id}/publish': ({ id }) => {
      const plan = getRecord(this.records, id);
      plan.days.forEach((day) => Object.assign(day, PUBLISHED_FIELDS));
      return Object.assign(plan, PUBLISHED_FIELDS);
    },
    'PATCH /tasks/{id}': ({ id, body }) => {
      const task = getRecord(this.listTasks(), id);
      return Object.assign(task, applyTaskStatus(task, body));
    },
  };

  /** Adds today's published plan, unless fields say otherwise. */
  addPlan(fields: Partial<PlanRead> = {}): PlanRead {
    const plan: PlanRead = {
      ...buildEmptyPlan(COURSE_ID, fields.scope ?? 'day', fields.date ?? TODAY),
      ...(fields.status !== 'draft' && PUBLISHED_FIELDS),
      ...fields,
    };
    this.records.push(plan);
    return plan;
  }

  /** Adds a task to the plan of date. A missing plan is added as published. */
  addTask({ date = TODAY, ...fields }: Partial<TaskRead> & { date?: string } = {}): TaskRead {
    const plan = this.findPlan('day', date) ?? this.addPlan({ date });
    const upsert = { id: randomUUID(), type: 'Mow greens', start: '06:15', durationMin: 150, ...fields };
    Object.assign(plan, applyPlanUpdate(plan, { upsertTasks: [upsert] }));
    return Object.assign(getRecord(plan.tasks, upsert.id), fields);
  }

  /** Returns the tasks of date, or of every date. */
  listTasks(date?: string): TaskRead[] {
    return this.records.filter((plan) => !date || plan.date === date).flatMap((plan) => plan.tasks);
  }

  findPlan(scope: PlanScope, date: string): PlanRead | undefined {
    return this.records.find((plan) => plan.scope === scope && plan.date === date);
  }

  private updatePlan(id: string, update: PlanUpdate): PlanRead {
    const plan = getRecord(this.records, id);
    return Object.assign(plan, applyPlanUpdate(plan, update));
  }

  private getOrAddDraft(scope: PlanScope, date: string): PlanRead {
    const dates = scope === 'week' ? listCoveredDates(scope, date) : [];
    const days = dates.map((dayDate) => this.getOrAddDraft('day', dayDate));
    return this.findPlan(scope, date) ?? this.addPlan({ scope, date, days, status: 'draft' });
  }

  private listVisibleDays(user: UserRead, startDate: string, endDate: string): PlanRead[] {
    const plans = this.records
      .filter(({ scope, date }) => scope === 'day' && startDate <= date && date <= endDate)
      .sort((first, second) => first.date.localeCompare(second.date));
    if (user.role !== 'crew') return plans;
    return plans
      .filter((plan) => plan.status === 'published')
      .map((plan) => ({ ...plan, tasks: plan.tasks.filter((task) => task.assigneeId === user.id) }));
  }
}
