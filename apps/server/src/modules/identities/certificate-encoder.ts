import { sign, type KeyObject } from 'node:crypto';

const TAG = {
  integer: 0x02,
  bitString: 0x03,
  utcTime: 0x17,
  generalizedTime: 0x18,
  sequence: 0x30,
  extensions: 0xa3,
};
const VERSION_3 = Buffer.from('a003020102', 'hex');
const ECDSA_WITH_SHA256 = Buffer.from('300a06082a8648ce3d040302', 'hex');
const FIRST_GENERALIZED_TIME_YEAR = 2050;

/** The buffers hold DER. */
interface CertificateFields {
  /** Hexadecimal, with a first byte from 01 to 7f. */
  serialNumber: string;
  issuer: Buffer;
  notBefore: Date;
  notAfter: Date;
  subject: Buffer;
  publicKey: Buffer;
  extensions: Buffer[];
}

/** Throws for content of more than 65,535 bytes. */
function encodeElement(tag: number, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts);
  if (content.length < 0x80) return Buffer.concat([Buffer.of(tag, content.length), content]);
  const lengthBytes = Buffer.alloc(content.length > 0xff ? 2 : 1);
  lengthBytes.writeUIntBE(content.length, 0, lengthBytes.length);
  return Buffer.concat([Buffer.of(tag, 0x80 | lengthBytes.length), lengthBytes, content]);
}

function encodeTime(time: Date): Buffer {
  const text = time.toISOString().replace(/[-:T]|\.\d+/g, '');
  return time.getUTCFullYear() < FIRST_GENERALIZED_TIME_YEAR
    ? encodeElement(TAG.utcTime, Buffer.from(text.slice(2)))
    : encodeElement(TAG.generalizedTime, Buffer.from(text));
}

/**
 * Joins encoded fields as in RFC 5280, section 4.1, and signs them with an EC key. The generator
 * of @peculiar/x509 parses and encodes each field again, which dominates a run of many boards.
 */
export function encodeCertificate(fields: CertificateFields, signingKey: KeyObject): Buffer {
  const signedData = encodeElement(
    TAG.sequence,
    VERSION_3,
    encodeElement(TAG.integer, Buffer.from(fields.serialNumber, 'hex')),
    ECDSA_WITH_SHA256,
    fields.issuer,
    encodeElement(TAG.sequence, encodeTime(fields.notBefore), encodeTime(fields.notAfter)),
    fields.subject,
    fields.publicKey,
    encodeElement(TAG.extensions, encodeElement(TAG.sequence, ...fields.extensions)),
  );
  const unusedBitCount = Buffer.of(0);
  const signature = encodeElement(
    TAG.bitString,
    unusedBitCount,
    sign('sha256', signedData, signingKey),
  );
  return encodeElement(TAG.sequence, signedData, ECDSA_WITH_SHA256, signature);
}
