import { generateKeyPair, X509Certificate } from 'node:crypto';
import { promisify } from 'node:util';
import type { Logger } from 'pino';
import { ConfigError } from '../../platform/config/config-error';
import { getErrorMessage, ServiceError } from '../../platform/errors';
import { SecretCipher } from '../../platform/secret-cipher';
import { isWithinValidity } from '../../platform/tls/certificate-chain';
import type { CertificateRepository } from './certificates.repository';
import type { CertificateSigner, CertificateSubject, KeyAndCertificate } from './x509';

export type { KeyAndCertificate };

const MIN_RSA_MODULUS_LENGTH = 2048;
/** The certificate of a larger key would not fit the firmware's buffer. */
const MAX_RSA_MODULUS_LENGTH = 4096;

/** The ASN.1 libraries stay out of memory until a certificate is issued. */
const importX509 = () => import('./x509');

function requireSupportedKey({ publicKey }: CertificateSubject): void {
  const { namedCurve, modulusLength = 0 } = publicKey.asymmetricKeyDetails ?? {};
  if (namedCurve === 'prime256v1') return;
  if (modulusLength >= MIN_RSA_MODULUS_LENGTH && modulusLength <= MAX_RSA_MODULUS_LENGTH) return;
  throw new Error(
    `Key must be P-256, or RSA with ${MIN_RSA_MODULUS_LENGTH} to ${MAX_RSA_MODULUS_LENGTH} bits`,
  );
}

/** The device CA. Its private key is stored encrypted under a key derived from APP_SECRET. */
export class CertificateService {
  private readonly cipher: SecretCipher;
  private authority: KeyAndCertificate | undefined;
  private signer: CertificateSigner | undefined;

  constructor(
    private readonly certificateRepository: CertificateRepository,
    appSecret: string,
    private readonly logger: Logger,
  ) {
    this.cipher = new SecretCipher(appSecret, 'certificate-authority');
  }

  /** Creates the CA on first use. Throws a `ConfigError` if APP_SECRET is not the original one. */
  async getCaCertificatePem(): Promise<string> {
    return (await this.getAuthority()).certificatePem;
  }

  async parseCertificateRequest(csrPem: string): Promise<CertificateSubject> {
    const { parseCertificateRequest } = await importX509();
    try {
      const subject = await parseCertificateRequest(csrPem);
      requireSupportedKey(subject);
      return subject;
    } catch (error) {
      throw new ServiceError('invalid_request', `body.csr: ${getErrorMessage(error)}`, {
        userMessage: "The device sent a certificate request that this server can't use",
      });
    }
  }

  async signCertificate(subject: CertificateSubject): Promise<string> {
    const { createCertificateSigner } = await importX509();
    this.signer ??= await createCertificateSigner(await this.getAuthority());
    return this.signer(subject);
  }

  /** Generates a P-256 key and signs its certificate. */
  async issueCredentials(
    subject: Omit<CertificateSubject, 'publicKey'>,
  ): Promise<KeyAndCertificate> {
    const { publicKey, privateKey } = await promisify(generateKeyPair)('ec', {
      namedCurve: 'P-256',
    });
    return {
      certificatePem: await this.signCertificate({ ...subject, publicKey }),
      privateKeyPem: privateKey.export({ type: 'sec1', format: 'pem' }).toString(),
    };
  }

  private async getAuthority(): Promise<KeyAndCertificate> {
    return (this.authority ??= await this.repairValidity(await this.loadAuthority()));
  }

  /** Version 0.1.0 took the CA's validity period from the clock, which may have been wrong. */
  private async repairValidity(authority: KeyAndCertificate): Promise<KeyAndCertificate> {
    const certificate = new X509Certificate(authority.certificatePem);
    if (isWithinValidity(certificate)) return authority;
    const { reissueAuthority } = await importX509();
    const certificatePem = await this.certificateRepository.replaceCertificate(
      authority.certificatePem,
      await reissueAuthority(authority),
    );
    const { validFrom, validTo } = certificate;
    this.logger.warn(
      { validFrom, validTo },
      'Device CA was not valid at the system time; reissued it with the same key',
    );
    return { ...authority, certificatePem };
  }

  private async loadAuthority(): Promise<KeyAndCertificate> {
    const { certificatePem, encryptedPrivateKey } =
      (await this.certificateRepository.findAuthority()) ?? (await this.createAuthority());
    try {
      return { certificatePem, privateKeyPem: await this.cipher.decryptText(encryptedPrivateKey) };
    } catch (error) {
      const problem =
        'APP_SECRET does not decrypt the device CA; use the value that this database was created with';
      throw new ConfigError([problem], { cause: error });
    }
  }

  private async createAuthority() {
    const { createAuthority } = await importX509();
    const { certificatePem, privateKeyPem } = await createAuthority();
    const encryptedPrivateKey = await this.cipher.encryptText(privateKeyPem);
    return this.certificateRepository.insertAuthority({ certificatePem, encryptedPrivateKey });
  }
}
