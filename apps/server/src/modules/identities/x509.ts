import 'reflect-metadata';
import { createPublicKey, KeyObject, randomBytes, subtle, type X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import * as x509 from '@peculiar/x509';
import { DAY_MS } from '../../platform/clock';
import { PRODUCT_NAME } from '../../platform/config/config';
import { generateSerialNumber, UNLIMITED_VALIDITY } from './certificate-order';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** Apple's platforms refuse a server certificate that is valid for more than 825 days. */
const SERVER_VALIDITY_MS = 820 * DAY_MS;

export interface KeyAndCertificate {
  certificatePem: string;
  privateKeyPem: string;
}

export interface CertificateSubject {
  commonName: string;
  publicKey: KeyObject;
  /** Makes a server certificate for these names and addresses instead of a client certificate. */
  serverHosts?: string[];
  /** The certificate that the new one replaces. */
  previousCertificate?: X509Certificate;
}

/** Uses the system time, against which TLS validates, and tolerates a peer whose clock is behind. */
function getServerValidity() {
  return {
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + SERVER_VALIDITY_MS),
  };
}

export async function createAuthority(): Promise<KeyAndCertificate> {
  const keys = await subtle.generateKey(KEY_ALGORITHM, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: [{ CN: [`${PRODUCT_NAME} CA ${randomBytes(4).toString('hex')}`] }],
    keys,
    signingAlgorithm: KEY_ALGORITHM,
    ...UNLIMITED_VALIDITY,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  const privateKeyPem = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { certificatePem: `${certificate.toString()}\n`, privateKeyPem: privateKeyPem.toString() };
}

function importSigningKey({ privateKeyPem }: KeyAndCertificate) {
  const key = x509.PemConverter.decodeFirst(privateKeyPem);
  return subtle.importKey('pkcs8', key, KEY_ALGORITHM, false, ['sign']);
}

/** Keeps the name and the key, so issued certificates and embedded copies of the CA still work. */
export async function reissueAuthority(authority: KeyAndCertificate): Promise<string> {
  const { subjectName, publicKey, extensions } = new x509.X509Certificate(authority.certificatePem);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: subjectName,
    issuer: subjectName,
    publicKey,
    signingKey: await importSigningKey(authority),
    signingAlgorithm: KEY_ALGORITHM,
    ...UNLIMITED_VALIDITY,
    extensions,
  });
  return `${certificate.toString()}\n`;
}

function buildServerExtensions(serverHosts: string[]): x509.Extension[] {
  return [
    new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
    new x509.SubjectAlternativeNameExtension([
      // Mbed TLS before 3.5 compares an IP address only with the DNS names.
      ...serverHosts.map((value) => ({ type: 'dns' as const, value })),
      ...serverHosts.filter(isIP).map((value) => ({ type: 'ip' as const, value })),
    ]),
  ];
}

/** Returns the certificate as PEM. */
export type CertificateSigner = (subject: CertificateSubject) => Promise<string>;

export async function createCertificateSigner(
  authority: KeyAndCertificate,
): Promise<CertificateSigner> {
  const issuer = new x509.X509Certificate(authority.certificatePem);
  const signingKey = await importSigningKey(authority);
  const commonExtensions = [
    new x509.BasicConstraintsExtension(false, undefined, true),
    new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
    await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
  ];
  const clientExtensions = [new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.clientAuth])];
  return async ({ commonName, publicKey, serverHosts, previousCertificate }) => {
    const usageExtensions = serverHosts ? buildServerExtensions(serverHosts) : clientExtensions;
    const certificate = await x509.X509CertificateGenerator.create({
      subject: [{ CN: [commonName] }],
      issuer: issuer.subjectName,
      publicKey: publicKey.export({ type: 'spki', format: 'der' }),
      signingKey,
      signingAlgorithm: KEY_ALGORITHM,
      serialNumber: generateSerialNumber(previousCertificate),
      ...(serverHosts ? getServerValidity() : UNLIMITED_VALIDITY),
      extensions: [...commonExtensions, ...usageExtensions],
    });
    return `${certificate.toString()}\n`;
  };
}

/** Throws unless the request is signed with its own key. Requested extensions are ignored. */
export async function parseCertificateRequest(csrPem: string): Promise<CertificateSubject> {
  const request = new x509.Pkcs10CertificateRequest(csrPem);
  if (!(await request.verify()))
    throw new Error(`Signature does not match the public key: subject=${request.subject}`);
  const key = Buffer.from(request.publicKey.rawData);
  return {
    commonName: request.subjectName.getField('CN').join(),
    publicKey: createPublicKey({ key, type: 'spki', format: 'der' }),
  };
}
