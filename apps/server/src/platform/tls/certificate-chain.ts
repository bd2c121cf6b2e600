import { X509Certificate } from 'node:crypto';

const CERTIFICATE_PATTERN = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

export function parseCertificateChain(pem: string): X509Certificate[] {
  return Array.from(pem.matchAll(CERTIFICATE_PATTERN), ([block]) => new X509Certificate(block));
}

export function isSignedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

export function isWithinValidity({ validFrom, validTo }: X509Certificate): boolean {
  return Date.parse(validFrom) <= Date.now() && Date.now() <= Date.parse(validTo);
}

/**
 * True if `chain`, leaf first, leads through unexpired certificates to one of `roots`. Like ESP-IDF's
 * bundle, and unlike a browser, this looks up only the issuer of the topmost certificate.
 */
export function isChainTrusted(chain: X509Certificate[], roots: X509Certificate[]): boolean {
  const [certificate, issuer] = chain;
  if (certificate === undefined || !isWithinValidity(certificate)) return false;
  return issuer !== undefined && isSignedBy(certificate, issuer)
    ? isChainTrusted(chain.slice(1), roots)
    : roots.some((root) => isSignedBy(certificate, root));
}
