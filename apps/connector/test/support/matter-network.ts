import {
  ControllerBehavior,
  Crypto,
  Entropy,
  Environment,
  Logger,
  LogLevel,
  MemoryStorageDriver,
  MockStorageService,
  Network,
  NetworkSimulator,
  ServerNode,
} from '@matter/main';

Logger.level = LogLevel.ERROR;

/** Returns a factory of hosts on one in-memory network, which opens no socket. */
export function createMatterNetwork() {
  const simulator = new NetworkSimulator();
  let hostCount = 0;

  /** Each call of the result gives the environment of a new process, with the host's storage. */
  return function addHost() {
    const network = simulator.addHost(++hostCount);
    const stores = {};
    return async () => {
      const environment = new Environment('test');
      environment.set(Network, network);
      environment.set(Crypto, Environment.default.get(Crypto));
      environment.set(Entropy, Environment.default.get(Crypto));
      new MockStorageService(environment, (name) => new MemoryStorageDriver((stores[name] ??= {})));
      return environment;
    };
  };
}

/** Starts the hub of one ecosystem. */
export async function startController(environment: Environment) {
  const node = await ServerNode.create(ServerNode.RootEndpoint.with(ControllerBehavior), {
    id: 'controller',
    environment,
    commissioning: { enabled: false },
    controller: { adminFabricLabel: 'Test hub' },
  });
  await node.start();

  const getBridge = () => [...node.peers].find((peer) => peer.lifecycle.isCommissioned);
  const listEndpoints = () =>
    [...getBridge().endpoints].filter(({ state }) => state.bridgedDeviceBasicInformation);
  const findEndpoint = (label: string) =>
    listEndpoints().find(({ state }) => state.bridgedDeviceBasicInformation.nodeLabel === label);

  return {
    getBridge,
    findEndpoint,
    pairBridge: (pairingCode: string) => node.peers.commission({ pairingCode }),
    getEndpointNumbers: () =>
      Object.fromEntries(
        listEndpoints().map(({ state, number }) => [
          state.bridgedDeviceBasicInformation.nodeLabel,
          number,
        ]),
      ),
    /** Reads from the bridge instead of the subscription. `path` is `behaviorId.attribute`. */
    async readAttribute(label: string, path: string) {
      const [behaviorId, attribute] = path.split('.');
      return (await findEndpoint(label).getStateOf(behaviorId, [attribute]))[attribute];
    },
    /** Invokes the command, or writes the attribute, that `path` names. */
    sendRequest(label: string, path: string, argument?) {
      const [behaviorId, name] = path.split('.');
      const endpoint = findEndpoint(label);
      return name in endpoint.state[behaviorId]
        ? endpoint.set({ [behaviorId]: { [name]: argument } })
        : endpoint.commandsOf(behaviorId)[name](argument);
    },
    stop: () => node.close(),
  };
}
