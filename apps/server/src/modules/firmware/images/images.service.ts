import { createHash, randomUUID } from 'node:crypto';
import { ARDUINO_PROJECT_NAME, MAX_LABEL_LENGTH, type FirmwareImage } from '@sdc/contracts';
import type { Actor } from '../../../platform/actor';
import type { Database } from '../../../platform/database/database';
import { ServiceError } from '../../../platform/errors';
import type { Platform } from '../../../platform/platform';
import type { AdminActionLog } from '../../accounts';
import type { UpdateStore } from '../updates/update-store';
import { parseImage, type ImageDescription, type ImageProblem } from './image-parser';
import { buildImageView, ImageRepository, type ImageRow } from './images.repository';

const FILE_ADVICE =
  'Choose build/<project>.bin from ESP-IDF, <sketch>.ino.bin from Arduino or firmware.bin from PlatformIO.';
const REBUILD_ADVICE = `Build or copy it again. ${FILE_ADVICE}`;

const USER_MESSAGE_BY_PROBLEM: Record<ImageProblem, string> = {
  elf: `This is an ELF file, which boards can't install. ${FILE_ADVICE}`,
  partition_table: `This is a partition table, not the application. ${FILE_ADVICE}`,
  merged_image: `This is a merged image for flashing by cable. ${FILE_ADVICE}`,
  bootloader: `This is a bootloader, not the application. ${FILE_ADVICE}`,
  unknown_format: `This file isn't ESP32 firmware. ${FILE_ADVICE}`,
  truncated: `This file is incomplete (truncated). ${REBUILD_ADVICE}`,
  invalid_segments: `This file is damaged: its header is invalid. ${REBUILD_ADVICE}`,
  checksum_mismatch: `This file is damaged: its checksum is wrong. ${REBUILD_ADVICE}`,
  hash_mismatch: `This file is damaged: its SHA-256 hash is wrong. ${REBUILD_ADVICE}`,
  unknown_chip: "This firmware is for a chip that the server doesn't know. Update the server.",
};

function requireValidImage(content: Buffer): ImageDescription {
  const result = parseImage(content);
  if (!('problem' in result)) return result;
  const { problem } = result;
  const detail = `File is not a valid application image: problem=${problem}, size=${content.length}`;
  throw new ServiceError('invalid_request', detail, {
    userMessage: USER_MESSAGE_BY_PROBLEM[problem],
  });
}

export async function requireStoredImage(database: Database, imageId: string): Promise<ImageRow> {
  const [image] = await new ImageRepository(database).listImages([imageId]);
  if (image && !image.isDeleted) return image;
  throw new ServiceError('forbidden', `Firmware image does not exist: imageId=${imageId}`, {
    userMessage: 'This firmware file was deleted. Upload it again.',
  });
}

interface ImageDependencies extends Pick<Platform, 'clock' | 'database'> {
  adminActionLog: AdminActionLog;
  updateStore: UpdateStore;
}

export class ImageService {
  constructor(private readonly dependencies: ImageDependencies) {}

  async uploadImage({ userId }: Actor, bytes: Uint8Array, label?: string): Promise<FirmwareImage> {
    const { adminActionLog, clock, database } = this.dependencies;
    const content = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    const description = requireValidImage(content);
    const { projectName, version } = description;
    const sha256 = createHash('sha256').update(content).digest('hex');
    const isArduino = projectName === ARDUINO_PROJECT_NAME;
    const defaultLabel = isArduino ? `Sketch ${sha256.slice(0, 8)}` : `${projectName} ${version}`;
    const fields = {
      ...description,
      id: randomUUID(),
      label: label ?? defaultLabel.slice(0, MAX_LABEL_LENGTH),
      sha256,
      md5: createHash('md5').update(content).digest('hex'),
      size: content.length,
      isArduino,
      createdAt: clock.getDate(),
      content,
    };
    return database.transaction().execute(async (transaction) => {
      const repository = new ImageRepository(transaction);
      const image = await repository.saveImage(fields, { isLabelExplicit: label !== undefined });
      await adminActionLog.recordAction(
        { adminUserId: userId, type: 'firmwareImage.uploaded', target: image.label },
        transaction,
      );
      return buildImageView(image);
    });
  }

  async listImages(): Promise<FirmwareImage[]> {
    const images = await new ImageRepository(this.dependencies.database).listStoredImages();
    return images.map(buildImageView);
  }

  async getImage(imageId: string): Promise<FirmwareImage> {
    return buildImageView(await requireStoredImage(this.dependencies.database, imageId));
  }

  renameImage({ userId }: Actor, imageId: string, label: string): Promise<FirmwareImage> {
    const { adminActionLog, database } = this.dependencies;
    return database.transaction().execute(async (transaction) => {
      const image = await requireStoredImage(transaction, imageId);
      await new ImageRepository(transaction).setLabel(imageId, label);
      await adminActionLog.recordAction(
        { adminUserId: userId, type: 'firmwareImage.renamed', target: label },
        transaction,
      );
      return buildImageView({ ...image, label });
    });
  }

  deleteImage({ userId }: Actor, imageId: string): Promise<void> {
    const { adminActionLog, updateStore } = this.dependencies;
    return updateStore.runTransaction(async ({ transaction }) => {
      const repository = new ImageRepository(transaction);
      const { label } = await requireStoredImage(transaction, imageId);
      if (await repository.hasUnfinishedUpdates(imageId)) {
        throw new ServiceError('update_in_progress', `Image is in use: imageId=${imageId}`, {
          userMessage: 'A rollout still uses this file. Stop it and let running updates finish.',
        });
      }
      await repository.deleteContent(imageId);
      await adminActionLog.recordAction(
        { adminUserId: userId, type: 'firmwareImage.deleted', target: label },
        transaction,
      );
    });
  }
}
