import { buildDevice, buildNode } from '@sdc/dev/fakes/node-builders';
import { buildParam, buildReadOnlyParam } from '@sdc/dev/fakes/param-builders';
import { getTimestamp } from '@sdc/dev/fakes/relative-time';
import { screen } from '@testing-library/react-native';
import { measureLists } from '../support/measure-lists';
import { renderApp } from '../support/render-with-services';
import { pressButton } from '../support/user-actions';

async function renderTank(deviceFields, nodeFields = {}) {
  const devices = [buildDevice('Tank', deviceFields)];
  await renderApp({ nodes: [buildNode({ devices, ...nodeFields })] });
  await measureLists();
}

it('keeps the last value of an offline sensor readable, with its age', async () => {
  const updatedAt = getTimestamp(-2);
  const params = [buildReadOnlyParam('Level', { value: 21.5, updatedAt })];
  await renderTank({ params }, { online: false, onlineChangedAt: updatedAt });
  for (const text of ['21.5', 'Offline', 'Last seen 2 h ago']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await pressButton(/Tank/);
  for (const text of ['21.5', 'Offline', 'Updated 2 h ago']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('truncates a long value on the tile and wraps it in Device detail', async () => {
  const value = 'x'.repeat(4000);
  const params = [buildReadOnlyParam('Log', { dataType: 'string', value })];
  await renderTank({ params });
  expect(screen.getByText(value)).toHaveProp('numberOfLines', 3);
  expect(screen.queryByText('Log')).toBeNull();

  await pressButton(/Tank/);
  expect(screen.getByText(value).props.numberOfLines).toBeUndefined();
});

it("shows a device's attributes and omits its hidden params", async () => {
  const params = [buildParam('Calibration', { uiType: 'hidden' })];
  const attributes = [{ name: 'Serial number', value: 'A-42' }];
  await renderTank({ params, attributes });
  await pressButton(/Tank/);
  expect(screen.getByText('A-42')).toBeOnTheScreen();
  expect(screen.queryByText(/Calibration/)).toBeNull();
});
