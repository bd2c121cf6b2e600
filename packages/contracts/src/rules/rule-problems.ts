import type { Node } from '../api/nodes';
import type { Comparison, RuleDefinition, WriteAction } from '../api/rule-definition';
import type { RuleProblem, RuleProblemCode } from '../api/rule-runs';
import type { Target } from '../api/writes';
import { findTargetParam, listOperators } from './comparisons';
import { canPerformNodeAction } from './node-access';
import { normalizeParamValue } from './param-value';
import { canChooseRevertValue, getSafeRevertValue } from './reverts';

export const RULE_SECTIONS = ['triggers', 'conditions', 'actions'] as const;
export type RuleSection = (typeof RULE_SECTIONS)[number];
export type RulePart = RuleDefinition[RuleSection][number];

/** What the creator of a rule has access to. */
export interface RuleResources {
  findNode: (nodeId: string) => Node | undefined;
  isOwnScene: (sceneId: string) => boolean;
  currentTimeMs: number;
}

const MESSAGE_BY_CODE: Record<RuleProblemCode, string> = {
  node_unavailable: 'A device was removed, or is no longer shared with you',
  control_denied: 'You may only view a device that this rule switches',
  device_missing: 'A device no longer exists on its board',
  param_missing: "A device doesn't have a setting that this rule uses",
  scene_missing: "A scene was deleted, or isn't yours",
  invalid_value: "A value doesn't fit the device's setting",
  unsafe_revert: 'Afterwards, the device has to be off, locked or closed',
  loop_detected: 'Turned off because it ran more than 30 times in a minute',
};

const VALUE_TYPES: Record<string, string> = { bool: 'boolean', int: 'number', float: 'number' };

export function buildRuleProblem(
  code: RuleProblemCode,
  field: string,
  message = MESSAGE_BY_CODE[code],
): RuleProblem {
  return { code, field, message };
}

function nestProblem(parentField: string, problem: RuleProblem | undefined) {
  return problem && { ...problem, field: `${parentField}.${problem.field}` };
}

function resolveTarget(target: Target, { findNode }: RuleResources) {
  const node = findNode(target.nodeId);
  const { device, param } = findTargetParam(node, target);
  if (!node) return buildRuleProblem('node_unavailable', 'nodeId');
  if (!device) return buildRuleProblem('device_missing', 'deviceName');
  return param ? { node, device, param } : buildRuleProblem('param_missing', 'param');
}

function findComparisonProblem(comparison: Comparison, resources: RuleResources) {
  const target = resolveTarget(comparison, resources);
  if ('code' in target) return target;
  const { dataType, validStrs } = target.param;
  const { operator, value } = comparison;
  if (!listOperators(dataType).includes(operator)) {
    return buildRuleProblem('invalid_value', 'operator', "This setting can't be compared that way");
  }
  const isValid =
    typeof value === (VALUE_TYPES[dataType] ?? dataType) &&
    (typeof value !== 'string' || validStrs?.includes(value) !== false);
  return isValid ? undefined : buildRuleProblem('invalid_value', 'value');
}

function findWriteProblem(action: WriteAction, resources: RuleResources) {
  const target = resolveTarget(action, resources);
  if ('code' in target) return target;
  const { node, device, param } = target;
  if (!canPerformNodeAction(node.access, 'control', resources.currentTimeMs)) {
    return buildRuleProblem('control_denied', 'nodeId');
  }
  if (!param.properties.includes('write')) {
    return buildRuleProblem('invalid_value', 'param', "This value can't be changed");
  }
  const result = normalizeParamValue(param, action.value);
  if (!result.isValid) return buildRuleProblem('invalid_value', 'value', result.message);
  if (action.revert === undefined) return undefined;

  const { value, stopCondition } = action.revert;
  // A revert may be repeated, and each write to a trigger acts again.
  if (param.uiType === 'trigger') {
    return buildRuleProblem('invalid_value', 'revert', "A button can't be switched back");
  }
  const revert = normalizeParamValue(param, value);
  if (!revert.isValid) return buildRuleProblem('invalid_value', 'revert.value', revert.message);
  const isSafe = revert.value === getSafeRevertValue(device, param);
  if (!isSafe && !canChooseRevertValue(node.access, device, param)) {
    return buildRuleProblem('unsafe_revert', 'revert.value');
  }
  const stopProblem = stopCondition && findComparisonProblem(stopCondition, resources);
  return nestProblem('revert.stopCondition', stopProblem);
}

/** The problem's `field` is relative to `part`. */
export function findPartProblem(part: RulePart, resources: RuleResources): RuleProblem | undefined {
  if (part.type === 'param') return findComparisonProblem(part, resources);
  if (part.type === 'write') return findWriteProblem(part, resources);
  if ('nodeId' in part && !resources.findNode(part.nodeId)) {
    return buildRuleProblem('node_unavailable', 'nodeId');
  }
  const isSceneMissing = part.type === 'scene' && !resources.isOwnScene(part.sceneId);
  return isSceneMissing ? buildRuleProblem('scene_missing', 'sceneId') : undefined;
}

/** Lists the first problem of each trigger, condition and action. */
export function listRuleProblems(
  definition: Partial<Pick<RuleDefinition, RuleSection>>,
  resources: RuleResources,
): RuleProblem[] {
  return RULE_SECTIONS.flatMap((section) =>
    (definition[section] ?? []).flatMap(
      (part, index) => nestProblem(`${section}.${index}`, findPartProblem(part, resources)) ?? [],
    ),
  );
}
