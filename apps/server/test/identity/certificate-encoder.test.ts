import 'reflect-metadata';
import { KeyObject, subtle, X509Certificate } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeCertificate } from '../../src/modules/identities/certificate-encoder';
import {
  generateSerialNumber,
  UNLIMITED_VALIDITY,
} from '../../src/modules/identities/certificate-order';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

const timeArbitrary = fc.oneof(
  fc.constantFrom(...Object.values(UNLIMITED_VALIDITY)),
  fc.nat(4_000_000_000).map((seconds) => new Date(seconds * 1000)),
);

it('signs the same bytes as the generator of @peculiar/x509', async () => {
  const { publicKey, privateKey } = await subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const issuer = new x509.Name('CN=Test CA');
  const compareEncoders = async (commonName, extensionSize, times) => {
    const [notBefore, notAfter] = times.toSorted((left, right) => left - right);
    const fields = { serialNumber: generateSerialNumber(), notBefore, notAfter };
    const subject = new x509.Name([{ CN: [commonName] }]);
    const extension = new x509.Extension('1.2.3.4', false, new Uint8Array(extensionSize));

    const certificate = encodeCertificate(
      {
        ...fields,
        issuer: Buffer.from(issuer.toArrayBuffer()),
        subject: Buffer.from(subject.toArrayBuffer()),
        publicKey: KeyObject.from(publicKey).export({ type: 'spki', format: 'der' }),
        extensions: [Buffer.from(extension.rawData)],
      },
      KeyObject.from(privateKey),
    );

    const expectedCertificate = await x509.X509CertificateGenerator.create({
      ...fields,
      issuer,
      subject,
      publicKey,
      extensions: [extension],
      signingKey: privateKey,
      signingAlgorithm: ALGORITHM,
    });
    expect(Buffer.from(new x509.X509Certificate(certificate).tbs).toString('hex')).toBe(
      Buffer.from(expectedCertificate.tbs).toString('hex'),
    );
    expect(new X509Certificate(certificate).verify(KeyObject.from(publicKey))).toBe(true);
  };

  await fc.assert(
    fc.asyncProperty(
      fc.stringMatching(/^[\w.-]{1,46}$/),
      fc.integer({ min: 1, max: 300 }),
      fc.tuple(timeArbitrary, timeArbitrary),
      compareEncoders,
    ),
  );
});
