import type { PickedDocument } from '../adapters/files';
import { ApiError } from './apiError';

const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

/** Throws the API's own error for an oversized file, without the wait for its upload. */
export function validateImportSize({ sizeBytes }: PickedDocument): void {
  if (sizeBytes === null || sizeBytes <= MAX_IMPORT_BYTES) return;
  const message = `sizeBytes ${sizeBytes} exceeds ${MAX_IMPORT_BYTES}`;
  throw new ApiError(413, { code: 'file_too_large', message, fieldErrors: {} });
}
