import { ApiError, MAX_FIRMWARE_IMAGE_SIZE, type FirmwareImage } from '@sdc/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { Button, Gauge, getErrorMessage, Notice, Text, useTheme } from '../../../ui';
import { useAdminReload } from '../admin-queries';
import { BYTES_PER_MEGABYTE } from './image-details';
import { RenameImageDialog } from './image-dialogs';

interface Upload {
  name: string;
  sentRatio: number;
}

function createSizeError(): ApiError {
  const megabytes = MAX_FIRMWARE_IMAGE_SIZE / BYTES_PER_MEGABYTE;
  return new ApiError(null, {
    code: 'payload_too_large',
    detail: `File is too large: maxByteCount=${MAX_FIRMWARE_IMAGE_SIZE}`,
    message: t('firmware.images.tooLarge', { megabytes }),
  });
}

function UploadProgress({ name, sentRatio }: Upload) {
  const { colors } = useTheme();
  return (
    <>
      <Text variant="bodyMedium">
        {sentRatio < 1
          ? t('firmware.images.uploading', { name, percent: Math.floor(100 * sentRatio) })
          : t('firmware.images.checking', { name })}
      </Text>
      <Gauge ratio={sentRatio} color={colors.primary} />
    </>
  );
}

/** Picks and uploads a file, and asks for a label if it is an Arduino sketch. */
export function ImageUpload({ onUploaded }: { onUploaded: (image: FirmwareImage) => void }) {
  const { adminService, fileService } = useServices();
  const [upload, setUpload] = useState<Upload | null>(null);
  const [sketch, setSketch] = useState<FirmwareImage | null>(null);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      setUpload(null);
      const result = await fileService.pickBinaryFile({ maxByteCount: MAX_FIRMWARE_IMAGE_SIZE });
      if (result.status === 'cancelled') return null;
      if (result.status === 'tooLarge') throw createSizeError();
      const { name, bytes } = result.file;
      setUpload({ name, sentRatio: 0 });
      return adminService.uploadFirmwareImage(bytes, (sentRatio) => setUpload({ name, sentRatio }));
    },
    onSettled: useAdminReload(),
  });
  // Some browsers report no cancellation of the picker, so the button stays usable until a pick.
  const isUploading = isPending && upload !== null;

  function handleResult(image: FirmwareImage | null) {
    if (image === null) return;
    onUploaded(image);
    if (image.isArduino) setSketch(image);
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="tray-arrow-up"
        label={t('firmware.images.choose')}
        isLoading={isUploading}
        onPress={() => mutate(undefined, { onSuccess: handleResult })}
      />
      {isUploading && <UploadProgress {...upload} />}
      {error && (
        <Notice
          tone="error"
          title={upload ? t('firmware.images.refused', { name: upload.name }) : undefined}
          message={getErrorMessage(error)}
        />
      )}
      {!isUploading && !error && (
        <Text variant="bodyMedium" color="onSurfaceVariant">
          {t('firmware.images.hint')}
        </Text>
      )}
      {sketch && <RenameImageDialog image={sketch} onClose={() => setSketch(null)} />}
    </>
  );
}
