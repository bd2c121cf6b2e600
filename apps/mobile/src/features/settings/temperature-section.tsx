import { t } from '../../i18n';
import { Section, SegmentedControl } from '../../ui';
import { usePreference, useUpdatePreferences } from '../preferences';

export function TemperatureSection() {
  const currentUnit = usePreference('temperatureUnit');
  const updatePreferences = useUpdatePreferences();
  return (
    <Section title={t('customise.temperatureUnit.title')}>
      <SegmentedControl
        label={t('customise.temperatureUnit.title')}
        options={[
          { value: '°C', label: t('customise.temperatureUnit.celsius') },
          { value: '°F', label: t('customise.temperatureUnit.fahrenheit') },
        ]}
        value={currentUnit}
        onValueChange={(temperatureUnit) =>
          updatePreferences({ type: 'setTemperatureUnit', temperatureUnit })
        }
      />
    </Section>
  );
}
