import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { onTestFinished } from 'vitest';

/** Builds a ticket or a receipt. A push token or a ticket id can name its error. */
function buildOutcome(key: string) {
  const [error] = /DeviceNotRegistered|MessageRateExceeded|InvalidCredentials/.exec(key) ?? [];
  if (error === undefined) return { status: 'ok', id: randomUUID() };
  return { status: 'error', message: `Cannot deliver to ${key}`, details: { error } };
}

/**
 * Stands in for Expo's push service until the current test ends. A token that contains
 * `OtherProject` belongs to a second Expo project.
 */
export async function startPushServer() {
  const state = {
    authorization: undefined as string | undefined,
    /** The messages of the accepted requests. */
    messages: [],
    failedTokens: [] as string[],
    /** An HTTP status, `reset` or `silence` for every request with the token. */
    failuresByToken: new Map<string, number | string | undefined>(),
  };

  function handleMessages(messages, response) {
    const tokens = messages.map(({ to }) => to);
    const sendError = (status, code) =>
      response
        .writeHead(status)
        .end(JSON.stringify({ errors: [{ code, message: tokens.join() }] }));
    if (new Set(tokens.map((token) => token.includes('OtherProject'))).size > 1) {
      return sendError(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    }
    const failure = tokens.map((token) => state.failuresByToken.get(token)).find(Boolean);
    if (failure === undefined) {
      state.messages.push(...messages);
      return response.end(JSON.stringify({ data: tokens.map(buildOutcome) }));
    }
    state.failedTokens.push(...tokens);
    if (failure === 'reset') response.destroy();
    else if (failure !== 'silence') sendError(failure, 'REQUEST_FAILED');
  }

  const server = createServer(async (request, response) => {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const body = await json(isCompressed ? request.pipe(createGunzip()) : request);
    state.authorization = request.headers.authorization;
    if (request.url === '/--/api/v2/push/send') return void handleMessages(body, response);
    const receipts = (body as { ids: string[] }).ids.map((id) => [id, buildOutcome(id)]);
    response.end(JSON.stringify({ data: Object.fromEntries(receipts) }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  });
}
