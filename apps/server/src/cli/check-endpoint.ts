import type { StockFirmwareProblem } from '@sdc/contracts';
import { probeEndpoint, type ProbeStep } from '../modules/admin';
import { findStockFirmwareProblems } from '../modules/identities';
import { CommandError, type CommandContext } from './command-context';

const MESSAGE_BY_FAILED_STEP: Record<ProbeStep, string> = {
  tcp: 'No TCP connection. Check that the server runs, and check DNS, firewall and port forwarding.',
  tls: 'The TLS 1.2 handshake failed. A proxy must pass this connection through without decrypting it.',
  mqtt: "The MQTT connection was not accepted. The port must lead to this server's HTTPS_PORT or MQTT_PORT, with no proxy that decrypts it.",
};

const MESSAGE_BY_PROBLEM: Record<StockFirmwareProblem, string> = {
  port_not_443:
    'The port is not 443. Set HTTPS_PORT=443, or forward port 443 and set MQTT_PUBLIC_PORT=443.',
  certificate_not_trusted:
    "The certificate has expired or its chain does not end at a public root that the firmware embeds. Set ACME_EMAIL and read the server's log, or set TLS_CERT_FILE to the full chain from a common CA such as Let's Encrypt.",
  certificate_host_mismatch: 'The certificate does not name MQTT_PUBLIC_HOST.',
  host_is_loopback:
    'The host is a loopback address. Set PUBLIC_URL or MQTT_PUBLIC_HOST to a name that boards can reach.',
};

export async function checkEndpoint({ modules, config, printLine }: CommandContext) {
  const { identityService } = modules.identities;
  const endpoint = { host: config.mqttPublicHost, port: config.mqttPublicPort };
  const { chain, failure } = await identityService.runWithTemporaryIdentity((credentials) =>
    probeEndpoint(endpoint, credentials),
  );

  const messages = findStockFirmwareProblems(endpoint, chain).map(
    (name) => MESSAGE_BY_PROBLEM[name],
  );
  const address = `host=${endpoint.host}, port=${endpoint.port}`;
  if (failure) messages.unshift(`${MESSAGE_BY_FAILED_STEP[failure.step]} (${failure.reason})`);
  else printLine(`The broker accepts nodes: ${address}`);
  if (messages.length > 0) {
    throw new CommandError(
      [`Unmodified firmware cannot connect: ${address}`, ...messages].join('\n- '),
    );
  }
  printLine('Unmodified firmware can connect.');
}
