import { execa } from 'execa';
import getPort from 'get-port';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../support/test-server';

it('allows 2,000 claims a day per user', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const body = { mac_addr: 'AABBCCDDEEFF' };
  for (let index = 0; index < 2000; index++) await user.api.initiateClaim({ body });

  await expect(user.api.initiateClaim({ body })).rejects.toMatchObject({ status: 429 });
  await expect(otherUser.api.initiateClaim({ body })).resolves.toHaveProperty('node_id');
});

it('shares a limit between servers through Redis, and still limits without it', async () => {
  const port = await getPort();
  const redisProcess = execa({
    reject: false,
  })`redis-server --bind 127.0.0.1 --port ${port} --save ${''}`;
  onTestFinished(() => void redisProcess.kill());
  await expect.poll(() => execa`redis-cli -p ${port} ping`).toMatchObject({ stdout: 'PONG' });
  const first = await startTestServer({ settings: { REDIS_URL: `redis://127.0.0.1:${port}` } });
  const second = await startTestServer({ settings: first.settings });
  onTestFinished(() => Promise.all([first.stop(), second.stop()]));

  async function sendFailedSignIns(servers) {
    const statuses = [];
    for (let index = 0; index < 11; index++) {
      const { signIn } = servers[index % servers.length];
      statuses.push(
        await signIn({ email: 'a@example.com', password: 'a' }).catch(({ status }) => status),
      );
    }
    return statuses;
  }

  const expectedStatuses = [...Array(10).fill(401), 429];
  expect(await sendFailedSignIns([first, second])).toEqual(expectedStatuses);
  redisProcess.kill('SIGKILL');
  await redisProcess;
  expect(await sendFailedSignIns([first])).toEqual(expectedStatuses);
});
