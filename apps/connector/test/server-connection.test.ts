import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { connectToServer } from '../src/home/server-connection';

it('sends no request to a stalled server, which would run it late', async () => {
  const handleRequest = vi.fn((_request, response) =>
    response.writeHead(202).end('{"results":[]}'),
  );
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const socketServer = new WebSocketServer({ server, autoPong: false });
  const logger = { info: vi.fn(), error: vi.fn() };
  const connection = connectToServer(`http://127.0.0.1:${server.address().port}`, 'token', logger);
  const timeoutController = new AbortController();
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
  onTestFinished(() => {
    timeoutSpy.mockRestore();
    connection.close();
    server.close();
  });
  const [socket] = await once(socketServer, 'connection');
  socket.send(JSON.stringify({ type: 'snapshot', userId: 'user', nodes: [], scenes: [] }));
  const home = await connection.home;

  socket.once('ping', () => timeoutController.abort());
  await expect(home.runScene('late')).rejects.toMatchObject({
    cause: { message: expect.stringContaining('does not respond') },
  });
  timeoutSpy.mockRestore();
  socket.on('ping', () => socket.pong());
  await vi.waitFor(() => home.runScene('recent'), 15_000);
  expect(handleRequest.mock.calls.map(([{ url }]) => url)).toEqual(['/api/scenes/recent/run']);
});
