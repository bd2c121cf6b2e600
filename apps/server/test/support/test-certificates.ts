import 'reflect-metadata';
import { KeyObject, subtle } from 'node:crypto';
import {
  Pkcs10CertificateRequestGenerator,
  X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { connectAsync } from 'mqtt';
import { onTestFinished } from 'vitest';

export const P256_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
export const RSA_ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
  hash: 'SHA-256',
};

export async function createCertificateRequest(commonName, signingAlgorithm = P256_ALGORITHM) {
  const keys = await subtle.generateKey(signingAlgorithm, true, ['sign', 'verify']);
  const name = [{ CN: [commonName] }];
  const request = await Pkcs10CertificateRequestGenerator.create({ name, keys, signingAlgorithm });
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { csr: request.toString(), key };
}

/** Issues the subject and key of a CA certificate again, under another root. */
export async function crossSignCertificate(certificatePem) {
  const { subjectName, publicKey, extensions } = new X509Certificate(certificatePem);
  const { privateKey } = await subtle.generateKey(P256_ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: subjectName,
    issuer: 'CN=Retired root',
    publicKey,
    extensions,
    signingKey: privateKey,
    signingAlgorithm: P256_ALGORITHM,
  });
  return certificate.toString();
}

export async function claimIdentity(
  { api },
  macAddress = 'A0B1C2D3E4F5',
  algorithm = P256_ALGORITHM,
) {
  const { node_id: nodeId } = await api.initiateClaim({ body: { mac_addr: macAddress } });
  const { csr, key } = await createCertificateRequest(nodeId, algorithm);
  const response = await api.verifyClaim({ body: { csr } });
  return { nodeId, key, cert: response.certificate, csr, response };
}

/** Opens an MQTT connection that is closed when the current test ends. */
export async function connectIdentity(server, { nodeId, cert, key }, options = {}) {
  const client = await connectAsync(
    {
      protocol: 'mqtts',
      host: '127.0.0.1',
      port: server.mqttPort,
      maxVersion: 'TLSv1.2',
      ca: server.caCertificatePem,
      cert,
      key,
      clientId: nodeId,
      reconnectPeriod: 0,
      ...options,
    },
    undefined,
    false,
  );
  onTestFinished(() => void client.end(true));
  return client;
}

/** Connects the node and makes `user` its owner. Returns the connection. */
export async function associateIdentity(server, user, identity) {
  const { nodeId } = identity;
  const secretKey = `secret of ${user.id}`;
  const client = await connectIdentity(server, identity);
  const mapping = JSON.stringify({ node_id: nodeId, user_id: user.id, secret_key: secretKey });
  await client.publishAsync(`node/${nodeId}/user/mapping`, mapping, { qos: 1 });
  await user.api.createAssociation({ body: { method: 'secret', nodeId, secretKey } });
  return client;
}
