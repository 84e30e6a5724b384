import { randomUUID } from 'node:crypto';
import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import { ApiClient } from '../../src/services/apiClient';
import { WriteQueue } from '../../src/sync/writeQueue';
import type { Write } from '../../src/sync/writes';
import { createWriteSender } from '../../src/sync/writeSender';
import { WriteStorage } from '../../src/sync/writeStorage';
import type { LoginRequest } from '../../src/types/api';
import { FakeFileStore } from '../fakes/files';
import { createMemoryStorage } from './memoryStorage';

/** Per request, or per change to storage. */
const FAULT_PROBABILITIES = {
  droppedRequest: 0.05,
  lostResponse: 0.05,
  duplicateRequest: 0.05,
  serverError: 0.03,
  captivePortal: 0.03,
  expiredSession: 0.005,
  fullStorage: 0.02,
  restart: 0.005,
};

export type Fault = keyof typeof FAULT_PROBABILITIES;

const sendHttpRequest = getAdapter('http');

/** One run of the app. Once killed, it can neither change storage nor receive a response. */
interface AppProcess {
  isKilled: boolean;
  queue: WriteQueue;
}

/** The app's real queue and API client, on a network and a storage that fail at random. */
export class FaultyPhone {
  readonly files = new FakeFileStore();
  readonly injectedFaults: Fault[] = [];
  private readonly storedValues = new Map<string, string>();
  private sessionToken: string | null = null;
  private appProcess: AppProcess | null = null;

  constructor(
    private readonly baseUrl: string,
    private readonly login: LoginRequest,
    readonly clockOffsetMs: number,
    private readonly getRandom: () => number,
  ) {}

  /** Returns the running app's queue, after launching the app and signing in if needed. */
  async openQueue(): Promise<WriteQueue> {
    if (!this.appProcess || this.appProcess.isKilled) this.appProcess = await this.launchApp();
    return this.appProcess.queue;
  }

  /** Returns whether the app confirmed the save to its user. */
  async saveWrite(write: Write): Promise<boolean> {
    const [result] = await Promise.allSettled([(await this.openQueue()).enqueueWrite(write)]);
    return result.status === 'fulfilled';
  }

  private drawFault(fault: Fault): boolean {
    const isInjected = this.getRandom() < FAULT_PROBABILITIES[fault];
    if (isInjected) this.injectedFaults.push(fault);
    return isInjected;
  }

  private killApp(appProcess: AppProcess): void {
    appProcess.isKilled = true;
    appProcess.queue.stopQueue();
  }

  private throwIfKilled(appProcess: AppProcess): void {
    if (this.drawFault('restart')) this.killApp(appProcess);
    if (appProcess.isKilled) throw new AxiosError('the app process was killed');
  }

  private createHttpAdapter(getProcess: () => AppProcess, sessionToken: string): AxiosAdapter {
    const reliableApi = new ApiClient({ baseUrl: this.baseUrl }, { sessionToken });
    return async (config) => {
      const page = {
        config,
        statusText: '',
        headers: { 'content-type': 'text/html' },
        data: '<p>',
      };
      config.headers.set('X-Device-Time', new Date(Date.now() + this.clockOffsetMs).toISOString());
      this.throwIfKilled(getProcess());
      if (this.drawFault('droppedRequest')) throw new AxiosError('the request was dropped');
      if (this.drawFault('captivePortal')) return { ...page, status: 200 };
      if (this.drawFault('expiredSession')) await reliableApi.sendRequest('POST /auth/logout');

      const duplicate = this.drawFault('duplicateRequest') && sendHttpRequest(config);
      const [response] = await Promise.all([sendHttpRequest(config), duplicate]);
      this.throwIfKilled(getProcess());
      if (this.drawFault('lostResponse')) throw new AxiosError('the response was lost');
      return this.drawFault('serverError') ? { ...page, status: 502 } : response;
    };
  }

  private async launchApp(): Promise<AppProcess> {
    const { baseUrl, login } = this;
    this.sessionToken ??= (
      await new ApiClient({ baseUrl }).sendRequest('POST /auth/login', { body: login })
    ).sessionToken;
    const { sessionToken } = this;

    const storage = createMemoryStorage(this.storedValues, async () => {
      this.throwIfKilled(appProcess);
      if (this.drawFault('fullStorage')) throw new Error('storage is full');
    });
    const onSessionEnd = (): void => {
      if (this.sessionToken === sessionToken) this.sessionToken = null;
      this.killApp(appProcess);
    };
    const httpAdapter = this.createHttpAdapter(() => appProcess, sessionToken);
    const api = new ApiClient({ baseUrl, httpAdapter }, { sessionToken, onSessionEnd });
    const queue = new WriteQueue({
      storage: new WriteStorage(storage, login.email),
      sender: createWriteSender(api, this.files),
      createId: randomUUID,
      onWriteSent: () => {},
    });
    const appProcess: AppProcess = { isKilled: false, queue };
    await queue.startQueue();
    return appProcess;
  }
}
