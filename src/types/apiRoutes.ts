/** Indexes the generated API types by route, such as 'PATCH /tasks/{id}'. */

import type { paths } from './api';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Endpoint = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends { responses: unknown }
      ? { route: `${Uppercase<Verb>} ${Path}`; operation: paths[Path][Verb] }
      : never;
  }[Method];
}[keyof paths];

type Operations = { [Entry in Endpoint as Entry['route']]: Entry['operation'] };

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type SuccessResponse<Responses> = Responses[keyof Responses & (200 | 201 | 202 | 204)];

export type ApiRoute = keyof Operations;

export type QueryParams<Route extends ApiRoute> = Operations[Route]['parameters']['query'];

export type RequestBody<Route extends ApiRoute> = JsonContent<Operations[Route]['requestBody']>;

export type ResponseBody<Route extends ApiRoute> = JsonContent<
  SuccessResponse<Operations[Route]['responses']>
>;
