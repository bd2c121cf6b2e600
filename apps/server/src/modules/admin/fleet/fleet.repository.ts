import type { FleetFilter } from '@sdc/contracts';
import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Database, Tables } from '../../../platform/database/database';

const NODE_COLUMNS = [
  'nodeId',
  'name',
  'sortKey',
  'macAddress',
  'ownerEmail',
  'model',
  'fwVersion',
  'isOnline',
  'onlineChangedAt',
  'isRevoked',
] as const;
/** Omits unfinished claims. */
const IS_LISTED = sql<SqlBool>`(has_certificate or is_revoked or owner_email is not null)`;
/** A search reads this many texts in order before it uses the trigram index. */
const SCANNED_TEXT_COUNT = 1000;
const MAX_BUILD_COUNT = 200;
const MAX_OFFLINE_INTERVAL_COUNT = 50;

export type FleetRow = Pick<Selectable<Tables['fleetNodes']>, (typeof NODE_COLUMNS)[number]>;

export interface FleetRange {
  /** The position of the previous page's last row. */
  after: Pick<FleetRow, 'sortKey' | 'nodeId'>;
  limit: number;
}

export class FleetRepository {
  constructor(private readonly database: Database) {}

  /** Ordered by name. */
  listNodes(filter: FleetFilter, { after, limit }: FleetRange): Promise<FleetRow[]> {
    return this.selectNodes(filter)
      .where(sql<SqlBool>`(sort_key, node_id) > (${after.sortKey}, ${after.nodeId})`)
      .orderBy('sortKey')
      .orderBy('nodeId')
      .limit(limit)
      .execute();
  }

  /**
   * Ordered by id. Ids are random, so frequent words fill a page from the next few texts, and the
   * limit then ends the query. Only rare words reach the trigram index, which is fast for them.
   */
  async searchNodes(words: string[], filter: FleetFilter, { after, limit }: FleetRange) {
    const isMatch = sql.join(
      words.map((word) => sql`strpos(search_text, lower(${word})) > 0`),
      sql` and `,
    );
    // Many owners share an e-mail domain, whose long index entries would exclude few candidates.
    const trigrams = sql.join(
      words.map((word) => sql`list_trigrams(lower(${word.replace(/(?<=..@).+/, '')}))`),
      sql` || `,
    );
    const node = this.selectNodes(filter).where('nodeId', '=', sql<string>`matches.node_id`);
    const followingTexts = sql`select * from fleet_search_texts where node_id > ${after.nodeId}`;
    // The limits of the subqueries keep the planner from merging them into a join of all rows.
    const listMatches = async (candidates: RawBuilder<unknown>) => {
      const { rows } = await sql<FleetRow>`
        select node.* from (
          select node_id from (${candidates}) as candidates where ${isMatch} order by node_id
        ) as matches, lateral ${node.limit(1)} as node
        order by matches.node_id limit ${limit}
      `.execute(this.database);
      return rows;
    };
    const rows = await listMatches(
      sql`${followingTexts} order by node_id limit ${SCANNED_TEXT_COUNT}`,
    );
    if (rows.length === limit) return rows;
    return listMatches(
      sql`${followingTexts} and list_trigrams(search_text) @> (${trigrams}) offset 0`,
    );
  }

  findNode(nodeId: string): Promise<FleetRow | undefined> {
    return this.selectNodes({}).where('nodeId', '=', nodeId).executeTakeFirst();
  }

  /** Each row also has the counts of the whole fleet. */
  listBuilds() {
    return this.database
      .selectFrom('fleetNodes')
      .select(['model', 'fwVersion'])
      .select(sql<number>`(sum(count(*)) over ())::integer`.as('nodeCount'))
      .select(
        sql<number>`(sum(count(*) filter (where not is_online)) over ())::integer`.as(
          'offlineCount',
        ),
      )
      .where(IS_LISTED)
      .groupBy(['model', 'fwVersion'])
      .orderBy(sql`count(*)`, 'desc')
      .limit(MAX_BUILD_COUNT)
      .execute();
  }

  listOfflineIntervals(nodeId: string) {
    const state = this.database.selectFrom('nodeStates').where('nodeId', '=', nodeId);
    return this.database
      .selectFrom('offlineIntervals')
      .select(['startTime', 'endTime'])
      .where('ownershipId', '=', state.select('nodeStates.ownershipId'))
      .whereRef('startTime', '<', 'endTime')
      .orderBy('endTime', 'desc')
      .limit(MAX_OFFLINE_INTERVAL_COUNT)
      .execute();
  }

  private selectNodes({ online, model, fwVersion }: FleetFilter) {
    let query = this.database.selectFrom('fleetNodes').select(NODE_COLUMNS).where(IS_LISTED);
    if (online) query = query.where('isOnline', '=', online === 'true');
    if (model) query = query.where('model', '=', model);
    if (fwVersion) query = query.where('fwVersion', '=', fwVersion);
    return query;
  }
}
