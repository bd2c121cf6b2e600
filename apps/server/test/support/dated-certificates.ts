import 'reflect-metadata';
import { subtle } from 'node:crypto';
import { PemConverter, X509Certificate, X509CertificateGenerator } from '@peculiar/x509';
import { compactDecrypt } from 'jose';
import { describeCertificate } from '../../src/modules/identities/identities.repository';
import { DAY_MS } from '../../src/platform/clock';
import { deriveKey } from '../../src/platform/config/config';
import { P256_ALGORITHM } from './test-certificates';

/** Issues `certificatePem` again as version 0.1.0 did when its clock was `offsetMs` ahead. */
export async function issueDatedCertificate(
  { pool, settings },
  certificatePem,
  offsetMs,
  overrides = {},
) {
  const [authority] = (await pool.query('select * from certificate_authority')).rows;
  const encryptionKey = deriveKey(settings.APP_SECRET, 'certificate-authority');
  const { plaintext } = await compactDecrypt(authority.encrypted_private_key, encryptionKey);
  const key = PemConverter.decodeFirst(Buffer.from(plaintext).toString());
  const { subjectName, issuerName, publicKey, extensions } = new X509Certificate(certificatePem);
  const certificate = await X509CertificateGenerator.create({
    subject: subjectName,
    issuer: issuerName,
    publicKey,
    extensions,
    notBefore: new Date(Date.now() + offsetMs - DAY_MS),
    notAfter: new Date(Date.now() + offsetMs + 36_500 * DAY_MS),
    signingKey: await subtle.importKey('pkcs8', key, P256_ALGORITHM, false, ['sign']),
    signingAlgorithm: P256_ALGORITHM,
    ...overrides,
  });
  return `${certificate.toString()}\n`;
}

export async function storeNodeCertificate({ pool }, { nodeId, cert }) {
  await pool.query(
    'update node_identities set certificate_pem = $2, certificate_fingerprint = $3 where id = $1',
    [nodeId, cert, describeCertificate(cert).certificateFingerprint],
  );
}
