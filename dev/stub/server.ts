import { createServer, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

import { type Fault, StubApi } from './StubApi';

const apiUrl = new URL(`http://${process.env.HTTP_ADDR ?? '127.0.0.1:8080'}`);
const api = new StubApi();

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': '*, Authorization',
};

/** PUT /fault takes a Fault with an optional `route`, and DELETE /fault clears all faults. */
async function routeRequest(incoming: IncomingMessage): Promise<Response> {
  const body = await text(incoming);
  if (incoming.url === '/fault' && incoming.method === 'PUT') {
    const fault = JSON.parse(body) as Fault & { route?: string };
    api.setFault(fault, fault.route);
  } else if (incoming.url === '/fault' && incoming.method === 'DELETE') {
    api.clearFaults();
  } else if (incoming.method !== 'OPTIONS') {
    const headers = incoming.headers as Record<string, string>;
    return api.handleRequest(
      new Request(new URL(incoming.url ?? '/', apiUrl), {
        method: incoming.method,
        headers,
        body: body || undefined,
      }),
    );
  }
  return new Response(null, { status: 204 });
}

createServer(async (incoming, outgoing) => {
  const response = await routeRequest(incoming).catch(
    (error) => new Response(String(error), { status: 400 }),
  );
  outgoing.writeHead(response.status, { ...CORS_HEADERS, ...Object.fromEntries(response.headers) });
  outgoing.end(await response.text());
}).listen(Number(apiUrl.port), apiUrl.hostname);
