import 'reflect-metadata';
import {
  Pkcs10CertificateRequestGenerator,
  SubjectAlternativeNameExtension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { constants, KeyObject, randomBytes, sign, webcrypto } from 'node:crypto';
import type { Firmware } from './firmware-profiles';
import type { NodeCredentials } from './flash';

const KEY_ALGORITHMS = {
  ec: { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' },
  rsa: {
    name: 'RSASSA-PKCS1-v1_5',
    modulusLength: 2048,
    publicExponent: Uint8Array.of(1, 0, 1),
    hash: 'SHA-256',
  },
};

async function generateSubject(commonName: string, keyType: Firmware['keyType']) {
  const signingAlgorithm = KEY_ALGORITHMS[keyType];
  const keys = await webcrypto.subtle.generateKey(signingAlgorithm, true, ['sign', 'verify']);
  const privateKey = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return {
    subject: { name: [{ CN: [commonName] }], keys, signingAlgorithm },
    privateKeyPem: privateKey.toString(),
  };
}

export async function createCertificateRequest(nodeId: string, keyType: Firmware['keyType']) {
  const { subject, privateKeyPem } = await generateSubject(nodeId, keyType);
  const request = await Pkcs10CertificateRequestGenerator.create(subject);
  return { csr: `${request.toString('pem')}\n`, privateKeyPem };
}

/** Creates the credentials of a board that was claimed for another server. */
export async function createForeignCredentials(): Promise<NodeCredentials> {
  const nodeId = randomBytes(11).toString('hex');
  const { subject, privateKeyPem } = await generateSubject(nodeId, 'ec');
  const certificate = await X509CertificateGenerator.createSelfSigned(subject);
  const certificatePem = certificate.toString('pem');
  return { nodeId, mqttHost: 'mqtt.other-server.invalid', certificatePem, privateKeyPem };
}

/** Creates the self-signed credentials of a TLS server. */
export async function createServerCredentials(ipAddress: string) {
  const { subject, privateKeyPem } = await generateSubject(ipAddress, 'ec');
  const extensions = [new SubjectAlternativeNameExtension([{ type: 'ip', value: ipAddress }])];
  const certificate = await X509CertificateGenerator.createSelfSigned({ ...subject, extensions });
  return { cert: certificate.toString('pem'), key: privateKeyPem };
}

/** Signs with ECDSA in DER or with RSA-PSS, according to the key. */
export function signChallenge(challenge: Uint8Array, privateKeyPem: string): Buffer {
  return sign('sha256', challenge, {
    key: privateKeyPem,
    padding: constants.RSA_PKCS1_PSS_PADDING,
    saltLength: constants.RSA_PSS_SALTLEN_DIGEST,
  });
}
