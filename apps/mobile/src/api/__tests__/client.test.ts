import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { createApiClient, unwrap } from '../client';
import { getErrorMessage } from '../errorMessages';
import { getServerNow } from '../serverClock';

function requestMe() {
  const api = createApiClient({ baseUrl: 'https://api.squadwell.test', token: 'token-1' });
  return unwrap(api.GET('/me')).catch((error: unknown) => error);
}

test('a request times out after 15 s', async () => {
  server.on('GET /me', () => new Promise<never>(jest.fn()));
  const onSettled = jest.fn();
  void requestMe().then(onSettled);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('an error response keeps its status, code and request id', async () => {
  server.on('GET /me', createErrorResponse(403, 'forbidden'));

  expect(await requestMe()).toMatchObject({
    status: 403,
    code: 'forbidden',
    requestId: 'request-1',
  });
});

test("a proxy's error page becomes unexpectedResponse", async () => {
  server.on('GET /me', new Response('<html>Bad gateway</html>', { status: 502 }));

  expect(await requestMe()).toMatchObject({ status: 502, code: 'unexpectedResponse' });
});

test('a rate limit message names the delay', async () => {
  server.on(
    'GET /me',
    createErrorResponse(429, 'rateLimited', { details: { retryAfterSeconds: 610 } }),
  );

  expect(getErrorMessage(await requestMe())).toBe('Too many tries. Try again in 11 min.');
});

test('X-Server-Time corrects the device clock', async () => {
  server.on(
    'GET /me',
    Response.json({}, { headers: { 'X-Server-Time': '2027-03-12T10:00:00.123456Z' } }),
  );
  await requestMe();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getServerNow().toISOString()).toBe('2027-03-12T10:01:00.123Z');
});

test('a response that waited while the app was suspended does not shift the clock', async () => {
  server.on('GET /me', () => {
    const headers = { 'X-Server-Time': new Date().toISOString() };
    jest.setSystemTime(new Date('2027-03-12T07:00:00Z'));
    return Response.json({}, { headers });
  });

  await requestMe();

  expect(getServerNow().toISOString()).toBe('2027-03-12T07:00:00.000Z');
});

test('a photo upload times out after 120 s', async () => {
  server.on('POST /media', () => new Promise<never>(jest.fn()));
  const api = createApiClient({ baseUrl: 'https://api.squadwell.test' });
  const onRejected = jest.fn();
  unwrap(api.POST('/media', { body: { file: '' } })).catch(onRejected);

  await jest.advanceTimersByTimeAsync(119_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});
