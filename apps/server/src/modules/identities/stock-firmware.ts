import { X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import tls from 'node:tls';
import type { StockFirmwareProblem } from '@sdc/contracts';
import { isChainTrusted } from '../../platform/tls/certificate-chain';

const STOCK_FIRMWARE_PORT = 443;

const LOOPBACK_HOST_PATTERN = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|::1?)$/;

/** The examples embed only the common subset of ESP-IDF's bundle: the roots of these operators. */
const COMMON_ROOT_SUBJECT_PATTERN =
  /^O=(Amazon|COMODO|DigiCert|GlobalSign|GoDaddy|Google Trust|IdenTrust|Internet Security Research|Sectigo|Starfield|The USERTRUST)/m;

/** Parsed on first use, which takes tens of milliseconds. */
let firmwareRoots: X509Certificate[] | undefined;

/** Node's root certificates and ESP-IDF's bundle both derive from Mozilla's list. */
export function listFirmwareRoots(): X509Certificate[] {
  return (firmwareRoots ??= tls.rootCertificates
    .map((pem) => new X509Certificate(pem))
    .filter(({ subject }) => COMMON_ROOT_SUBJECT_PATTERN.test(subject)));
}

export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(host);
}

function matchesHost(certificate: X509Certificate, host: string): boolean {
  return (isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host)) !== undefined;
}

/** Lists why unmodified firmware cannot use an endpoint. `chain` is empty if it is unknown. */
export function findStockFirmwareProblems(
  { host, port }: { host: string; port: number },
  chain: X509Certificate[],
): StockFirmwareProblem[] {
  const [leaf] = chain;
  const problems: StockFirmwareProblem[] = [];
  if (port !== STOCK_FIRMWARE_PORT) problems.push('port_not_443');
  if (leaf && !isChainTrusted(chain, listFirmwareRoots())) problems.push('certificate_not_trusted');
  if (leaf && !matchesHost(leaf, host)) problems.push('certificate_host_mismatch');
  if (isLoopbackHost(host)) problems.push('host_is_loopback');
  return problems;
}
