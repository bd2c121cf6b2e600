import { jwtVerify, SignJWT } from 'jose';
import { MINUTE_MS, type Clock } from '../../../platform/clock';
import { deriveKey } from '../../../platform/config/config';
import { getErrorMessage, ServiceError } from '../../../platform/errors';
import type { Principal } from '../../../platform/http/authentication';

const ACCESS_TOKEN_LIFETIME_MS = 30 * MINUTE_MS;
const ALGORITHM = 'HS256';

export class AccessTokenCodec {
  private readonly key: Uint8Array;

  constructor(
    appSecret: string,
    private readonly clock: Clock,
  ) {
    this.key = deriveKey(appSecret, 'access-token');
  }

  signToken({ userId, sessionId }: Principal): Promise<string> {
    return new SignJWT({ sub: userId, sid: sessionId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setIssuedAt(this.clock.getDate())
      .setExpirationTime(new Date(this.clock.getTimeMs() + ACCESS_TOKEN_LIFETIME_MS))
      .sign(this.key);
  }

  async verifyToken(accessToken: string): Promise<{ principal: Principal; expiresAtMs: number }> {
    try {
      const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(
        accessToken,
        this.key,
        { algorithms: [ALGORITHM], currentDate: this.clock.getDate() },
      );
      const principal = { userId: payload.sub, sessionId: payload.sid };
      return { principal, expiresAtMs: payload.exp * 1000 };
    } catch (error) {
      const detail = `Access token is invalid: reason=${getErrorMessage(error)}`;
      throw new ServiceError('unauthenticated', detail);
    }
  }
}
