import type { Node, Service } from '@sdc/contracts';

export function findByName<Item extends { name: string }>(
  items: readonly Item[] | undefined,
  name: string,
): Item | undefined {
  return items?.find((item) => item.name === name);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

// Deep-equal libraries read `constructor` and `valueOf`, which are valid keys in a param value.
function isJsonEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!isObject(first) || !isObject(second)) return false;
  const keys = Object.keys(first);
  return (
    Array.isArray(first) === Array.isArray(second) &&
    keys.length === Object.keys(second).length &&
    keys.every((key) => Object.hasOwn(second, key) && isJsonEqual(first[key], second[key]))
  );
}

/** Returns `previous` if it equals `next`, so that subscribers see no change. */
export function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isJsonEqual(previous, next) ? previous : next;
}

function reuseEqualItems<Item extends Service>(previousItems: Item[], items: Item[]): Item[] {
  return reuseIfEqual(
    previousItems,
    items.map((item) => {
      const previousItem = findByName(previousItems, item.name);
      const params = item.params.map((param) =>
        reuseIfEqual(findByName(previousItem?.params, param.name), param),
      );
      return reuseIfEqual(previousItem, { ...item, params });
    }),
  );
}

/** Returns a node equal to `node` that keeps the unchanged objects of `previousNode`. */
export function reuseUnchangedParts(previousNode: Node | undefined, node: Node): Node {
  if (previousNode === undefined) return node;
  if (isJsonEqual(previousNode, node)) return previousNode;
  return {
    ...node,
    access: reuseIfEqual(previousNode.access, node.access),
    shares: reuseIfEqual(previousNode.shares, node.shares),
    devices: reuseEqualItems(previousNode.devices, node.devices),
    services: reuseEqualItems(previousNode.services, node.services),
  };
}
