import { SAMPLE_SERVER_INFO } from '@sdc/dev/fakes/fake-server-service';
import { OWNER, SAMPLE_SERVER_URL } from '@sdc/dev/fakes/sample-users';
import { normalizeServerAddress } from '../../src/services/server/server-address';
import { fc } from '../support/fast-check';
import { createTestClient, enableFakeTimers, failRequest, replyJson } from './support/test-client';

enableFakeTimers();

function getOriginOrErrorCode(address) {
  try {
    return normalizeServerAddress(address);
  } catch (error) {
    return error.code;
  }
}

describe('normalizeServerAddress', () => {
  it.each([
    [' Home.Example.COM ', 'https://home.example.com'],
    ['home. example. com', 'https://home.example.com'],
    ['HTTPS://home.example.com:443/sign-in?next=/#top', 'https://home.example.com'],
    ['\u200Bhome.example.com:8443/\n', 'https://home.example.com:8443'],
    ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
    ['１９２.１６８.１.２０：３０００', 'http://192.168.1.20:3000'],
    ['192.168.1.20:443', 'https://192.168.1.20'],
    ['https://10.0.0.2', 'https://10.0.0.2'],
    ['RaspberryPi.local:3000', 'http://raspberrypi.local:3000'],
    ['localhost:3000', 'http://localhost:3000'],
    ['[fd00::1]:3000', 'http://[fd00::1]:3000'],
    ['http://home.example.com', 'insecure_address'],
    ['http://192.168.1.20.example.com', 'insecure_address'],
    ['http://pi.local.example.com', 'insecure_address'],
    ['http://[2001:db8::1]', 'insecure_address'],
    ['http://[::ffff:203.0.113.7]', 'insecure_address'],
    ['', 'invalid_address'],
    ['my server', 'invalid_address'],
    ['ftp://home.example.com', 'invalid_address'],
    ['home.example.com:99999', 'invalid_address'],
    ['owner@example.com', 'invalid_address'],
    ['http://10.0.0.2@example.com', 'invalid_address'],
  ])('maps %j to %s', (address, expectedResult) => {
    expect(getOriginOrErrorCode(address)).toBe(expectedResult);
  });

  it('accepts plain HTTP for exactly the private, link-local and loopback IPv4 ranges', () => {
    const octet = fc.oneof(
      fc.nat(255),
      fc.constantFrom(10, 15, 16, 31, 32, 127, 168, 169, 172, 192, 254),
    );
    fc.assert(
      fc.property(fc.tuple(octet, octet, octet, octet), (octets) => {
        const host = octets.join('.');
        const isLocal = /^(10|127|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\./.test(host);
        expect(getOriginOrErrorCode(`http://${host}`)).toBe(
          isLocal ? `http://${host}` : 'insecure_address',
        );
      }),
      { numRuns: 1000 },
    );
  });

  it('never selects plain HTTP for a public domain', () => {
    fc.assert(
      fc.property(
        fc.domain().filter((domain) => !domain.endsWith('.local')),
        (domain) => {
          expect(getOriginOrErrorCode(domain)).toBe(`https://${domain}`);
          expect(getOriginOrErrorCode(`http://${domain}`)).toBe('insecure_address');
        },
      ),
    );
  });

  it('refuses any text with a code or returns an origin that normalizes to itself', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.webUrl()), (address) => {
        const result = getOriginOrErrorCode(address);
        if (result.startsWith('http')) expect(normalizeServerAddress(result)).toBe(result);
        else expect(['invalid_address', 'insecure_address']).toContain(result);
      }),
    );
  });
});

describe('ServerService', () => {
  it('uses the origin of the page in a browser', async () => {
    const { serverService } = await createTestClient({ isBrowser: true }).launchApp();
    expect(serverService.canSelectServer).toBe(false);
    expect(serverService.state.getState()).toEqual({
      url: SAMPLE_SERVER_URL,
      info: SAMPLE_SERVER_INFO,
    });
  });

  it('restores the selected server and its info without the network', async () => {
    const client = createTestClient();
    await (await client.launchApp()).serverService.selectServer('Home.example.com');
    client.isOnline = false;
    const { serverService } = await client.launchApp();
    expect(serverService.state.getState()).toEqual({
      url: SAMPLE_SERVER_URL,
      info: SAMPLE_SERVER_INFO,
    });
  });

  it.each([
    ['no response', failRequest, 'server_unreachable'],
    ['a gateway error', () => new Response('', { status: 502 }), 'server_unreachable'],
    ['a web page', () => new Response('<html></html>'), 'unrecognized_server'],
    ['another product', () => replyJson({ product: 'router' }), 'unrecognized_server'],
  ])('sends no password to an address that answers with %s', async (_title, reply, code) => {
    const client = createTestClient();
    client.routes['GET /api/server-info'] = reply;
    const app = await client.launchApp();
    await expect(app.serverService.selectServer(SAMPLE_SERVER_URL)).rejects.toMatchObject({ code });
    await expect(app.signInAs(OWNER)).rejects.toThrow('No server is selected');
    expect(client.listRequests('POST /auth/signin')).toEqual([]);
  });

  it('replaces a stored address that redirects, and sends it no further password', async () => {
    const client = createTestClient();
    const firstApp = await client.launchApp();
    await firstApp.serverService.selectServer('192.168.1.20');
    await firstApp.signInAs(OWNER);
    client.routes['GET /api/server-info'] = () =>
      Object.defineProperty(replyJson(SAMPLE_SERVER_INFO), 'url', { value: SAMPLE_SERVER_URL });

    const app = await client.launchApp();
    expect(app.getAuthState().status).toBe('signedOut');
    await app.signInAs(OWNER);

    const [, request] = client.listRequests('POST /auth/signin');
    expect(request.url).toBe(`${SAMPLE_SERVER_URL}/auth/signin`);
    expect((await client.launchApp()).getAuthState().status).toBe('signedIn');
  });

  it('stores the target of a redirect, unless it is plain HTTP to a public host', async () => {
    const client = createTestClient();
    const { serverService } = await client.launchApp();
    function redirectTo(url) {
      client.routes['GET /api/server-info'] = () =>
        Object.defineProperties(replyJson(SAMPLE_SERVER_INFO), {
          url: { value: url },
        });
      return serverService.selectServer('192.168.1.20');
    }
    await redirectTo(`${SAMPLE_SERVER_URL}/api/server-info`);
    await expect(redirectTo('http://example.com')).rejects.toMatchObject({
      code: 'insecure_address',
    });
    expect(serverService.state.getState().url).toBe(SAMPLE_SERVER_URL);
  });
});
