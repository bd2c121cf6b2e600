import type { FirmwareImage, NodeCompatibility } from '@sdc/contracts';
import { t } from '../../../i18n';
import { getErrorMessage, Notice } from '../../../ui';
import { useAdminQuery } from '../admin-queries';
import type { SelectedNode } from '../fleet/fleet-selection';

const MAX_NAME_COUNT = 3;
const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function formatNodeNames(nodes: SelectedNode[]): string {
  const names = nodes
    .map(({ id, name }) => name || id)
    .sort(nameCollator.compare)
    .slice(0, MAX_NAME_COUNT)
    .join(', ');
  const count = nodes.length - MAX_NAME_COUNT;
  return count > 0 ? t('rollouts.form.moreNames', { names, count }) : names;
}

export function useCompatibilityQuery(image: FirmwareImage | undefined, nodes: SelectedNode[]) {
  const body = { nodeIds: nodes.map(({ id }) => id) };
  return useAdminQuery(['compatibility', image?.id, body], async (api) =>
    image ? (await api.checkFirmwareCompatibility({ params: { id: image.id }, body })).nodes : null,
  );
}

interface CompatibilityNoticesProps {
  image: FirmwareImage;
  nodes: SelectedNode[];
  query: ReturnType<typeof useCompatibilityQuery>;
}

/** Says before the start which of `nodes` cannot take `image`, once for each reason. */
export function CompatibilityNotices({ image, nodes, query }: CompatibilityNoticesProps) {
  const results = new Map(query.data?.map((result) => [result.nodeId, result]));
  const reasons = new Set(query.data?.flatMap(({ reason }) => reason ?? []));
  const listNames = (isMatch: (result?: NodeCompatibility) => boolean) =>
    formatNodeNames(nodes.filter(({ id }) => isMatch(results.get(id))));
  const compatibleNames = listNames((result) => result?.isCompatible ?? true);
  const installedNames = listNames(
    (result) => result?.installedImageId === image.id && result.isCompatible,
  );
  return (
    <>
      {query.error && (
        <Notice
          tone="error"
          title={t('rollouts.form.checkFailed')}
          message={getErrorMessage(query.error)}
        />
      )}
      {[...reasons].map((reason) => (
        <Notice
          key={reason}
          tone="error"
          title={t('rollouts.form.incompatible', {
            names: listNames((result) => result?.reason === reason),
          })}
          message={reason}
        />
      ))}
      {image.isArduino && compatibleNames !== '' && (
        <Notice message={t('rollouts.form.sketchWarning', { names: compatibleNames })} />
      )}
      {installedNames !== '' && (
        <Notice message={t('rollouts.form.installed', { names: installedNames })} />
      )}
    </>
  );
}
