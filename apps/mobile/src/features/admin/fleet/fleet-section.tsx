import type { FleetFilter, FleetNode } from '@sdc/contracts';
import { useState } from 'react';
import { t } from '../../../i18n';
import { EmptyState } from '../../../ui';
import { usePagedAdminQuery } from '../admin-queries';
import { QueryContent } from '../query-content';
import { FleetExportButton } from './fleet-export-button';
import { FleetFilters, isFilterSet } from './fleet-filters';
import { FleetTable } from './fleet-table';

/** The server orders the matches of a search by id. */
function sortByName(nodes: FleetNode[]): FleetNode[] {
  return [...nodes].sort((left, right) => left.name.localeCompare(right.name));
}

export function FleetSection() {
  const [filter, setFilter] = useState<FleetFilter>({});
  const pagedQuery = usePagedAdminQuery('fleet', filter, (api, query) =>
    api.listFleetNodes({ query }),
  );
  const emptyReason = isFilterSet(filter) ? 'noMatches' : 'noNodes';
  return (
    <>
      <FleetFilters filter={filter} onChange={setFilter}>
        <FleetExportButton filter={filter} />
      </FleetFilters>
      <QueryContent {...pagedQuery}>
        {({ nodes }) =>
          nodes.length > 0 ? (
            <FleetTable filter={filter} nodes={filter.search ? sortByName(nodes) : nodes} />
          ) : (
            <EmptyState
              illustration="icon"
              icon="chip"
              title={t(`admin.fleet.${emptyReason}.title`)}
              message={t(`admin.fleet.${emptyReason}.message`)}
            />
          )
        }
      </QueryContent>
    </>
  );
}
