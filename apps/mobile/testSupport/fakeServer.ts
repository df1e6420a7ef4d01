import type { paths } from '../src/api/generated/schema';
import type { Schemas } from '../src/api/types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** An operation of `openapi.json`, such as `GET /players/{id}/home`. */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends undefined ? never : `${Uppercase<M>} ${Path}`;
  }[Method];
}[keyof paths];

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201)] extends infer Success
    ? [Success] extends [never]
      ? null
      : Success extends { content: { 'application/json': infer Body } }
        ? Body
        : null
    : never
  : never;

type ResponseBody<R extends Route> = R extends `${infer M} ${infer Path extends keyof paths}`
  ? SuccessBody<paths[Path][Lowercase<M> & Method]>
  : never;

export interface RecordedRequest {
  method: string;
  url: URL;
  headers: Headers;
  /** The parsed JSON body, the parts of a form by name, or undefined. */
  body: unknown;
}

/** A JSON body, null for 204, or a `Response` such as `createErrorResponse` returns. */
type Reply<Body> = Body | Response;
type Handler<Body> = (request: RecordedRequest) => Reply<Body> | Promise<Reply<Body>>;

/** Replaces `fetch` in Jest. A route without a handler fails like an unreachable server. */
class FakeServer {
  isReachable = true;
  private handlers: { route: string; handle: Handler<unknown> }[] = [];
  private requests: RecordedRequest[] = [];

  /** Answers `route` with `reply`, which replaces any earlier reply. */
  on<R extends Route>(route: R, reply: Reply<ResponseBody<R>> | Handler<ResponseBody<R>>): void {
    const handle = typeof reply === 'function' ? (reply as Handler<unknown>) : () => reply;
    this.handlers.unshift({ route, handle });
  }

  getRequests(route: Route): RecordedRequest[] {
    return this.requests.filter((request) => matchesRoute(request, route));
  }

  getRequestBodies(route: Route): unknown[] {
    return this.getRequests(route).map(({ body }) => body);
  }

  reset(): void {
    this.isReachable = true;
    this.handlers = [];
    this.requests = [];
  }

  readonly fetch: typeof fetch = async (input, init) => {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const request = await recordRequest(new Request(input));
    this.requests.push(request);
    const handler = this.handlers.find(({ route }) => matchesRoute(request, route));
    if (handler === undefined) {
      throw new TypeError(`No handler for ${request.method} ${request.url.pathname}`);
    }
    const reply = await Promise.race([handler.handle(request), rejectOnAbort(init?.signal)]);
    if (reply instanceof Response) {
      return reply.clone();
    }
    return reply === null ? new Response(null, { status: 204 }) : Response.json(reply);
  };
}

export const server = new FakeServer();

export function createErrorResponse(
  status: number,
  code: Schemas['ErrorCode'],
  fields: Partial<Schemas['ErrorResponse']> = {},
): Response {
  return Response.json({ code, message: code, requestId: 'request-1', ...fields }, { status });
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const { method, headers } = request;
  return { method, headers, url: new URL(request.url), body: await parseBody(request) };
}

async function parseBody(request: Request): Promise<unknown> {
  const contentType = request.headers.get('Content-Type');
  if (contentType?.startsWith('multipart/form-data')) {
    const form: unknown = await request.formData();
    return Object.fromEntries(form as Iterable<[string, unknown]>);
  }
  return contentType === 'application/json' ? request.json() : undefined;
}

function matchesRoute({ method, url }: RecordedRequest, route: string): boolean {
  return new RegExp(`^${route.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(`${method} ${url.pathname}`);
}

function rejectOnAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}
