import { addAbortListener } from 'node:events';
import acme, { type Authorization, type Client } from 'acme-client';
import type { Logger } from 'pino';
import type { AcmeConfig } from '../../../platform/config/acme-config';
import type { TlsCredentials } from '../../../platform/tls/server-certificate';
import type { AcmeStore } from '../../identities';
import { toTaskError } from '../task-error';
import { createAlpnSolver, createDnsSolver, type ChallengeSolver } from './challenge-solvers';
import { sendRequest } from './send-request';

/** The oldest root of Let's Encrypt, and so the one in most firmware. Other CAs ignore it. */
const PREFERRED_ROOT_NAME = 'ISRG Root X1';
const STATUS_POLL_OPTIONS = { backoffMin: 500, backoffMax: 10_000, backoffAttempts: 20 };

interface OrderContext {
  acmeStore: AcmeStore;
  logger: Logger;
  stopSignal: AbortSignal;
}

/**
 * The library's own transport has no timeout, sleeps through a `Retry-After` of days, and reports a
 * network failure as a TypeError without its cause.
 */
function installTransport(signal: AbortSignal): void {
  acme.axios.defaults.adapter = async (config) => {
    const { status, headers, text } = await sendRequest(new URL(config.url ?? ''), {
      method: config.method,
      headers: config.headers.toJSON(true),
      body: config.data as string | undefined,
      signal,
    });
    return { config, status, statusText: '', headers: Object.fromEntries(headers), data: text };
  };
}

/** The library's polling takes no signal, and must not delay a shutdown. */
function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const listener = addAbortListener(signal, () => reject(new Error('Order was aborted')));
    void promise.then(resolve, reject).finally(() => listener[Symbol.dispose]());
  });
}

async function loadAccountKey(acmeStore: AcmeStore): Promise<string> {
  const storedKey = await acmeStore.findSecret('accountKey');
  if (storedKey !== undefined) return storedKey;
  const accountKey = (await acme.crypto.createPrivateEcdsaKey()).toString();
  await acmeStore.saveSecret('accountKey', accountKey);
  return accountKey;
}

async function completeAuthorization(
  client: Client,
  authorization: Authorization,
  solver: ChallengeSolver,
  { logger, stopSignal }: OrderContext,
): Promise<void> {
  const host = authorization.identifier.value;
  const challenge = authorization.challenges.find(({ type }) => type === solver.type);
  if (!challenge) throw new Error(`CA offers no such challenge: type=${solver.type}, host=${host}`);
  const keyAuthorization = await client.getChallengeKeyAuthorization(challenge);
  const removeResponse = await solver.publishResponse(authorization, keyAuthorization);
  try {
    await solver.waitUntilVisible?.(host, keyAuthorization);
    await client.completeChallenge(challenge);
    await rejectOnAbort(client.waitForValidStatus(challenge), stopSignal);
  } catch (error) {
    throw toTaskError(error, solver.describeRemedy(host));
  } finally {
    await removeResponse().catch((error: unknown) => {
      logger.warn({ err: error, host }, 'Removing the challenge response failed');
    });
  }
}

/** Runs one order (RFC 8555) for all hosts. */
export async function orderCertificate(
  { directoryUrl, dns, email, hosts }: AcmeConfig,
  context: OrderContext,
): Promise<TlsCredentials> {
  const { acmeStore, logger, stopSignal } = context;
  const solver = dns ? createDnsSolver(dns, logger, stopSignal) : createAlpnSolver(acmeStore);
  installTransport(stopSignal);
  const accountKey = await loadAccountKey(acmeStore);
  const client = new acme.Client({ directoryUrl, accountKey, ...STATUS_POLL_OPTIONS });
  await client.createAccount({ termsOfServiceAgreed: true, contact: [`mailto:${email}`] });

  const identifiers = hosts.map((value) => ({ type: 'dns', value }));
  const order = await client.createOrder({ identifiers });
  // One at a time: DuckDNS holds one TXT record, and the store one challenge certificate.
  for (const authorization of await client.getAuthorizations(order)) {
    if (authorization.status === 'valid') continue;
    await completeAuthorization(client, authorization, solver, context);
  }

  // An RSA key gets the shorter chain, without the P-384 signatures that an ESP32 verifies slowly.
  const [key, request] = await acme.crypto.createCsr({ altNames: hosts, keySize: 2048 });
  await rejectOnAbort(client.waitForValidStatus(order), stopSignal);
  const finalOrder = await client.finalizeOrder(order, request);
  const cert = await rejectOnAbort(
    client.getCertificate(finalOrder, PREFERRED_ROOT_NAME),
    stopSignal,
  );
  return { cert, key: key.toString() };
}
