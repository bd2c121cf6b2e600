import type { ActionContext, Behavior, Endpoint } from '@matter/main';
import { hasRemoteActor } from '@matter/main/protocol';
import { Status, StatusResponseError } from '@matter/main/types';
import { describeError } from '../errors';
import type { Home } from '../home/home';
import type { Logger } from '../logger';
import type { Command } from '../model/controls';
import { STABLE_ID_LENGTH, type Capability } from '../model/device-model';

type BehaviorAddress = Pick<Behavior, 'endpoint' | 'type'>;
type CapabilityType = Capability['type'];
type CommandBuilder<Type extends CapabilityType> = (
  capability: Extract<Capability, { type: Type }>,
) => Command | undefined;

function getDeviceId({ id }: Endpoint): string {
  return id.slice(0, STABLE_ID_LENGTH);
}

export function refuseCommand(): never {
  throw new StatusResponseError('The firmware has no such command', Status.UnsupportedCommand);
}

/** The service of the Matter environment through which behaviors reach their device. */
export class CommandRouter {
  constructor(
    private readonly home: Home,
    private readonly logger: Logger,
    private readonly restoreAttributes: (deviceId: string) => void,
  ) {}

  assertControllable(endpoint: Endpoint): void {
    try {
      this.home.requireControllableDevice(getDeviceId(endpoint));
    } catch (error) {
      throw this.reportFailure(endpoint, error);
    }
  }

  async sendCommand<Type extends CapabilityType>(
    endpoint: Endpoint,
    types: Type[],
    buildCommand: CommandBuilder<Type>,
  ): Promise<void> {
    const deviceId = getDeviceId(endpoint);
    const hasType = (capability?: Capability): capability is Extract<Capability, { type: Type }> =>
      types.some((type) => type === capability?.type);
    try {
      const { capability } = this.home.requireControllableDevice(deviceId);
      const command = hasType(capability) ? buildCommand(capability) : undefined;
      await this.home.sendCommand(deviceId, command ?? refuseCommand());
    } catch (error) {
      this.restoreAttributes(deviceId);
      throw this.reportFailure(endpoint, error);
    }
  }

  private reportFailure(endpoint: Endpoint, error: unknown): StatusResponseError {
    const name = this.home.devicesById.get(getDeviceId(endpoint))?.displayName ?? endpoint.id;
    const cause = describeError(error);
    this.logger.error(`A Matter command for ${JSON.stringify(name)} failed: ${cause}`);
    return new StatusResponseError(cause, Status.Failure);
  }
}

/** Returns the functions with which a behavior commands a capability of one of `types`. */
export function defineCommands<Type extends CapabilityType>(...types: Type[]) {
  const sendCommand = ({ endpoint }: BehaviorAddress, buildCommand: CommandBuilder<Type>) =>
    endpoint.env.get(CommandRouter).sendCommand(endpoint, types, buildCommand);

  /**
   * Turns a controller's writes of `attribute` into commands. Matter commits the value first, so
   * the write is refused while the device is offline, and undone if the command fails.
   */
  function forwardWrites(
    { endpoint, type }: BehaviorAddress,
    attribute: string,
    buildCommand: (...input: [...Parameters<CommandBuilder<Type>>, number]) => Command | undefined,
  ): void {
    const router = endpoint.env.get(CommandRouter);
    const events = endpoint.eventsOf(type.id);
    const observeWrites = (suffix: string, handleWrite: (value: unknown) => void) =>
      events[attribute + suffix]?.on((value: unknown, _previous, context?: ActionContext) => {
        if (hasRemoteActor(context)) handleWrite(value);
      });

    observeWrites('$Changing', () => router.assertControllable(endpoint));
    observeWrites('$Changed', (value) => {
      router
        .sendCommand(endpoint, types, (capability) =>
          typeof value === 'number' ? buildCommand(capability, value) : undefined,
        )
        // The router has logged the failure, and the controller already has its response.
        .catch(() => undefined);
    });
  }

  return { sendCommand, forwardWrites };
}
