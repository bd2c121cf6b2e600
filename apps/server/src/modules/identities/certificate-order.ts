import { randomBytes, type X509Certificate } from 'node:crypto';

/** Firmware cannot renew a certificate, so a wrong clock must not affect its validity. */
export const UNLIMITED_VALIDITY = {
  notBefore: new Date(0),
  notAfter: new Date('9999-12-31T23:59:59Z'),
};

/** Keeps the encoding from dropping the leading zeros of the sequence number. */
const SERIAL_PREFIX = '01';
const SEQUENCE_DIGIT_COUNT = 12;

/** A certificate of version 0.1.0 has only its start of validity, and precedes all others. */
function getSequenceNumber({ serialNumber, validFrom }: X509Certificate): number {
  const notBeforeMs = Date.parse(validFrom);
  if (notBeforeMs !== 0) return notBeforeMs - 16 ** SEQUENCE_DIGIT_COUNT;
  return parseInt(serialNumber.slice(SERIAL_PREFIX.length).slice(0, SEQUENCE_DIGIT_COUNT), 16);
}

/** The result orders a certificate after `previousCertificate`, whatever the clock says. */
export function generateSerialNumber(previousCertificate?: X509Certificate): string {
  const previousNumber = previousCertificate ? getSequenceNumber(previousCertificate) : 0;
  const sequenceDigits = Math.max(Date.now(), previousNumber + 1).toString(16);
  const randomDigits = randomBytes(9).toString('hex');
  return SERIAL_PREFIX + sequenceDigits.padStart(SEQUENCE_DIGIT_COUNT, '0') + randomDigits;
}

export function isIssuedAfter(certificate: X509Certificate, other: X509Certificate): boolean {
  // A start of validity in the future came from a wrong clock, and proves no order.
  if (Date.parse(certificate.validFrom) > Date.now()) return false;
  return getSequenceNumber(certificate) > getSequenceNumber(other);
}
