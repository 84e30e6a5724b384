const PASSWORD_LINK_PATTERN = /\/password\/?\?token=([\w-]+)/;

/** Returns the token of dewline://password?token=…, which the server's link page opens. */
export function parsePasswordLink(url: string): string | null {
  return PASSWORD_LINK_PATTERN.exec(url)?.[1] ?? null;
}
