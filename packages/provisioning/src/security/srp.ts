import { mod, pow } from '@noble/curves/abstract/modular.js';
import {
  bytesToNumberBE,
  concatBytes,
  hexToNumber,
  numberToBytesBE,
  numberToVarBytesBE,
} from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { encodeUtf8 } from '../utf8';
import { xorBytes } from './ciphers';

// SRP-6a with SHA-512. Leading zeros are padded or stripped exactly where the firmware does it,
// which general SRP libraries do not match.

/** N of the 3072-bit group in RFC 5054, appendix A. */
export const SRP_PRIME = hexToNumber(
  'ffffffffffffffffc90fdaa22168c234c4c6628b80dc1cd129024e088a67cc74' +
    '020bbea63b139b22514a08798e3404ddef9519b3cd3a431b302b0a6df25f1437' +
    '4fe1356d6d51c245e485b576625e7ec6f44c42e9a637ed6b0bff5cb6f406b7ed' +
    'ee386bfb5a899fa5ae9f24117c4b1fe649286651ece45b3dc2007cb8a163bf05' +
    '98da48361c55d39a69163fa8fd24cf5f83655d23dca3ad961c62f356208552bb' +
    '9ed529077096966d670c354e4abc9804f1746c08ca18217c32905e462e36ce3b' +
    'e39e772c180e86039b2783a2ec07a28fb5c55df06f4c52c9de2bcbf695581718' +
    '3995497cea956ae515d2261898fa051015728e5a8aaac42dad33170d04507a33' +
    'a85521abdf1cba64ecfb850458dbef0a8aea71575d060c7db3970f85a6e1e4c7' +
    'abf5ae8cdb0933d71e8c94e04a25619dcee3d2261ad2ee6bf12ffa06d98a0864' +
    'd87602733ec86a64521f2b18177b200cbbe117577a615d6c770988c0bad946e2' +
    '08e24fa074e5ab3143db5bfce0fd108e4b82d120a93ad2caffffffffffffffff',
);
export const SRP_GENERATOR = 5n;
const PRIME_LENGTH = 384;

interface SrpCredentials {
  username: string;
  pop: string;
  salt: Uint8Array;
}

/** A and B, exactly as they were transmitted. */
interface SrpPublicKeys {
  clientPublicKey: Uint8Array;
  devicePublicKey: Uint8Array;
}

function hashBytes(...parts: Uint8Array[]): Uint8Array {
  return sha512(concatBytes(...parts));
}

function padNumber(value: bigint): Uint8Array {
  return numberToBytesBE(value, PRIME_LENGTH);
}

function hashNumbers(...values: bigint[]): bigint {
  return bytesToNumberBE(hashBytes(...values.map(padNumber)));
}

/** k = H(N, PAD(g)) */
export function computeMultiplier(): bigint {
  return hashNumbers(SRP_PRIME, SRP_GENERATOR);
}

/** u = H(PAD(A), PAD(B)) */
export function computeScrambler({ clientPublicKey, devicePublicKey }: SrpPublicKeys): bigint {
  return hashNumbers(bytesToNumberBE(clientPublicKey), bytesToNumberBE(devicePublicKey));
}

/** x = H(s, H(I, ":", p)) */
function hashCredentials({ username, pop, salt }: SrpCredentials): bigint {
  return bytesToNumberBE(hashBytes(salt, hashBytes(encodeUtf8(`${username}:${pop}`))));
}

/** v = g^x */
export function computeVerifier(credentials: SrpCredentials): bigint {
  return pow(SRP_GENERATOR, hashCredentials(credentials), SRP_PRIME);
}

/** PAD(A), with A = g^a */
export function computeClientPublicKey(privateKey: bigint): Uint8Array {
  return padNumber(pow(SRP_GENERATOR, privateKey, SRP_PRIME));
}

/** S = (B - k·v)^(a + u·x) */
export function computeClientSharedSecret(
  privateKey: bigint,
  exchange: SrpCredentials & SrpPublicKeys,
): bigint {
  const devicePublicKey = bytesToNumberBE(exchange.devicePublicKey);
  if (devicePublicKey % SRP_PRIME === 0n) {
    throw new RangeError(
      `SRP public key is a multiple of N: devicePublicKey=0x${devicePublicKey.toString(16)}`,
    );
  }
  const unblindedPublicKey = mod(
    devicePublicKey - computeMultiplier() * computeVerifier(exchange),
    SRP_PRIME,
  );
  return pow(
    unblindedPublicKey,
    privateKey + computeScrambler(exchange) * hashCredentials(exchange),
    SRP_PRIME,
  );
}

/** K = H(S); client proof M = H(H(N) xor H(PAD(g)), H(I), s, A, B, K); device proof H(A, M, K). */
export function deriveKeyAndProofs(
  sharedSecret: bigint,
  { username, salt, clientPublicKey, devicePublicKey }: Omit<SrpCredentials, 'pop'> & SrpPublicKeys,
): { sessionKey: Uint8Array; clientProof: Uint8Array; deviceProof: Uint8Array } {
  const sessionKey = hashBytes(numberToVarBytesBE(sharedSecret));
  const clientProof = hashBytes(
    xorBytes(hashBytes(padNumber(SRP_PRIME)), hashBytes(padNumber(SRP_GENERATOR))),
    hashBytes(encodeUtf8(username)),
    salt,
    clientPublicKey,
    devicePublicKey,
    sessionKey,
  );
  const deviceProof = hashBytes(clientPublicKey, clientProof, sessionKey);
  return { sessionKey, clientProof, deviceProof };
}
