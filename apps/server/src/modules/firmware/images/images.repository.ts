import type { FirmwareImage } from '@sdc/contracts';
import { sql, type Insertable } from 'kysely';
import type { Database, Tables } from '../../../platform/database/database';

/** PostgreSQL sends bytea as hexadecimal text, which must be decoded on the event loop. */
const READ_SIZE = 256 * 1024;

const COLUMNS = [
  'id',
  'label',
  'sha256',
  'md5',
  'size',
  'chip',
  'projectName',
  'version',
  'isArduino',
  'createdAt',
  sql<boolean>`content is null`.as('isDeleted'),
] as const;

export type ImageRow = Awaited<ReturnType<ImageRepository['saveImage']>>;

export function buildImageView({ md5, isDeleted, createdAt, ...fields }: ImageRow): FirmwareImage {
  return { ...fields, createdAt: createdAt.toISOString() };
}

export class ImageRepository {
  constructor(private readonly database: Database) {}

  /** A file that was stored before keeps its id, and its label unless `isLabelExplicit`. */
  saveImage(image: Insertable<Tables['firmwareImages']>, options: { isLabelExplicit: boolean }) {
    return this.database
      .insertInto('firmwareImages')
      .values(image)
      .onConflict((conflict) =>
        conflict.column('sha256').doUpdateSet({
          content: sql`coalesce(firmware_images.content, excluded.content)`,
          label: options.isLabelExplicit ? image.label : undefined,
        }),
      )
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  }

  listStoredImages() {
    return this.selectImages().where('content', 'is not', null).execute();
  }

  /** Includes deleted images. */
  listImages(imageIds: string[]) {
    return this.selectImages()
      .where('id', '=', sql<string>`any(${imageIds})`)
      .execute();
  }

  async listImagesOfRunningJobs(nodeIds: string[]) {
    const { rows } = await sql<{ jobId: string; id: string; size: number }>`
      select job ->> 'id' as job_id, firmware_images.id, size
      from firmware_updates
        join rollouts on rollouts.id = rollout_id
        join firmware_images on firmware_images.id = image_id
      where node_id = any(${nodeIds}) and firmware_updates.status = 'updating'
    `.execute(this.database);
    return rows;
  }

  async readContent({ id, size }: Pick<FirmwareImage, 'id' | 'size'>): Promise<Buffer> {
    const content = Buffer.alloc(size);
    for (let offset = 0; offset < size; offset += READ_SIZE) {
      const { part } = await this.database
        .selectFrom('firmwareImages')
        .select(sql<Buffer>`substr(content, ${offset + 1}, ${READ_SIZE})`.as('part'))
        .where('id', '=', id)
        .where('content', 'is not', null)
        .executeTakeFirstOrThrow();
      part.copy(content, offset);
    }
    return content;
  }

  async hasUnfinishedUpdates(imageId: string): Promise<boolean> {
    const { rows } = await sql`
      select from firmware_updates join rollouts on rollouts.id = rollout_id
      where image_id = ${imageId} and firmware_updates.status in ('waiting', 'updating') limit 1
    `.execute(this.database);
    return rows.length > 0;
  }

  async setLabel(imageId: string, label: string): Promise<void> {
    await this.database
      .updateTable('firmwareImages')
      .set({ label })
      .where('id', '=', imageId)
      .execute();
  }

  async deleteContent(imageId: string): Promise<void> {
    await this.database
      .updateTable('firmwareImages')
      .set({ content: null })
      .where('id', '=', imageId)
      .execute();
  }

  private selectImages() {
    return this.database.selectFrom('firmwareImages').select(COLUMNS).orderBy('createdAt', 'desc');
  }
}
