import { normalizeLabel, type Node } from '@sdc/contracts';

const MAX_LISTED_NAME_COUNT = 3;

/** Removes control characters and truncates `text` without splitting a code point. */
export function formatNotificationText(text: string, maxLength: number): string {
  const codePoints = Array.from(normalizeLabel(text));
  if (codePoints.length <= maxLength) return codePoints.join('');
  return `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

/** Formats names as "Lamp", "Lamp, Fan and Heater" or "Lamp, Fan and 28 more". */
function formatNameList(names: string[]): string {
  const items = [...names];
  if (items.length > MAX_LISTED_NAME_COUNT) {
    const omittedNames = items.splice(MAX_LISTED_NAME_COUNT - 1);
    items.push(`${omittedNames.length} more`);
  }
  return new Intl.ListFormat('en-GB').format(items);
}

/** Returns the names of `nodes` as text, and the id of the node to open if there is only one. */
export function describeNodes(nodes: Pick<Node, 'id' | 'name'>[]) {
  const onlyNode = nodes.length === 1 ? nodes[0] : undefined;
  return { nodeId: onlyNode?.id ?? null, nameList: formatNameList(nodes.map(({ name }) => name)) };
}
