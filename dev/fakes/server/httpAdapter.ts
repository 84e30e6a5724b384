import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig as RequestConfig } from 'axios';

import { ApiError } from '../../../src/utils/apiError';
import type { FakeConnectivity } from '../connectivity';
import { buildApiError } from './handlers';
import type { InMemoryServer } from '.';

interface RouteMatch<Value> {
  route: string;
  value: Value;
  id: string;
}

/** A route without path parameters takes precedence over one with them. */
function matchRoute<Value>(entries: [string, Value][], config: RequestConfig): RouteMatch<Value> | undefined {
  const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
  const matches = entries.flatMap(([route, value]) => {
    const match = new RegExp(`^${route.replace(/\{\w+\}/g, '([^/]+)')}$`).exec(requestLine);
    return match ? [{ route, value, id: match.slice(1).at(-1) ?? '' }] : [];
  });
  return matches.find(({ route }) => route === requestLine) ?? matches[0];
}

function buildResponse(config: RequestConfig, status: number, contentType: string, data: unknown): AxiosResponse {
  return { config, status, statusText: '', headers: { 'content-type': contentType }, data };
}

function encodeResult(config: RequestConfig, result: unknown): AxiosResponse {
  if (result === undefined) return buildResponse(config, 204, '', '');
  if (result instanceof Uint8Array) return buildResponse(config, 200, 'application/octet-stream', result.buffer);

  const isError = result instanceof ApiError;
  const json = JSON.stringify(isError ? { code: result.code, message: result.message, fieldErrors: result.fieldErrors } : result);
  const data = config.responseType === 'arraybuffer' ? new TextEncoder().encode(json) : json;
  return buildResponse(config, isError ? result.status : 200, 'application/json', data);
}

function runHandler(server: InMemoryServer, config: RequestConfig): unknown {
  const sessionToken = String(config.headers.get('Authorization') ?? '').replace('Bearer ', '');
  const getUser = () => server.accounts.authenticateToken(sessionToken);
  const userId = sessionToken ? getUser().id : undefined;
  const match = matchRoute(Object.entries(server.handlers), config);
  if (!match) throw buildApiError(404, 'not_found');

  const responses = server.responsesByIdempotencyKey;
  const idempotencyKey = String(config.headers.get('Idempotency-Key') ?? '');
  if (responses.has(idempotencyKey)) return responses.get(idempotencyKey);

  const isJson = typeof config.data === 'string';
  const request = { id: match.id, query: config.params ?? {}, body: isJson ? JSON.parse(config.data) : undefined };
  server.requests.push({ ...request, route: match.route, userId });
  const formData = isJson ? undefined : config.data;
  const result: unknown = Reflect.apply(match.value, undefined, [{ ...request, formData, getUser }]);
  if (idempotencyKey) responses.set(idempotencyKey, result);
  return result;
}

/** Returns an axios transport that reaches server while connectivity is online. */
export function createHttpAdapter(server: InMemoryServer, connectivity: FakeConnectivity): AxiosAdapter {
  return async (config) => {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const failure = matchRoute(Object.entries(server.failures), config)?.value;
    if (!connectivity.isOnline || failure === 'network') throw networkError;
    if (failure === 'timeout') throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    if (failure === 'pending') return new Promise(() => {});
    if (failure === 'captivePortal') return buildResponse(config, 200, 'text/html', '<html></html>');
    if (typeof failure === 'object') {
      return encodeResult(config, buildApiError(failure.status, failure.code, failure.fieldErrors));
    }

    try {
      const result = runHandler(server, config);
      if (failure === 'lostResponse') throw networkError;
      return encodeResult(config, result);
    } catch (error) {
      if (error instanceof ApiError) return encodeResult(config, error);
      throw error;
    }
  };
}
