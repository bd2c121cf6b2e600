import { MAX_LABEL_LENGTH, normalizeLabel } from '@sdc/contracts';
import { formatNodeName } from '@sdc/provisioning';
import { t } from '../../i18n';
import { Button, Card, ListCard, RadioRow, Screen, Section, TextField } from '../../ui';
import { RoomField, SCANNER_HREF, StepHeading } from '../provisioning';
import { FutureSharesNote } from '../sharing';

export interface SettingsDraft {
  networkSource: 'last' | 'listed' | 'typed';
  namePattern: string;
  room: string;
}

interface BatchSettingsScreenProps {
  draft: SettingsDraft;
  firstSequenceNumber: number;
  lastSsid: string | undefined;
  onChange: (changes: Partial<SettingsDraft>) => void;
  onSubmit: () => void;
}

function describeNamePattern(text: string, firstSequenceNumber: number): string {
  const pattern = normalizeLabel(text);
  if (pattern === '') return t('batch.settings.namePatternHint');
  const formatSampleName = (sequenceNumber: number) =>
    formatNodeName(pattern, {
      sequenceNumber,
      deviceName: t('batch.settings.sampleDeviceName', { sequenceNumber }),
    });
  return t('batch.settings.namePreview', {
    firstName: formatSampleName(firstSequenceNumber),
    secondName: formatSampleName(firstSequenceNumber + 1),
  });
}

export function BatchSettingsScreen({
  draft,
  firstSequenceNumber,
  lastSsid,
  onChange,
  onSubmit,
}: BatchSettingsScreenProps) {
  const bindSource = (networkSource: SettingsDraft['networkSource']) => ({
    isSelected: draft.networkSource === networkSource,
    onPress: () => onChange({ networkSource }),
  });

  return (
    <Screen
      title={t('batch.title')}
      width="form"
      parentHref={SCANNER_HREF}
      footer={<Button label={t('common.continue')} onPress={onSubmit} />}
    >
      <StepHeading title={t('batch.settings.title')} message={t('batch.settings.message')} />
      <Section title={t('batch.settings.network')}>
        <ListCard role="radiogroup" aria-label={t('batch.settings.network')} dividerInset="icon">
          {lastSsid !== undefined && (
            <RadioRow
              {...bindSource('last')}
              icon="wifi"
              title={lastSsid}
              subtitle={t('batch.settings.lastNetwork')}
            />
          )}
          <RadioRow
            {...bindSource('listed')}
            icon="format-list-bulleted"
            title={t('batch.settings.listedNetwork')}
            subtitle={t('batch.settings.listedNetworkHint')}
          />
          <RadioRow
            {...bindSource('typed')}
            icon="keyboard-outline"
            title={t('batch.settings.typedNetwork')}
          />
        </ListCard>
      </Section>
      <Section title={t('batch.settings.labels')}>
        <Card>
          <TextField
            label={t('batch.settings.namePattern')}
            placeholder={t('batch.settings.namePatternPlaceholder')}
            hint={describeNamePattern(draft.namePattern, firstSequenceNumber)}
            maxLength={MAX_LABEL_LENGTH}
            value={draft.namePattern}
            onChangeText={(namePattern) => onChange({ namePattern })}
          />
          <RoomField value={draft.room} onChangeText={(room) => onChange({ room })} />
        </Card>
      </Section>
      <FutureSharesNote />
    </Screen>
  );
}
