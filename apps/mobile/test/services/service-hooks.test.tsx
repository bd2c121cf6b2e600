import { createFakeServices } from '@sdc/dev/fakes/fake-services';
import { buildDevice, buildNode, buildSharedFields } from '@sdc/dev/fakes/node-builders';
import { act, renderHook } from '@testing-library/react-native';
import {
  isNodeActionAllowed,
  ServicesContext,
  useDevice,
  useIsNodeOnline,
  useIsServerReachable,
  useNodeStore,
} from '../../src/services';

function useTileState(deviceName) {
  const address = { nodeId: 'node-1', deviceName };
  return {
    device: useDevice(address),
    isNodeOnline: useIsNodeOnline(address.nodeId),
    isServerReachable: useIsServerReachable(),
    canControl: useNodeStore(({ nodesById }) =>
      isNodeActionAllowed(nodesById.get(address.nodeId), 'control'),
    ),
  };
}

const useDirectory = () => useNodeStore((state) => state.directory);

function createFixture() {
  const nodes = [buildNode({ devices: [buildDevice('Left'), buildDevice('Right')] })];
  const { services, account } = createFakeServices({ nodes });
  function renderCountedHook(hook, initialProps) {
    const countedHook = jest.fn(hook);
    const { result } = renderHook(countedHook, {
      initialProps,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    return { result, getRenderCount: () => countedHook.mock.calls.length };
  }
  return { account, renderCountedHook };
}

it('re-renders only the subscriber of the reporting device', () => {
  const { account, renderCountedHook } = createFixture();
  const hooks = [
    renderCountedHook(useTileState, 'Left'),
    renderCountedHook(useTileState, 'Right'),
    renderCountedHook(useDirectory),
  ];
  act(() => account.reportValues('node-1', { Left: { Power: true } }));
  expect(hooks[0].result.current.device.params[0].value).toBe(true);
  expect(hooks.map((hook) => hook.getRenderCount())).toEqual([2, 1, 1]);
});

it('follows changes of access, presence and reachability', () => {
  const { account, renderCountedHook } = createFixture();
  const { result } = renderCountedHook(useTileState, 'Left');
  expect(result.current).toMatchObject({
    canControl: true,
    isNodeOnline: true,
    isServerReachable: true,
  });
  act(() => {
    account.updateNode('node-1', { online: false, ...buildSharedFields({ accessLevel: 'view' }) });
    account.setServerReachable(false);
  });
  expect(result.current).toMatchObject({
    canControl: false,
    isNodeOnline: false,
    isServerReachable: false,
  });
});
