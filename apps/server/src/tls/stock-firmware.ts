import { X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import tls from 'node:tls';
import type { StockFirmwareProblem } from '@sdc/contracts';
import { isChainTrusted } from './certificate-chain';

const STOCK_FIRMWARE_PORT = 443;
export const STOCK_FIRMWARE_ALPN_PROTOCOL = 'x-amzn-mqtt-ca';

const LOOPBACK_HOST_PATTERN = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|::1?)$/;

/** Parsed on first use, which takes tens of milliseconds. */
let publicRoots: X509Certificate[] | undefined;

function matchesHost(certificate: X509Certificate, host: string): boolean {
  return (isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host)) !== undefined;
}

/**
 * Lists why unmodified firmware cannot use an endpoint that presents `chain`, which is empty if it
 * is unknown. Node's root certificates and ESP-IDF's bundle both derive from Mozilla's list.
 */
export function findStockFirmwareProblems(
  { host, port }: { host: string; port: number },
  chain: X509Certificate[],
): StockFirmwareProblem[] {
  publicRoots ??= tls.rootCertificates.map((pem) => new X509Certificate(pem));
  const [leaf] = chain;
  const problems: StockFirmwareProblem[] = [];
  if (port !== STOCK_FIRMWARE_PORT) problems.push('port_not_443');
  if (leaf && !isChainTrusted(chain, publicRoots)) problems.push('certificate_not_trusted');
  if (leaf && !matchesHost(leaf, host)) problems.push('certificate_host_mismatch');
  if (LOOPBACK_HOST_PATTERN.test(host)) problems.push('host_is_loopback');
  return problems;
}
