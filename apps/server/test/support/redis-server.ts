import { execa } from 'execa';
import { expect, onTestFinished } from 'vitest';

/** Starts Redis on a loopback port until the current test ends. Returns a function that kills it. */
export async function startRedisServer(port: number) {
  const options = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
  const subprocess = execa('redis-server', options, { reject: false });
  let output = '';
  subprocess.stdout.on('data', (chunk) => (output += chunk));
  async function stopServer() {
    subprocess.kill('SIGKILL');
    await subprocess;
  }
  onTestFinished(stopServer);
  await expect.poll(() => output, { timeout: 30_000 }).toContain('Ready to accept connections');
  return Object.assign(stopServer, { sendSignal: (signal) => subprocess.kill(signal) });
}
