import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { z } from 'zod';
import { readSetting } from '../stack/read-setting';
import { getErrorCode, LaunchError } from './run-launcher';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];
const WILDCARD_HOSTS = ['0.0.0.0', '::'];
const portSchema = z.coerce.number().int().min(1).max(65_535);

function getPublicHost(host: string): string {
  if (LOOPBACK_HOSTS.includes(host)) return 'localhost';
  if (!WILDCARD_HOSTS.includes(host)) return isIPv6(host) ? `[${host}]` : host;
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

export function readHostSetting() {
  const host = readSetting('HOST') ?? '127.0.0.1';
  return { host, publicHost: getPublicHost(host), isLanEnabled: !LOOPBACK_HOSTS.includes(host) };
}

/** Returns the port in the environment variable `settingName`, after checking that it is free. */
export async function readPortSetting(
  settingName: string,
  defaultPort: number,
  host: string,
): Promise<number> {
  const setting = readSetting(settingName) ?? defaultPort;
  const port = portSchema.safeParse(setting).data;
  if (port === undefined) {
    throw new LaunchError(
      `${settingName}=${setting} is not a port.`,
      `Set ${settingName} to a number from 1 to 65535.`,
    );
  }
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const code = getErrorCode(error);
    throw code === 'EADDRINUSE'
      ? new LaunchError(
          `Port ${port} is already in use.`,
          `Stop the program that uses it, or set ${settingName} to a free port.`,
        )
      : new LaunchError(
          `Cannot listen on ${host}, port ${port} (${String(code)}).`,
          `Set HOST to an address of this computer and ${settingName} to a port above 1023.`,
        );
  }
  await once(server.close(), 'close');
  return port;
}
