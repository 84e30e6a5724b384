import { randomUUID } from 'node:crypto';

import { ApiClient } from '../../src/services/apiClient';
import type { LoginRequest } from '../../src/types/api';
import devAccounts from '../accounts.json';

const GREEN_OUTLINE: [number, number][] = [
  [-73.892, 41.324],
  [-73.8917, 41.324],
  [-73.8917, 41.3243],
  [-73.892, 41.324],
];

/** The records that a trial's writes refer to. */
export interface TrialCourse {
  admin: ApiClient;
  areaId: string;
  machineId: string;
  productId: string;
}

export async function prepareCourse(baseUrl: string, sessionToken: string): Promise<TrialCourse> {
  const admin = new ApiClient({ baseUrl }, { sessionToken });
  const name = `Trial ${randomUUID()}`;
  const area = await admin.sendRequest('POST /areas', {
    body: { name, kind: 'green', polygon: { type: 'Polygon', coordinates: [GREEN_OUTLINE] } },
  });
  const machine = await admin.sendRequest('POST /machines', { body: { name } });
  const product = await admin.sendRequest('POST /products', {
    body: { name, unit: 'L', maxRatePerHa: 10, reEntryHours: 0 },
  });
  return { admin, areaId: area.id, machineId: machine.id, productId: product.id };
}

export async function createCrewLogin({ admin }: TrialCourse): Promise<LoginRequest> {
  const login = { email: `${randomUUID()}@example.com`, password: devAccounts.crew.password };
  const { invitationToken } = await admin.sendRequest('POST /users', {
    body: { name: login.email, email: login.email, sprayCertNo: 'C3-100200' },
  });
  await admin.sendRequest('POST /auth/password', {
    body: { oneTimeToken: invitationToken ?? '', password: login.password },
  });
  return login;
}
