import type { Problem } from '../../src/services/generated';
import { cannedResponses } from './cannedResponses';

export interface StubRequest {
  /** The method and path pattern, for example "GET /shops/{id}". */
  route: string;
  path: string;
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
  signal: AbortSignal;
}

export type Fault =
  | { kind: 'delay'; delayMs: number }
  | { kind: 'fail' }
  | { kind: 'refuse'; problem?: Partial<Problem> };

/** A response body, or a function that returns one. An undefined body becomes a 204. */
type Responder = object | undefined | ((request: StubRequest) => unknown);

const ALL_ROUTES = '*';

/** An in-memory API with canned responses and no business rules. */
export class StubApi {
  private readonly requests: StubRequest[] = [];
  private readonly responders = new Map<string, Responder>(Object.entries(cannedResponses));
  private readonly faults = new Map<string, Fault>();

  setResponse(route: string, responder: Responder): void {
    this.responders.set(route, responder);
  }

  setFault(fault: Fault, route = ALL_ROUTES): void {
    this.faults.set(route, fault);
  }

  clearFaults(): void {
    this.faults.clear();
  }

  getRequests(route: string): StubRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  async handleRequest(httpRequest: Request): Promise<Response> {
    const request = await parseRequest(httpRequest);
    this.requests.push(request);

    const fault = this.faults.get(request.route) ?? this.faults.get(ALL_ROUTES);
    if (fault?.kind === 'delay') await waitUnlessAborted(fault.delayMs, request.signal);
    if (fault?.kind === 'fail') return createProblemResponse({ status: 500, code: 'internal' });
    if (fault?.kind === 'refuse') return createProblemResponse(fault.problem);
    if (!this.responders.has(request.route))
      return createProblemResponse({ status: 404, code: 'not_found' });

    const responder = this.responders.get(request.route);
    const body: unknown = typeof responder === 'function' ? await responder(request) : responder;
    return body === undefined ? new Response(null, { status: 204 }) : Response.json(body);
  }
}

async function parseRequest(request: Request): Promise<StubRequest> {
  const url = new URL(request.url);
  const hasJsonBody = request.headers.get('Content-Type') === 'application/json';
  return {
    route: `${request.method} ${url.pathname.replace(/\/[0-9a-f-]*\d[0-9a-f-]*(?=\/|$)/, '/{id}')}`,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: request.headers,
    body: hasJsonBody ? await request.json() : undefined,
    signal: request.signal,
  };
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(signal.reason);
    });
  });
}

function createProblemResponse(overrides?: Partial<Problem>): Response {
  const problem: Problem = {
    type: 'about:blank',
    title: 'Refused',
    status: 422,
    code: 'refused',
    detail: 'The server refused this request.',
    ...overrides,
  };
  return Response.json(problem, {
    status: problem.status,
    headers: { 'Content-Type': 'application/problem+json' },
  });
}
