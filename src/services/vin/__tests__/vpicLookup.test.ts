import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createVpicLookup } from '../vpicLookup';

const VIN = '19XFC2F59GE000001';
const CIVIC_BODY = JSON.stringify({ Results: [{ Make: 'HONDA', Model: 'Civic' }] });
const UNREACHABLE = { code: 'VIN_LOOKUP_UNREACHABLE' };
const NOT_FOUND = { code: 'VIN_NOT_FOUND' };

let server: Server;

async function startServer(listener: RequestListener, timeoutMs?: number) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createVpicLookup({ fetch, origin, timeoutMs });
}

describe('against a loopback server', () => {
  afterEach(() => {
    server.closeAllConnections();
    server.close();
  });

  it('resolves to the decoded vehicle', async () => {
    const client = await startServer((_request, response) => response.end(CIVIC_BODY));
    await expect(client.lookup(VIN)).resolves.toMatchObject({ make: 'Honda', model: 'Civic' });
  });

  it('sends one request that contains only the VIN', async () => {
    const requests = [];
    const client = await startServer(async (request, response) => {
      requests.push({ method: request.method, url: request.url, body: await text(request) });
      response.end(CIVIC_BODY);
    });
    await client.lookup(VIN);
    expect(requests).toEqual([
      { method: 'GET', url: `/api/vehicles/DecodeVinValues/${VIN}?format=json`, body: '' },
    ]);
  });

  it('keeps reserved characters inside the VIN path segment', async () => {
    const listener = jest.fn((_request, response) => response.end(CIVIC_BODY));
    await (await startServer(listener)).lookup('A/B?C');
    expect(listener.mock.calls[0][0].url).toContain('/DecodeVinValues/A%2FB%3FC?');
  });

  it('rejects with VIN_NOT_FOUND for an empty result', async () => {
    const body = JSON.stringify({ Results: [{ ErrorCode: '6,7,11', Make: '', Model: '' }] });
    const client = await startServer((_request, response) => response.end(body));
    await expect(client.lookup(VIN)).rejects.toMatchObject(NOT_FOUND);
  });

  it.each([403, 429, 500, 503])(
    'rejects with VIN_SERVICE_UNAVAILABLE for status %d',
    async (status) => {
      const client = await startServer((_request, response) => response.writeHead(status).end());
      await expect(client.lookup(VIN)).rejects.toMatchObject({ code: 'VIN_SERVICE_UNAVAILABLE' });
    },
  );

  it.each<[string, RequestListener]>([
    ['resets the connection', (request) => request.socket.destroy()],
    ['sends no headers', () => undefined],
    ['stalls in the body', (_request, response) => response.write('{"Results":')],
    ['is a captive portal', (_request, response) => response.end('<html>Sign in</html>')],
  ])('rejects with VIN_LOOKUP_UNREACHABLE when the server %s', async (_behavior, listener) => {
    const client = await startServer(listener, 300);
    await expect(client.lookup(VIN)).rejects.toMatchObject(UNREACHABLE);
  });
});

describe('against a fetch that never settles', () => {
  const hangingFetch = jest.fn(() => new Promise<Response>(() => undefined));

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    [7999, 0],
    [8000, 1],
  ])('after %d ms has rejected %d times', async (elapsedMs, rejectionCount) => {
    const onRejected = jest.fn();
    createVpicLookup({ fetch: hangingFetch }).lookup(VIN).catch(onRejected);
    await jest.advanceTimersByTimeAsync(elapsedMs);
    expect(onRejected).toHaveBeenCalledTimes(rejectionCount);
  });

  it('passes neither cookies nor headers', () => {
    createVpicLookup({ fetch: hangingFetch }).lookup(VIN);
    expect(hangingFetch).toHaveBeenLastCalledWith(expect.any(String), {
      credentials: 'omit',
      signal: expect.any(AbortSignal),
    });
  });
});
