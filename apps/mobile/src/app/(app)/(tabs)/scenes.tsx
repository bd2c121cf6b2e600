import { t } from '../../../i18n';
import { Screen } from '../../../ui';

export default function ScenesRoute() {
  return <Screen variant="tab" title={t('shell.tabs.scenes')} />;
}
