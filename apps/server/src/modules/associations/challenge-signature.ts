import { constants, verify, type KeyObject } from 'node:crypto';

/** Accepts ECDSA in DER and RSA-PSS, whose salt length depends on the node's Mbed TLS version. */
export function verifyChallengeSignature(challenge: string, signature: Buffer, key: KeyObject) {
  const rsaOptions = {
    key,
    padding: constants.RSA_PKCS1_PSS_PADDING,
    saltLength: constants.RSA_PSS_SALTLEN_AUTO,
  };
  const options = key.asymmetricKeyType === 'rsa' ? rsaOptions : { key };
  return verify('sha256', Buffer.from(challenge), options, signature);
}
