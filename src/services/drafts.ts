import type { DraftCapabilitiesRead, DraftRead, PlanCreate } from '../types/api';
import type { ApiClient } from './apiClient';

const DRAFT_TIMEOUT_MS = 30_000;

export function fetchDraftCapabilities(api: ApiClient): Promise<DraftCapabilitiesRead> {
  return api.sendRequest('GET /ai/capabilities');
}

/** Creates the plan if it is missing, and returns suggestions for it. No task is stored. */
export async function fetchDraft(
  api: ApiClient,
  plan: PlanCreate,
  instructions: string,
): Promise<DraftRead> {
  const { id: planId } = await api.sendRequest('POST /plans', { body: plan });
  return api.sendRequest('POST /ai/draft', {
    body: { planId, instructions: instructions || null },
    timeoutMs: DRAFT_TIMEOUT_MS,
  });
}
