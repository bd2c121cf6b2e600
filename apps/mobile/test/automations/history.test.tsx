import { buildLightNode } from '@sdc/dev/fakes/node-builders';
import { millisecondsInMinute } from 'date-fns/constants';
import { buildSeries, getValueExtent, listStateSpans } from '../../src/features/history/series';
import { getReading, moveCursor } from '../../src/features/history/series-cursor';
import { describeReading, summarizeSeries } from '../../src/features/history/series-text';
import { fc } from '../support/fast-check';

const END_MINUTE = 1000;
const [POWER, BRIGHTNESS] = buildLightNode().devices[0].params;

function formatMinute(minute) {
  return new Date(minute * millisecondsInMinute).toISOString();
}

function buildInterval([startMinute, endMinute]) {
  return { startTime: formatMinute(startMinute), endTime: formatMinute(endMinute) };
}

function createSeries({
  samples,
  gaps = [],
  unknownGaps = [],
  previousValue = null,
  isStepped = true,
}) {
  const points = samples.map(([minute, value, aggregateFields]) => ({
    timestamp: formatMinute(minute),
    value,
    min: value,
    max: value,
    ...aggregateFields,
  }));
  const history = {
    points,
    previousValue,
    offlineIntervals: gaps.map(buildInterval),
    unknownIntervals: unknownGaps.map(buildInterval),
  };
  return buildSeries(history, buildInterval([0, END_MINUTE]), isStepped);
}

function describeMinute(series, minute, param = BRIGHTNESS) {
  return describeReading(getReading(series, minute * millisecondsInMinute), param);
}

function generateAscendingNumbers(max) {
  return fc
    .uniqueArray(fc.nat(max))
    .map((numbers) => numbers.sort((first, second) => first - second));
}

const seriesInputArbitrary = fc.record({
  samples: generateAscendingNumbers(END_MINUTE / 5).chain((indexes) =>
    fc.tuple(...indexes.map((index) => fc.tuple(fc.constant(index * 5), fc.nat(100)))),
  ),
  gaps: generateAscendingNumbers(END_MINUTE / 10).map((edges) =>
    edges.flatMap((edge, index) => (index % 2 === 1 ? [[edges[index - 1] * 10, edge * 10]] : [])),
  ),
  previousValue: fc.option(fc.nat(100)),
  isStepped: fc.boolean(),
});

