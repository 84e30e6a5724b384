import type { Page, Route } from '@playwright/test';

import { API_URL } from './environment';

/** route is like 'GET /plans' or 'PATCH /tasks/{id}'. */
async function interceptRoute(
  page: Page,
  route: string,
  handleRequest: (intercepted: Route) => unknown,
) {
  const [method, path] = route.split(' ');
  const pathPattern = new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);
  await page.route(
    (url) => url.origin === API_URL && pathPattern.test(url.pathname),
    (intercepted) =>
      intercepted.request().method() === method
        ? handleRequest(intercepted)
        : intercepted.fallback(),
  );
}

export async function stubResponse(page: Page, route: string, json: object, status = 200) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await interceptRoute(page, route, (intercepted) =>
    intercepted.fulfill({ status, json, headers }),
  );
}

export async function stubError(page: Page, route: string, status = 500, code = 'internal_error') {
  await stubResponse(page, route, { code, message: code, fieldErrors: {} }, status);
}

/** Leaves the route's requests unanswered. */
export async function stallRequests(page: Page, route: string) {
  await interceptRoute(page, route, () => {});
}
