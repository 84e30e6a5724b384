import { randomUUID } from 'expo-crypto';

import type { DraftCapabilitiesRead, DraftRead, SuggestionRead } from '../../../src/types/api';
import { derivePlanId } from '../../../src/utils/plans/planIds';
import { TODAY } from '../../testing/clock';
import { COURSE_ID } from './course';
import type { RouteHandlers } from './handlers';

/** Answers every draft request with record. */
export class DraftStore {
  readonly capabilities: DraftCapabilitiesRead = { acceptsInstructions: false };
  readonly record: DraftRead = { items: [], unscheduled: [], instructionsApplied: false };

  readonly handlers: RouteHandlers = {
    'GET /ai/capabilities': () => this.capabilities,
    'POST /ai/draft': () => this.record,
  };

  addSuggestion(fields: Partial<SuggestionRead> & { assigneeId: string }): SuggestionRead {
    const suggestion: SuggestionRead = {
      id: randomUUID(),
      planId: derivePlanId(COURSE_ID, 'day', fields.date ?? TODAY),
      date: TODAY,
      type: 'Mow fairways',
      areaId: null,
      machineId: null,
      start: '06:00',
      durationMin: 240,
      notes: '',
      cutDirection: null,
      cutHeightMm: null,
      cleanupPass: null,
      originalTaskId: null,
      issueId: null,
      aiSuggested: true,
      reason: 'Last cut 3 days ago.',
      ...fields,
    };
    this.record.items.push(suggestion);
    return suggestion;
  }
}
