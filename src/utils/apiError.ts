import type { ErrorResponse } from '../types/api';

/** The API answered with an error. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number, { code, message, fieldErrors }: ErrorResponse) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }

  get endsSession(): boolean {
    return this.code === 'unauthenticated' || this.code === 'account_disabled';
  }

  get isTransient(): boolean {
    return this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** No answer came from the API: no connection, a timeout, or another server's page. */
export class NetworkError extends Error {
  readonly isTimeout: boolean;

  constructor(message: string, isTimeout = false) {
    super(message);
    this.isTimeout = isTimeout;
  }
}

/** Returns whether the API declined the request itself, so that a repeat would fail too. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient && !error.endsSession;
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}
