import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { t } from '../../i18n';
import { Screen, SegmentedControl } from '../../ui';
import { AUTOMATION_VIEWS, getAutomationsHref } from '../device-links';
import { RuleList, RulesHeaderAction, useRuleSummary } from '../rules';
import { AllScenes, ScenesHeaderAction } from '../scenes';
import { AllSchedules, SchedulesHeaderAction } from '../schedules';

const COMPONENTS_BY_VIEW = {
  rules: { List: RuleList, HeaderAction: RulesHeaderAction },
  scenes: { List: AllScenes, HeaderAction: ScenesHeaderAction },
  schedules: { List: AllSchedules, HeaderAction: SchedulesHeaderAction },
};

/** Shows the list that the `view` query parameter names. */
export function AutomationsScreen() {
  const params = useLocalSearchParams<{ view?: string }>();
  const view = AUTOMATION_VIEWS.find((name) => name === params.view) ?? 'rules';
  const { List, HeaderAction } = COMPONENTS_BY_VIEW[view];
  const ruleSummary = useRuleSummary();
  return (
    <Screen
      variant="tab"
      isScrollable={false}
      title={t('shell.tabs.automations')}
      subtitle={ruleSummary}
      actions={<HeaderAction />}
      subheader={
        <SegmentedControl
          role="tablist"
          label={t('shell.tabs.automations')}
          options={AUTOMATION_VIEWS.map((value) => ({ value, label: t(`${value}.title`) }))}
          value={view}
          onValueChange={(newView) => router.setParams({ view: newView })}
        />
      }
    >
      <List />
    </Screen>
  );
}

export function ScenesRedirect() {
  return <Redirect href={getAutomationsHref('scenes')} />;
}
