import { createApiError } from '@sdc/dev/fakes/fake-request';
import { buildIncomingRequest, buildOutgoingRequest } from '@sdc/dev/fakes/feed-builders';
import {
  buildLightNode,
  buildNode,
  buildSharedFields,
  UNLIMITED_CONTROL,
} from '@sdc/dev/fakes/node-builders';
import { GUEST } from '@sdc/dev/fakes/sample-users';
import { buildScheduleService } from '@sdc/dev/fakes/service-builders';
import { ApiError } from '@sdc/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  getSelectionState,
  groupNodesByRoom,
  searchNodes,
  toggleNodes,
} from '../../src/features/sharing/picker/node-selection';
import { listOmittedNodes } from '../../src/features/sharing/share-conflicts';
import { formatNameList, listDeviceNames } from '../../src/features/sharing/share-format';
import { advanceTimers } from '../support/advance-timers';
import { fc } from '../support/fast-check';
import { measureLists } from '../support/measure-lists';
import { renderApp } from '../support/render-with-services';
import { fillFields, pressButton, pressControl } from '../support/user-actions';

const GUEST_SHARE = { userId: GUEST.id, email: GUEST.email, ...UNLIMITED_CONTROL };
const HALL_LIGHT = buildLightNode({ id: 'a', name: 'Hall light' });
const FLOOR_LAMP = buildLightNode({ id: 'b', name: 'Floor lamp', room: 'Café' });
const SHELF_LIGHT = buildLightNode({ id: 'c', name: 'Shelf light', room: 'Café' });
const NODES = [HALL_LIGHT, FLOOR_LAMP, SHELF_LIGHT];

describe('names', () => {
  it.each([
    [['A'], 'A'],
    [['A', 'B'], 'A and B'],
    [['A', 'B', 'C', 'D'], 'A, B, C and D'],
    [['A', 'B', 'C', 'D', 'E'], 'A, B, C and 2 more'],
    [['$& $t(sharing.title)', '<b>'], '$& $t(sharing.title) and <b>'],
    [['{{lastName}}', 'B'], '{{lastName}} and B'],
  ])('lists %j as "%s"', (names, expectedText) => {
    expect(formatNameList(names)).toBe(expectedText);
  });

  it('lists a node without devices under its own name', () => {
    expect(listDeviceNames([buildNode({ name: 'New device' }), FLOOR_LAMP])).toEqual([
      'New device',
      'Floor lamp',
    ]);
  });
});

describe('selection', () => {
  it('puts nodes without a room last', () => {
    expect(groupNodesByRoom(NODES)).toEqual([
      { room: 'Café', nodes: [FLOOR_LAMP, SHELF_LIGHT] },
      { room: null, nodes: [HALL_LIGHT] },
    ]);
  });

  it('searches names and rooms regardless of case, accents and word order', () => {
    expect(searchNodes(NODES, ' cafe  LIGHT ')).toEqual([SHELF_LIGHT]);
  });

  it('completes a partly selected group, clears a complete one and changes no other node', () => {
    fc.assert(
      fc.property(
        fc.subarray(NODES),
        fc.subarray(NODES, { minLength: 1 }),
        (selectedNodes, group) => {
          const selection = new Set(selectedNodes.map(({ id }) => id));
          const result = toggleNodes(selection, group);
          expect(getSelectionState(result, group)).toBe(group.some(({ id }) => !selection.has(id)));
          for (const { id } of NODES.filter((node) => !group.includes(node))) {
            expect(result.has(id)).toBe(selection.has(id));
          }
        },
      ),
    );
  });

  it('omits nodes that the recipient has or was offered, unless none would remain', () => {
    const state = {
      nodesById: new Map([[FLOOR_LAMP.id, { ...FLOOR_LAMP, shares: [GUEST_SHARE] }]]),
      shareRequests: { incoming: [], outgoing: [buildOutgoingRequest([SHELF_LIGHT])] },
    };
    expect(listOmittedNodes(state, NODES, GUEST.email)).toEqual([FLOOR_LAMP, SHELF_LIGHT]);
    expect(listOmittedNodes(state, NODES, 'family@example.com')).toEqual([]);
    expect(listOmittedNodes(state, [FLOOR_LAMP, SHELF_LIGHT], GUEST.email)).toEqual([]);
  });
});

