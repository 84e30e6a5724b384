import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { ErrorResponse } from '../types/api';
import type { ApiRoute, QueryParams, RequestBody, ResponseBody } from '../types/apiRoutes';
import { ApiError, NetworkError } from '../utils/apiError';

/** The highest limit that a paginated route accepts. */
export const MAX_PAGE_SIZE = 200;

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

export interface ApiConnection {
  baseUrl: string;
  /** Replaces axios's own transport. */
  httpAdapter?: AxiosAdapter;
}

interface Credentials {
  sessionToken: string;
  onSessionEnd?: (error: ApiError) => void;
}

interface RequestOptions<Route extends ApiRoute> {
  /** The value of the route's path parameter. */
  id?: string;
  /** For a route with several path parameters: the values of those that id does not fill. */
  pathParams?: Record<string, string>;
  query?: QueryParams<Route>;
  body?: RequestBody<Route>;
  formData?: FormData;
  idempotencyKey?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'fieldErrors' in body;
}

function hasContentType(response: AxiosResponse, contentType: string): boolean {
  return String(response.headers['content-type']).startsWith(contentType);
}

function readError(route: ApiRoute, response: AxiosResponse): Error {
  const isEncodedJson =
    response.config.responseType === 'arraybuffer' && hasContentType(response, 'application/json');
  const body: unknown = isEncodedJson
    ? JSON.parse(new TextDecoder().decode(response.data))
    : response.data;
  if (isErrorResponse(body)) return new ApiError(response.status, body);

  const message = `${route} returned status ${response.status} without an API error body`;
  // A proxy rejects an oversized body before the API sees it, and would reject every retry.
  return response.status === 413
    ? new ApiError(413, { code: 'content_too_large', message, fieldErrors: {} })
    : new NetworkError(message);
}

/** A client belongs to one session, so it can never send a request as another user. */
export class ApiClient {
  constructor(
    private readonly connection: ApiConnection,
    private readonly credentials?: Credentials,
  ) {}

  get baseUrl(): string {
    return this.connection.baseUrl;
  }

  /** For requests that do not go through axios: images and the event stream. */
  get authorizationHeaders(): Record<string, string> {
    return this.credentials ? { Authorization: `Bearer ${this.credentials.sessionToken}` } : {};
  }

  async sendRequest<Route extends ApiRoute>(
    route: Route,
    options: RequestOptions<Route> = {},
  ): Promise<ResponseBody<Route>> {
    const response = await this.fetchResponse(route, options, {
      timeout: options.timeoutMs ?? (options.formData ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
    });
    // axios leaves truncated JSON as a string.
    const isJson =
      hasContentType(response, 'application/json') && typeof response.data === 'object';
    if (response.status !== 204 && !isJson) {
      throw new NetworkError(`${route} returned status ${response.status} without JSON`);
    }
    return response.data;
  }

  async downloadFile<Route extends ApiRoute>(
    route: Route,
    options: RequestOptions<Route> = {},
  ): Promise<Uint8Array<ArrayBuffer>> {
    const response: AxiosResponse<ArrayBuffer> = await this.fetchResponse(route, options, {
      timeout: options.timeoutMs ?? FILE_TIMEOUT_MS,
      responseType: 'arraybuffer',
    });
    if (hasContentType(response, 'text/html')) {
      throw new NetworkError(`${route} returned an HTML page instead of a file`);
    }
    return new Uint8Array(response.data);
  }

  private async fetchResponse<Route extends ApiRoute>(
    route: Route,
    { id = '', pathParams, query, body, formData, idempotencyKey, signal }: RequestOptions<Route>,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const [method, path = ''] = route.split(' ');
    const response = await axios
      .request({
        ...config,
        adapter: this.connection.httpAdapter,
        baseURL: this.baseUrl,
        method,
        url: path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(pathParams?.[name] ?? id)),
        params: query,
        paramsSerializer: { indexes: null },
        data: formData ?? body,
        signal,
        headers: {
          ...this.authorizationHeaders,
          ...(formData && { 'Content-Type': 'multipart/form-data' }),
          'Idempotency-Key': idempotencyKey,
          // The server compares this with its own clock, to flag times from a wrong phone clock.
          'X-Device-Time': new Date().toISOString(),
        },
        validateStatus: null,
      })
      .catch((error: unknown) => {
        if (!axios.isAxiosError(error)) throw error;
        throw new NetworkError(`${route} failed: ${error.message}`, error.code === 'ECONNABORTED');
      });
    if (response.status >= 200 && response.status < 300) return response;

    const error = readError(route, response);
    if (error instanceof ApiError && error.endsSession) this.credentials?.onSessionEnd?.(error);
    throw error;
  }
}