describe('chart segments', () => {
  it('ascend in time and never cross an offline interval', () => {
    fc.assert(
      fc.property(seriesInputArbitrary, (input) => {
        const { segments } = createSeries(input);
        const times = segments.flat().map(({ timeMs }) => timeMs);
        expect(times).toEqual([...times].sort((first, second) => first - second));
        for (const points of segments.filter(({ length }) => length > 1)) {
          const [startMinute, endMinute] = [points[0], points.at(-1)].map(
            ({ timeMs }) => timeMs / millisecondsInMinute,
          );
          expect(input.gaps.filter((gap) => startMinute < gap[1] && gap[0] < endMinute)).toEqual(
            [],
          );
        }
      }),
    );
  });

  it('let the keyboard reach every sample, with its own value', () => {
    fc.assert(
      fc.property(seriesInputArbitrary, (input) => {
        const series = createSeries(input);
        for (const [minute, value] of input.samples) {
          expect(moveCursor(series, minute * millisecondsInMinute + 1, -1)).toBe(
            minute * millisecondsInMinute,
          );
          expect(describeMinute(series, minute)).toBe(`${value}%`);
        }
      }),
    );
  });

  it('hold a setting until its next change, except while the node is offline', () => {
    const series = createSeries({ previousValue: 10, samples: [[100, 80]], gaps: [[400, 600]] });
    const readings = [99, 399, 500, 700].map((minute) => describeMinute(series, minute));
    expect(readings).toEqual(['10%', '80%', 'Offline', '80%']);
  });

  it('invent no measurement before the first one or after a gap', () => {
    const series = createSeries({
      samples: [
        [100, 20],
        [900, 30],
      ],
      gaps: [[400, 600]],
      isStepped: false,
    });
    const readings = [50, 700, 895].map((minute) => describeMinute(series, minute));
    expect(readings).toEqual(['No reading', 'No reading', '30%']);
  });

  it('count no measurement from before the period, and give each reading its own time', () => {
    const samples = [
      [100, 20],
      [500, 26],
    ];
    const series = createSeries({ previousValue: 41, samples, isStepped: false });
    expect(summarizeSeries(series, BRIGHTNESS)).toEqual(['Low 20%', 'High 26%']);
    const readings = [series.startMs, series.endMs].map((timeMs) => getReading(series, timeMs));
    expect(readings).toMatchObject([
      { type: 'missing' },
      { timeMs: 500 * millisecondsInMinute, point: { value: 26 } },
    ]);
  });

  it('end where the value becomes unknown, also across an offline interval', () => {
    const series = createSeries({
      samples: [
        [100, 21],
        [600, 22],
      ],
      gaps: [[300, 400]],
      unknownGaps: [
        [200, 600],
        [700, END_MINUTE],
      ],
      isStepped: false,
    });
    const readings = [150, 250, 350, 500, 650, END_MINUTE].map((minute) =>
      describeMinute(series, minute),
    );
    expect(readings).toEqual(['21%', 'No reading', 'Offline', 'No reading', '22%', 'No reading']);
  });

  it('total the same time on for a day as for a year', () => {
    const history = {
      points: [{ timestamp: formatMinute(-20 * 60), value: 1, min: 1, max: 1 }],
      previousValue: null,
      offlineIntervals: [buildInterval([-18 * 60, -2 * 60])],
    };
    for (const dayCount of [1, 365]) {
      const series = buildSeries(history, buildInterval([-dayCount * 24 * 60, 0]), true);
      expect(summarizeSeries(series, POWER)).toEqual(['On for 4 h', 'Offline for 16 h']);
    }
  });

  it('keep the spike of a combined point and then hold its last value', () => {
    const series = createSeries({ samples: [[100, 47.3, { min: 5, max: 100, last: 20 }]] });
    expect(getValueExtent(series)).toEqual([5, 100]);
    expect(describeMinute(series, 101)).toBe('20% (5% to 100%)');
    expect(describeMinute(series, 500)).toBe('20%');
  });

  it('ignore the seconds for which a restarting node is offline', () => {
    const series = createSeries({ samples: [[100, 20]], gaps: [[400, 400.25]] });
    expect(series.segments).toHaveLength(1);
    expect(summarizeSeries(series, BRIGHTNESS)).toEqual(['Low 20%', 'High 20%']);
  });

  it('give only bounds for the time on if a point combines both states', () => {
    const pulse = [100, 0.5, { min: 0, max: 1, last: 0 }];
    expect(summarizeSeries(createSeries({ samples: [pulse] }), POWER)).toEqual([
      'On for up to 2 min',
    ]);
    expect(summarizeSeries(createSeries({ samples: [pulse, [990, 1]] }), POWER)).toEqual([
      'On for 10 min to 12 min',
    ]);
  });

  it('give a lower bound for the time offline if the server may have omitted intervals', () => {
    const gaps = Array.from({ length: 500 }, (_, index) => [index * 2, index * 2 + 1.5]);
    expect(summarizeSeries(createSeries({ samples: [[0, 20]], gaps }), BRIGHTNESS)).toContain(
      'Offline for at least 12 h 30 min',
    );
    expect(summarizeSeries(createSeries({ samples: [[0, 1]], gaps }), POWER)).toContain(
      'On for up to 4 h 10 min',
    );
  });

  it('merge repeated states into a timeline and total them', () => {
    const series = createSeries({
      previousValue: 0,
      samples: [
        [100, 1],
        [150, 1],
        [190, 0],
      ],
      gaps: [[940, 1000]],
    });
    const spans = listStateSpans(series).map(({ state, endMs }) => [
      state,
      endMs / millisecondsInMinute,
    ]);
    expect(spans).toEqual([
      ['off', 100],
      ['on', 190],
      ['off', 940],
    ]);
    expect(summarizeSeries(series, POWER)).toEqual(['On for 1 h 30 min', 'Offline for 1 h']);
  });
});
