import { buildLightNode } from '@sdc/dev/fakes/node-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { HistoryCard } from '../../src/features/history';
import { REPORT_REFRESH_DELAY_MS } from '../../src/features/history/history-query';
import { useDevice } from '../../src/services';
import { advanceTimers } from '../support/advance-timers';
import { renderWithServices } from '../support/render-with-services';
import { pressButton, pressControl } from '../support/user-actions';

describe('HistoryCard', () => {
  const node = buildLightNode();

  function LiveHistoryCard() {
    return <HistoryCard device={useDevice({ nodeId: node.id, deviceName: 'Light' })} />;
  }

  async function renderCard(getHistory, getHistoryCsv, shownNode = node) {
    const result = await renderWithServices(<LiveHistoryCard />, {
      nodes: [shownNode],
      overrideServices: () => ({ historyService: { getHistory, getHistoryCsv } }),
    });
    const card = screen.getByLabelText('History');
    const [chartArea] = card.findAll(({ props }) => props.onLayout);
    fireEvent(chartArea, 'layout', { nativeEvent: { layout: { width: 326 } } });
    await advanceTimers(10);
    return result;
  }

  it('shows the chosen param and refreshes once for a burst of reports', async () => {
    const getHistory = jest
      .fn()
      .mockResolvedValue({ points: [], previousValue: 50, offlineIntervals: [] });
    const { account } = await renderCard(getHistory);
    await pressButton('History, Power');
    await pressControl('radio', 'Brightness');
    await advanceTimers(10);
    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      'History of Brightness over the last day. Low 50%. High 50%',
    );

    getHistory
      .mockClear()
      .mockResolvedValue({ points: [], previousValue: 70, offlineIntervals: [] });
    for (const Brightness of [60, 65, 70]) {
      act(() => account.reportValues(node.id, { Light: { Brightness } }));
      await advanceTimers(200);
    }
    await advanceTimers(3 * REPORT_REFRESH_DELAY_MS);
    expect(getHistory).toHaveBeenCalledTimes(1);
    expect(screen.getByText('High 70%')).toBeOnTheScreen();
  });

  it('exports the aggregates of the period too', async () => {
    const history = { points: [], previousValue: 1, offlineIntervals: [] };
    const getHistoryCsv = jest.fn().mockResolvedValue('');
    await renderCard(jest.fn().mockResolvedValue(history), getHistoryCsv);
    await pressButton('Export CSV');
    await advanceTimers(10);
    expect(getHistoryCsv.mock.calls).toMatchObject([[node.id, { includeAggregates: 'true' }]]);
  });

  it('ends an unconfirmed value at its last sample', async () => {
    const unconfirmedNode = buildLightNode();
    Object.assign(unconfirmedNode.devices[0].params[0], { isUnconfirmed: true, updatedAt: null });
    const getHistory = (_nodeId, { endTime }) => {
      const points = [5, 3].map((hourCount) => {
        const timestamp = new Date(Date.parse(endTime) - hourCount * 3_600_000).toISOString();
        return { timestamp, value: 1, min: 1, max: 1 };
      });
      return Promise.resolve({ points, previousValue: null, offlineIntervals: [] });
    };
    await renderCard(getHistory, undefined, unconfirmedNode);
    expect(screen.getByText('On for 2 h')).toBeOnTheScreen();
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^No reading/ });
  });

  it('offers a retry after a failure, and explains an empty period', async () => {
    await renderCard(
      jest
        .fn()
        .mockRejectedValueOnce(new Error('Request failed'))
        .mockResolvedValue({ points: [], previousValue: null, offlineIntervals: [] }),
    );
    await pressButton('Retry');
    await advanceTimers(10);
    expect(screen.getByText(/No readings in this period/)).toBeOnTheScreen();
  });
});
