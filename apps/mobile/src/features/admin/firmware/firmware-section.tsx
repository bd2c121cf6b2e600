import type { FirmwareImage, Rollout } from '@sdc/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import {
  Card,
  formatDateTime,
  ListCard,
  ListRow,
  Section,
  spacing,
  useSnackbar,
} from '../../../ui';
import { useAdminQuery } from '../admin-queries';
import { QueryContent } from '../query-content';
import { describeImage, useImagesQuery } from './image-details';
import { ImageDialog } from './image-dialogs';
import { ImageUpload } from './image-upload';
import { describeRolloutProgress, RolloutStatusTag } from './rollout-status';

function ImageList({ images }: { images: FirmwareImage[] }) {
  const [openImage, setOpenImage] = useState<FirmwareImage | null>(null);
  return (
    <>
      <ListCard dividerInset="icon">
        {images.map((image) => (
          <ListRow
            key={image.id}
            icon="chip"
            title={image.label}
            subtitle={describeImage(image)}
            onPress={() => setOpenImage(image)}
          />
        ))}
      </ListCard>
      {openImage && <ImageDialog image={openImage} onClose={() => setOpenImage(null)} />}
    </>
  );
}

function RolloutList({ rollouts }: { rollouts: Rollout[] }) {
  return (
    <ListCard>
      <ListRow
        tone="primary"
        icon="plus"
        title={t('rollouts.new')}
        subtitle={t('rollouts.newHint')}
        onPress={() => router.setParams({ section: 'fleet' })}
      />
      {rollouts.map((rollout) => (
        <ListRow
          key={rollout.id}
          title={t('rollouts.namedTitle', { label: rollout.image.label })}
          subtitle={`${describeRolloutProgress(rollout)} · ${formatDateTime(rollout.createdAt)}`}
          tag={<RolloutStatusTag rollout={rollout} />}
          onPress={() => router.navigate(`/admin/rollouts/${rollout.id}`)}
        />
      ))}
    </ListCard>
  );
}

export function FirmwareSection() {
  const showSnackbar = useSnackbar();
  const imagesQuery = useImagesQuery();
  const rolloutsQuery = useAdminQuery(['rollouts'], (api) => api.listRollouts());
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <Section title={t('rollouts.title')}>
          <QueryContent query={rolloutsQuery}>{(data) => <RolloutList {...data} />}</QueryContent>
        </Section>
      </View>
      <View style={styles.column}>
        <Section title={t('firmware.images.title')}>
          <Card>
            <ImageUpload
              onUploaded={({ label }) => showSnackbar(t('firmware.images.uploaded', { label }))}
            />
          </Card>
          <QueryContent query={imagesQuery}>
            {(images) => <ImageList images={images} />}
          </QueryContent>
        </Section>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 400 },
});
