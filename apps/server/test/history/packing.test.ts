import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { HOURLY_PERIOD_US, SHORT_PERIOD_US } from '../../src/modules/history/aggregates';
import { CounterReadingRepository } from '../../src/modules/history/counter-readings.repository';
import {
  aggregateSamples,
  deleteExpiredHistory,
  packHistory,
} from '../../src/modules/history/history-maintenance';
import { HistoryStorageRepository } from '../../src/modules/history/history-storage.repository';
import { HistoryRepository } from '../../src/modules/history/history.repository';
import { UnknownIntervalRepository } from '../../src/modules/history/unknown-intervals.repository';
import { DAY_MS, HOUR_MS } from '../../src/platform/clock';
import { createConnectionPool } from '../../src/platform/database/connection-pool';
import { createDatabase } from '../../src/platform/database/database';
import { migrateDatabase } from '../../src/platform/database/migrate-database';
import { createLogger } from '../../src/platform/logger';
import { dropSchema, generateSchemaName, TEST_DATABASE_URL } from '../support/test-database';
import { readReleaseFile } from '../upgrade/release-files';
import { countStoredSamples, listLegacyTableNames } from './stored-history';

const RUN_COUNT = 2;
const START_US = Date.UTC(2025, 5, 3) * 1000;
const DURATION_US = 14 * HOURLY_PERIOD_US;
const RELEASED_WATERMARK_US = START_US + 8.5 * HOURLY_PERIOD_US;
const END_MS = (START_US + DURATION_US) / 1000 + 2 * HOUR_MS;
const PARAM_KEYS = [1, 2];
const WHOLE_RANGE = { ownershipId: 1, startUs: START_US, endUs: END_MS * 1000 };

const timeArbitrary = fc
  .tuple(fc.noBias(fc.integer({ min: 0, max: DURATION_US })), fc.constantFrom(1, 1e3, 1e6, 36e8))
  .map(([offsetUs, unitUs]) => START_US + offsetUs - (offsetUs % unitUs));
const valueArbitrary = fc.oneof(
  fc.integer().map((units) => units / 1e5),
  fc.double({ min: -3e38, max: 3e38, noNaN: true }).map((value) => value + 0),
);
/** The longest bursts span several packed rows, and an interval of 0 repeats one time. */
const samplesArbitrary = fc
  .array(
    fc.record({
      paramKey: fc.constantFrom(...PARAM_KEYS),
      timeUs: timeArbitrary,
      intervalUs: fc.constantFrom(0, 1, 999, 1_000_000, 2_000_003),
      length: fc.constantFrom(1, 2, 30, 600),
      values: fc.array(valueArbitrary, { minLength: 1 }),
    }),
    { minLength: 6 },
  )
  .map((bursts) =>
    bursts.flatMap(({ paramKey, timeUs, intervalUs, length, values }) =>
      Array.from({ length }, (_, index) => ({
        paramKey,
        timeUs: timeUs + index * intervalUs,
        value: values[index % values.length],
      })),
    ),
  );
const roundArbitrary = fc.record({
  lateSamples: samplesArbitrary,
  crashStatementIndex: fc.noBias(fc.integer({ min: 0, max: 70 })),
  edgeIndexes: fc.noBias(fc.tuple(fc.nat(), fc.nat())),
  limit: fc.constantFrom(1, 40, 501),
});

/** Replaces the history of the released dump with `samples`, migrates it, and connects two processes. */
async function upgradeDatabase(samples) {
  const schema = generateSchemaName();
  const [pool, otherPool] = [0, 1].map(() =>
    createConnectionPool({ url: TEST_DATABASE_URL, schema }, createLogger('silent')),
  );
  onTestFinished(async () => {
    await Promise.all([pool.end(), otherPool.end()]);
    await dropSchema(schema);
  });
  await pool.query(readReleaseFile('0.1.0', 'dump.sql').replaceAll('released_schema', schema));
  await pool.query('truncate history_samples, history_aggregates');
  await pool.query(
    'insert into history_samples select *, 1 from unnest($1::int8[], $2::float8[], $3::int8[])',
    ['timeUs', 'value', 'paramKey'].map((field) => samples.map((sample) => sample[field])),
  );
  await pool.query(`
    insert into history_aggregates
    select ownership_id, param_key, period_us, time_us / period_us * period_us, count(*),
      sum(value), min(value), max(value), max(array[time_us, value])
    from history_samples, unnest(array[${SHORT_PERIOD_US}, ${HOURLY_PERIOD_US}]) period_us
    where time_us < ${RELEASED_WATERMARK_US}
    group by 1, 2, 3, 4;
    update history_watermark set aggregated_until_us = ${RELEASED_WATERMARK_US}`);
  const [database, otherDatabase] = [pool, otherPool].map(createDatabase);
  await migrateDatabase(database, schema);
  await pool.query(`
    insert into history_unknown_intervals
    select 1, param_key, generate_series(${START_US}, ${END_MS * 1000}, ${DURATION_US / 5})
    from unnest(array[${PARAM_KEYS.join()}]) param_key`);
  const { rows } = await pool.query('select node_id from ownerships where id = 1');
  return { pool, database, otherDatabase, nodeId: rows[0].node_id };
}

