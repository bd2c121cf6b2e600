import { screen } from '@testing-library/react-native';
import { AdminRow } from '../../src/features/admin';
import { FleetSection } from '../../src/features/admin/fleet/fleet-section';
import { advanceTimers } from '../support/advance-timers';
import { renderWithServices } from '../support/render-with-services';
import { fillFields, pressButton } from '../support/user-actions';

async function renderWithApi(element, api) {
  await renderWithServices(element, {
    overrideServices: () => ({ adminService: { getApi: () => api } }),
  });
  await advanceTimers(10);
}

it('pages through the fleet, restarts for a search, and marks outdated rows', async () => {
  const listFleetNodes = jest.fn(async ({ query: { cursor = 'first' } }) => ({
    nodes: [{ id: cursor, name: `Pump ${cursor}`, model: '', fwVersion: '', online: true }],
    nextCursor: cursor === 'first' ? 'second' : null,
  }));
  const getFleetSummary = async () => ({ builds: [] });
  await renderWithApi(<FleetSection />, { listFleetNodes, getFleetSummary });

  await pressButton('Next page');
  await advanceTimers(10);
  expect(screen.getByText('Pump second')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();

  listFleetNodes.mockClear();
  for (const search of ['p', 'pump']) await fillFields({ 'Search name, ID or owner': search });
  await advanceTimers(500);
  expect(listFleetNodes.mock.calls).toEqual([[{ query: { search: 'pump', limit: 25 } }]]);

  listFleetNodes.mockRejectedValue(new Error('Server is unreachable'));
  await advanceTimers(20_000);
  expect(screen.getByText(/^Last updated at/)).toBeOnTheScreen();
  expect(screen.getByText('Pump first')).toBeOnTheScreen();
});

it('offers the admin area to a user who was appointed after signing in', async () => {
  await renderWithApi(<AdminRow />, { getAccount: async () => ({ isAdmin: true }) });
  expect(screen.getByText('Admin')).toBeOnTheScreen();
});