describe('screens', () => {
  it('offers only owned nodes, keeps the address while the selection changes, and drops a removed node', async () => {
    const sharedNode = buildLightNode({ id: 'd', name: 'Studio light', ...buildSharedFields() });
    const { account, gateway } = await renderApp({
      initialUrl: `/share?nodeId=${HALL_LIGHT.id}`,
      nodes: [...NODES, sharedNode],
    });
    const createShareRequest = jest
      .spyOn(gateway.api, 'createShareRequest')
      .mockResolvedValue(buildOutgoingRequest([HALL_LIGHT, FLOOR_LAMP]));
    await measureLists();
    expect(screen.getByRole('checkbox', { name: 'Hall light' })).toBeChecked();
    expect(screen.queryByRole('checkbox', { name: 'Studio light' })).toBeNull();

    await pressButton('Continue');
    await fillFields({ 'Share with': GUEST.email });
    await pressButton('Close');
    await pressControl('checkbox', /^Café/);
    act(() => account.removeNode(SHELF_LIGHT.id));
    await advanceTimers(10);
    await pressButton('Continue');
    await pressButton('Share');

    expect(createShareRequest.mock.calls).toMatchObject([
      [
        {
          body: {
            toEmail: GUEST.email,
            nodeIds: [HALL_LIGHT.id, FLOOR_LAMP.id],
            ...UNLIMITED_CONTROL,
          },
        },
      ],
    ]);
  });

  it('keeps the address and shows the error when the server is unreachable', async () => {
    const { gateway } = await renderApp({ initialUrl: '/nodes/a/sharing', nodes: NODES });
    jest
      .spyOn(gateway.api, 'createShareRequest')
      .mockRejectedValue(createApiError('server_unreachable'));
    await fillFields({ 'Share with': GUEST.email });
    await pressButton('Share');

    expect(screen.getByText(/^Can't reach/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Share with')).toHaveDisplayValue(GUEST.email);
  });

  it('does not point to the schedules of a node that has none', async () => {
    const node = { ...HALL_LIGHT, shares: [GUEST_SHARE], services: [buildScheduleService()] };
    const { account, gateway } = await renderApp({ initialUrl: '/nodes/a/sharing', nodes: [node] });
    jest
      .spyOn(gateway.api, 'removeShare')
      .mockImplementation(async () => void account.updateNode(node.id, { shares: [] }));
    await pressButton(`Remove ${GUEST.email}`);
    await pressButton('Remove access');
    await advanceTimers(10);

    expect(screen.getByText(`${GUEST.email} no longer has access`)).toBeOnTheScreen();
    expect(screen.queryByText('Review schedules')).toBeNull();
  });

  it.each(['View only', 'Limited time'])(
    'points to the schedules, which keep running, after a change to "%s"',
    async (switchName) => {
      const triggers = [{ m: 0, d: 127 }];
      const schedule = { id: 'night', name: 'Night', enabled: true, triggers, action: {} };
      const services = [buildScheduleService([schedule])];
      const node = { ...HALL_LIGHT, shares: [GUEST_SHARE], services };
      const { gateway } = await renderApp({ initialUrl: '/nodes/a/sharing', nodes: [node] });
      jest.spyOn(gateway.api, 'updateShare').mockResolvedValue(GUEST_SHARE);
      await pressButton(/Can view and control/);
      // The invitation form has switches with the same names.
      fireEvent.press(screen.getAllByRole('switch', { name: switchName }).at(-1));
      await pressButton('Save');
      await advanceTimers(10);

      expect(screen.getByText('Hall light has 1 schedule')).toBeOnTheScreen();
    },
  );

  it('gives a secondary user no form', async () => {
    await renderApp({
      initialUrl: '/nodes/a/sharing',
      nodes: [{ ...HALL_LIGHT, ...buildSharedFields() }],
    });
    expect(screen.getByText('Only the owner can share')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Share with')).toBeNull();
  });

  it('says that a request is no longer available when Accept loses a race', async () => {
    const message = 'This request is no longer available';
    const error = new ApiError(409, {
      code: 'share_request_closed',
      message,
      detail: 'status=cancelled',
    });
    await renderApp({
      initialUrl: '/sharing-requests',
      shareRequests: [buildIncomingRequest([FLOOR_LAMP])],
      overrideServices: ({ sharingService }) => ({
        sharingService: { ...sharingService, decideShareRequest: () => Promise.reject(error) },
      }),
    });
    await measureLists();
    await pressButton(/^Accept/);
    await advanceTimers(10);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
