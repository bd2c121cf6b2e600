import { MAX_LABEL_LENGTH, type Target } from '@sdc/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { getViewerTimeZone, useNode, useNodeStore, useServices } from '../../../services';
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

function useDraftBuilder() {
  const { temperatureUnit } = useValueFormat();
  const { data: rules = [] } = useRulesQuery();
  return (template: Template, selections: [DeviceParam, ...DeviceParam[]]): RuleDraft => {
    const options = { coordinates: findCoordinates(rules), temperatureUnit };
    const { displayName } = selections[0].device;
    const name = t(`rules.templates.${template.name}.name`, { name: displayName });
    return { ...createDraft(name), ...template.buildParts(selections, options) };
  };
}

/** Returns the draft for a link that names a template with one slot, and a target that fits it. */
function useLinkedDraft(): RuleDraft | undefined {
  const link = useLocalSearchParams<Partial<Target> & { template?: string }>();
  const buildDraft = useDraftBuilder();
  const node = useNode(link.nodeId ?? '');
  const offers = node ? listOffers({ nodesById: new Map([[node.id, node]]) }) : [];
  const offer = offers.find(({ template }) => template.name === link.template);
  const selection = offer?.candidates[0]?.find(
    ({ device, param }) => device.name === link.deviceName && param.name === link.param,
  );
  if (!selection || offer?.candidates.length !== 1) return undefined;
  return buildDraft(offer.template, [selection]);
}

function TemplateGrid({ onChoose }: { onChoose: (draft: RuleDraft) => void }) {
  const { palettes } = useTheme();
  const { getState } = useServices().nodeStore.state;
  const buildDraft = useDraftBuilder();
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
      onChoose(buildDraft(template, [first, ...others]));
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
  const linkedDraft = useLinkedDraft();
  if (linkedDraft && !draft) setDraft(linkedDraft);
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