function readRange(database, range, limit) {
  const history = new HistoryRepository(database);
  return Promise.all([
    history.listSamples(range, limit),
    history.findPreviousValue(range),
    history.listIncompleteHours(range),
    ...[null, SHORT_PERIOD_US, HOURLY_PERIOD_US].map((periodUs) =>
      history.listBuckets(range, HOURLY_PERIOD_US, periodUs),
    ),
    new UnknownIntervalRepository(database).listIntervals(range, 10),
    new CounterReadingRepository(database).listReadings(range, 0, END_MS * 1000),
  ]);
}

/** Compares the reads of `range` with what follows from `allSamples` alone. */
async function expectSamples(database, allSamples, range, limit = 10_000) {
  const samples = allSamples
    .filter(({ paramKey }) => paramKey === range.paramKey)
    .map(({ timeUs, value }) => ({ timeUs, value }))
    .sort((first, second) => first.timeUs - second.timeUs || first.value - second.value);
  const inRange = samples.filter(({ timeUs }) => timeUs >= range.startUs && timeUs < range.endUs);
  const [listedSamples, previousValue, incompleteHours] = await readRange(database, range, limit);
  const lastTimeUs = inRange[limit - 1]?.timeUs ?? Infinity;
  expect(listedSamples).toEqual(inRange.filter(({ timeUs }) => timeUs <= lastTimeUs));
  expect(previousValue).toBe(
    samples.findLast(({ timeUs }) => timeUs < range.startUs)?.value ?? null,
  );
  expect(incompleteHours).toEqual([]);

  for (const periodUs of [SHORT_PERIOD_US, HOURLY_PERIOD_US]) {
    const expectedBuckets = new Map();
    for (const { timeUs, value } of samples) {
      const index = Math.floor(timeUs / periodUs);
      const {
        sampleCount = 0,
        minValue = value,
        maxValue = value,
      } = expectedBuckets.get(index) ?? {};
      expectedBuckets.set(index, {
        sampleCount: sampleCount + 1,
        minValue: Math.min(minValue, value),
        maxValue: Math.max(maxValue, value),
        lastSample: [timeUs, value],
      });
    }
    const history = new HistoryRepository(database);
    const buckets = await history.listBuckets({ ...range, ...WHOLE_RANGE }, periodUs, periodUs);
    expect(buckets).toMatchObject([...expectedBuckets.values()]);
  }
}

/** The edges lie at samples, where they can split a packed row. */
function selectRange(samples, edgeIndexes) {
  const edges = edgeIndexes.map((index) => samples[index % samples.length]);
  const timesUs = edges.map(({ timeUs }) => timeUs - (timeUs % 1000));
  const [startUs, endUs] = [Math.min(...timesUs), Math.max(...timesUs) + 1000];
  return { ownershipId: 1, paramKey: edges[0].paramKey, startUs, endUs };
}

/** Ends the run after a statement and before its commit, as a crash does. */
async function packUntilCrash(database, timeMs, crashStatementIndex) {
  const crash = new Error('Injected crash');
  let statementIndex = 0;
  const crashingDatabase = database.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) =>
      statementIndex++ === crashStatementIndex ? Promise.reject(crash) : Promise.resolve(result),
  });
  await packHistory(crashingDatabase, timeMs).catch((error) => {
    if (error !== crash) throw error;
  });
}

it('reads the same before, during and after packing, with crashes, late samples and two processes', async () => {
  const roundsArbitrary = fc.tuple(roundArbitrary, roundArbitrary, roundArbitrary);
  const property = fc.asyncProperty(samplesArbitrary, roundsArbitrary, async (released, rounds) => {
    const { pool, database, otherDatabase, nodeId } = await upgradeDatabase(released);
    const samples = [...released];
    const getKey = ({ paramKey, timeUs }) => `${paramKey} ${timeUs}`;

    /** Also repeats stored samples, and adds others between them. */
    async function saveLateSamples(lateSamples) {
      const storedKeys = new Set(samples.map(getKey));
      const repeated = samples.filter((_, index) => index % 97 === 0);
      const adjacent = repeated.map((sample) => ({ ...sample, timeUs: sample.timeUs + 7 }));
      const sent = [
        ...new Map(
          [...lateSamples, ...repeated, ...adjacent].map((sample) => [getKey(sample), sample]),
        ).values(),
      ];
      await new HistoryStorageRepository(otherDatabase).saveTimeSeriesSamples({
        samples: sent.map((sample) => ({ ...sample, nodeId })),
        replacedSamples: [],
      });
      samples.push(...sent.filter((sample) => !storedKeys.has(getKey(sample))));
    }

    for (const [roundIndex, round] of rounds.entries()) {
      const { lateSamples, crashStatementIndex, edgeIndexes, limit } = round;
      const timeMs = RELEASED_WATERMARK_US / 1000 + (0.25 + 2 * roundIndex) * HOUR_MS;
      const range = selectRange(samples, edgeIndexes);
      await saveLateSamples([]);
      await aggregateSamples(database, timeMs);
      await expectSamples(database, samples, range, limit);

      const expectedReads = await readRange(database, range, limit);
      await packUntilCrash(database, timeMs, crashStatementIndex);
      expect(await readRange(database, range, limit)).toEqual(expectedReads);
      const runs = new Set([database, otherDatabase].map((handle) => packHistory(handle, timeMs)));
      const packing = Promise.all([...runs].map((run) => run.finally(() => runs.delete(run))));
      while (runs.size > 0) expect(await readRange(database, range, limit)).toEqual(expectedReads);
      await packing;
      expect(await readRange(database, range, limit)).toEqual(expectedReads);

      await aggregateSamples(database, timeMs + HOUR_MS);
      await Promise.all([packHistory(database, timeMs + HOUR_MS), saveLateSamples(lateSamples)]);
    }

    await aggregateSamples(database, END_MS);
    await packHistory(database, END_MS);
    expect(await listLegacyTableNames(pool)).toEqual([]);
    expect((await pool.query('select from history_samples')).rowCount).toBe(0);
    const { rows } = await pool.query('select distinct period_us from history_aggregates');
    expect(rows).toEqual([{ period_us: HOURLY_PERIOD_US }]);
    for (const paramKey of PARAM_KEYS) {
      await expectSamples(database, samples, { ...WHOLE_RANGE, paramKey });
    }
  });
  await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
}, 120_000);

