import { MAX_LABEL_LENGTH } from '@sdc/contracts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { getViewerTimeZone, useNodeStore, useServices } from '../../../services';
import { Screen, spacing, Text, useTheme } from '../../../ui';
import { canWriteUnlock, useValueFormat } from '../../controls';
import { getAutomationsHref } from '../../device-links';
import { SnapshotPlaceholder } from '../../loading-states';
import { DeviceParamDialog } from '../dialogs/device-param-dialog';
import { findCoordinates, type RuleDraft } from '../editor/rule-draft';
import { RuleForm } from '../editor/rule-form';
import { useRulesQuery } from '../rule-queries';
import { listSources, listTargets, type DeviceParam } from '../sentence/device-params';
import type { RuleContext } from '../sentence/rule-context';
import type { Status } from '../status-line';
import { TemplateCard } from './template-card';
import { TEMPLATES, type Template } from './templates';

interface TemplateOffer {
  template: Template;
  /** The candidates for each slot. */
  candidates: DeviceParam[][];
}

interface TemplateProgress extends TemplateOffer {
  selections: DeviceParam[];
}

function listOffers(state: Pick<RuleContext, 'nodesById'>): TemplateOffer[] {
  const params = {
    sources: listSources(state),
    targets: listTargets(state).filter(({ device, param }) => !canWriteUnlock(device, param, true)),
  };
  return TEMPLATES.map((template) => ({
    template,
    candidates: template.slots.map(({ access, filters }) =>
      filters.flatMap((isMatch) => params[access].filter(isMatch)),
    ),
  }));
}

function isAvailable({ candidates }: TemplateOffer): boolean {
  return candidates.every((items) => items.length > 0);
}

function getFitStatus(offer: TemplateOffer): Status {
  const [device, ...otherDevices] = new Set(offer.candidates[0]?.map((item) => item.device));
  if (device === undefined || !isAvailable(offer)) {
    const text = t(`rules.templates.${offer.template.name}.requirement`);
    return { icon: 'information-outline', color: 'onSurfaceVariant', text };
  }
  const text =
    otherDevices.length === 0
      ? t('rules.templates.fitsOne', { name: device.displayName })
      : t('rules.templates.fitsSeveral', { count: otherDevices.length + 1 });
  return { icon: 'check', color: 'success', text };
}

function createDraft(name: string): RuleDraft {
  return {
    name: Array.from(name).slice(0, MAX_LABEL_LENGTH).join(''),
    timeZone: getViewerTimeZone(),
    triggers: [],
    conditions: [],
    actions: [],
    cooldownSeconds: 0,
  };
}

function TemplateGrid({ onChoose }: { onChoose: (draft: RuleDraft) => void }) {
  const { palettes } = useTheme();
  const { getState } = useServices().nodeStore.state;
  const { temperatureUnit } = useValueFormat();
  const { data: rules = [] } = useRulesQuery();
  const [offers] = useState(() => listOffers(getState()));
  const [progress, setProgress] = useState<TemplateProgress>();

  /** Asks only for a slot that has several candidates. */
  function fillSlots(offer: TemplateOffer, selections: DeviceParam[]): void {
    const { template, candidates } = offer;
    const items = candidates[selections.length];
    const [first, ...others] = selections;
    if (items?.length === 1) {
      fillSlots(offer, [...selections, ...items]);
    } else if (items || first === undefined) {
      setProgress({ template, candidates, selections });
    } else {
      const options = { coordinates: findCoordinates(rules), temperatureUnit };
      const name = t(`rules.templates.${template.name}.name`, { name: first.device.displayName });
      onChoose({ ...createDraft(name), ...template.buildParts([first, ...others], options) });
    }
  }

  const slotIndex = progress?.selections.length ?? 0;
  return (
    <View style={styles.grid}>
      {offers.map((offer) => {
        const { name, icon, palette } = offer.template;
        return (
          <TemplateCard
            key={name}
            icon={icon}
            fillColor={palettes[palette].fillColor}
            title={t(`rules.templates.${name}.title`)}
            description={t(`rules.templates.${name}.description`)}
            status={getFitStatus(offer)}
            disabled={!isAvailable(offer)}
            onPress={() => fillSlots(offer, [])}
          />
        );
      })}
      <TemplateCard
        icon="plus"
        title={t('rules.templates.blank.title')}
        description={t('rules.templates.blank.description')}
        onPress={() => onChoose(createDraft(t('rules.templates.blank.name')))}
      />
      {progress && (
        <DeviceParamDialog
          title={t(`rules.templates.slots.${progress.template.slots[slotIndex]?.name ?? 'device'}`)}
          items={progress.candidates[slotIndex] ?? []}
          onSelect={(item) => fillSlots(progress, [...progress.selections, item])}
          onClose={() => setProgress(undefined)}
        />
      )}
    </View>
  );
}

export function NewRuleScreen() {
  const isLive = useNodeStore(({ dataStatus }) => dataStatus === 'live');
  const [draft, setDraft] = useState<RuleDraft>();
  if (draft) return <RuleForm initialDraft={draft} />;

  return (
    <Screen
      variant="close"
      title={t('automations.create.rule')}
      parentHref={getAutomationsHref('rules')}
    >
      <View>
        <Text headingLevel={2} variant="headlineMedium">
          {t('rules.templates.heading')}
        </Text>
        <Text color="onSurfaceVariant">{t('rules.templates.introduction')}</Text>
      </View>
      {isLive ? (
        <TemplateGrid onChoose={setDraft} />
      ) : (
        <SnapshotPlaceholder errorTitle={t('shell.loadFailed')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
