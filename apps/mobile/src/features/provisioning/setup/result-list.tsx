import { t } from '../../../i18n';
import { ListCard, ListRow, Section } from '../../../ui';
import { describeErrorCode } from '../error-description';
import { useAddDeviceFlow } from '../flow-context';
import { StepMarker } from './step-marker';

/** The result of each device, once the user has set up more than one in a row. */
export function ResultList() {
  const { resultByDeviceName } = useAddDeviceFlow();
  if (resultByDeviceName.size < 2) return null;

  return (
    <Section title={t('provisioning.success.results')}>
      <ListCard dividerInset="icon">
        {[...resultByDeviceName].reverse().map(([deviceName, result]) => (
          <ListRow
            key={deviceName}
            leading={<StepMarker status={result === 'added' ? 'done' : 'failed'} />}
            title={deviceName}
            value={
              result === 'added' ? t('provisioning.success.added') : describeErrorCode(result).title
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
