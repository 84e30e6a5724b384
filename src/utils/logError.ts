/** Records a failure that the user cannot act on, in the device log. */
export function logError(error: unknown): void {
  console.warn(error);
}
