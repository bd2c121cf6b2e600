import { t } from '../../../i18n';
import { Screen } from '../../../ui';

export default function DevicesRoute() {
  return <Screen variant="tab" title={t('shell.tabs.devices')} />;
}
