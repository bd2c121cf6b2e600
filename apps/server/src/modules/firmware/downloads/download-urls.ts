import { createHmac, timingSafeEqual } from 'node:crypto';
import { deriveKey, type Config } from '../../../platform/config/config';

export const DOWNLOAD_PATH = '/api/firmware-download';

export interface JobReference {
  nodeId: string;
  jobId: string;
}

/** A URL is signed instead of stored. Its credential is in the query, which is never logged. */
export class DownloadUrls {
  private readonly key: Uint8Array;

  constructor(private readonly config: Pick<Config, 'appSecret' | 'firmwareDownloadUrl'>) {
    this.key = deriveKey(config.appSecret, 'firmware-download');
  }

  /** The result needs no JSON escape, which firmware before 2.0.0 would not decode. */
  formatUrl({ nodeId, jobId }: JobReference): string {
    const subject = `${Buffer.from(nodeId).toString('base64url')}.${jobId}`;
    const signature = createHmac('sha256', this.key).update(subject).digest('base64url');
    return `${this.getUrlPrefix()}${subject}.${signature}`;
  }

  /** Returns null unless `token` is that of a URL from `formatUrl`. */
  verifyToken(token: string): JobReference | null {
    const [encodedNodeId = '', jobId = ''] = token.split('.', 2);
    const job = { nodeId: Buffer.from(encodedNodeId, 'base64url').toString(), jobId };
    const expectedUrl = Buffer.from(this.formatUrl(job));
    const url = Buffer.from(this.getUrlPrefix() + token);
    return url.length === expectedUrl.length && timingSafeEqual(url, expectedUrl) ? job : null;
  }

  private getUrlPrefix(): string {
    return `${this.config.firmwareDownloadUrl}${DOWNLOAD_PATH}?token=`;
  }
}
