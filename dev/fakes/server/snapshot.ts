import type { ApiRoute } from '../../../src/types/apiRoutes';
import type { RouteHandlers } from './handlers';

/** Answers GET /snapshot from the handlers of its parts. */
export function createSnapshotHandler(handlers: RouteHandlers): RouteHandlers['GET /snapshot'] {
  function getHandler<Route extends ApiRoute>(route: Route): NonNullable<RouteHandlers[Route]> {
    const handler = handlers[route];
    if (!handler) throw new Error(`route ${route} has no handler`);
    return handler;
  }

  return ({ query, ...snapshotRequest }) => {
    const request = { ...snapshotRequest, query: {} };
    const user = request.getUser();
    const planRequest = { ...request, query: { date: query.plansFrom, to: query.plansTo } };
    const timeEntryRequest = { ...request, query: { userId: user.id, limit: query.timeEntryLimit } };
    return {
      notifications: getHandler('GET /notifications')(request),
      user,
      course: getHandler('GET /course')(request),
      plans: query.plansFrom ? getHandler('GET /plans')(planRequest).items : [],
      timeEntries: getHandler('GET /time-entries')(timeEntryRequest),
      restrictions: getHandler('GET /restrictions')(request).items,
      machines: getHandler('GET /machines')(request).items,
      weather: getHandler('GET /weather')(request),
      setupVersion: JSON.stringify([
        getHandler('GET /areas')(request),
        getHandler('GET /products')(request),
        getHandler('GET /task-templates')(request),
      ]),
    };
  };
}
