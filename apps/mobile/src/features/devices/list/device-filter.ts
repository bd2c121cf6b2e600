import type { DirectoryEntry, RoomSection } from '../../../services';
import { matchesSearchQuery } from '../../../ui';

/** `device` is undefined for a node without devices. */
type DevicePredicate = (
  node: DirectoryEntry,
  device?: DirectoryEntry['devices'][number],
) => boolean;

/** Omits the blocks and sections that become empty. */
export function filterSections(
  sections: RoomSection[],
  isIncluded: DevicePredicate,
): RoomSection[] {
  return sections.flatMap((section) => {
    const blocks = section.blocks.flatMap(({ node, devices: allDevices }) => {
      const devices = allDevices.filter((device) => isIncluded(node, device));
      return (allDevices.length === 0 ? isIncluded(node) : devices.length > 0)
        ? { node, devices }
        : [];
    });
    return blocks.length > 0 ? { ...section, blocks } : [];
  });
}

/** `query` applies to the names of a device, its node and its room. */
export function searchSections(sections: RoomSection[], query: string): RoomSection[] {
  if (query.trim() === '') return sections;
  return filterSections(sections, (node, device) =>
    matchesSearchQuery([device?.displayName, node.name, (device ?? node).room].join(' '), query),
  );
}