async function packTwoHours() {
  const samples = Array.from({ length: 720 }, (_, index) => ({
    paramKey: 1,
    timeUs: START_US + index * 10_000_000 + ((index * index) % 199) * 1000,
    value: 20 + Math.round(30 * Math.sin(index / 9)) / 10,
  }));
  const upgraded = await upgradeDatabase(samples);
  await aggregateSamples(upgraded.database, END_MS);
  await packHistory(upgraded.database, END_MS);
  return { ...upgraded, samples };
}

it('counts packed samples once after the clock was set back', async () => {
  const { database, samples } = await packTwoHours();
  for (const timeMs of [START_US / 1000 + 1.5 * HOUR_MS, END_MS - 400 * DAY_MS]) {
    for (const currentTimeMs of [timeMs, END_MS]) {
      await aggregateSamples(database, currentTimeMs);
      await packHistory(database, currentTimeMs);
      await expectSamples(database, samples, { ...WHOLE_RANGE, paramKey: 1 });
    }
  }
});

it('packs a regular sample into less than 6 bytes', async () => {
  const { pool } = await packTwoHours();
  const { rows } = await pool.query(`
    select sum(pg_column_size(deviations_ms) + coalesce(pg_column_size(remainders_us), 0)
      + pg_column_size(sample_values))::float8 / sum(sample_count) as size
    from history_packed_samples where param_key = 1`);
  expect(rows[0].size).toBeLessThan(6);
});

it('deletes packed history by the hour when it expires, and with its ownership', async () => {
  const { pool, database } = await packTwoHours();
  const countPackedHours = async () =>
    (await pool.query('select from history_packed_aggregates')).rowCount;
  const retention = { rawRetentionDays: 1, hourlyRetentionDays: null };
  await deleteExpiredHistory(database, retention, START_US / 1000 + DAY_MS + HOUR_MS);
  expect([await countStoredSamples(pool), await countPackedHours()]).toEqual([360, 1]);

  await pool.query('update node_states set ownership_id = null; delete from ownerships');
  expect([await countStoredSamples(pool), await countPackedHours()]).toEqual([0, 0]);
});

it('reads one page of a series that the statistics underestimate, and not all its rows', async () => {
  const { pool, database } = await upgradeDatabase([]);
  const insertSeries = (ownershipCount) =>
    pool.query(`
      insert into history_samples (ownership_id, param_key, time_us, value)
      select 1 + index % ${ownershipCount}, 1, ${START_US} + index * 1000 + ${ownershipCount}, 0
      from generate_series(1, 50000) index`);
  await pool.query('alter table history_samples set (autovacuum_enabled = false)');
  await insertSeries(200);
  await pool.query('analyze history_samples');
  await insertSeries(1);

  await database.transaction().execute(async (transaction) => {
    const countFetchedRows = async () => {
      const { rows } = await sql`
        select idx_tup_fetch + seq_tup_read as row_count from pg_stat_xact_user_tables
        where relid = 'history_samples'::regclass`.execute(transaction);
      return Number(rows[0].rowCount);
    };
    // The statistics view covers only the current transaction.
    const repository = new HistoryRepository({
      transaction: () => ({ execute: (runQueries) => runQueries(transaction) }),
    });
    const initialRowCount = await countFetchedRows();
    const samples = await repository.listSamples({ ...WHOLE_RANGE, paramKey: 1 }, 1000);
    expect(samples).toHaveLength(1000);
    expect((await countFetchedRows()) - initialRowCount).toBeLessThan(2000);
  });
});
