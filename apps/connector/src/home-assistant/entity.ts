import { formatNumber } from '@sdc/contracts';
import type { Command, Control } from '../model/controls';

/** The payload that Home Assistant reads as an unknown state. */
export const UNKNOWN = 'None';

/** Throws for an invalid payload. */
export type CommandParser = (payload: string) => Command;

/** One component of a discovery config. `states` and `commands` are keyed by their topic option. */
export interface Entity {
  platform: string;
  /** Distinguishes the device's entities of one platform. Default: `main`. */
  key?: string;
  /** Appended to the name of the device. */
  name?: string | null;
  options?: Record<string, unknown>;
  /** Retained payloads. Null declares a topic for events. */
  states?: Record<string, string | null>;
  commands?: Record<string, CommandParser>;
}

export interface Codec<Value> {
  formatValue: (value: Value | null) => string;
  parsePayload: (payload: string) => Value;
}

export function createEnumCodec<const Value>(entries: [string, Value][]): Codec<Value> {
  return {
    formatValue: (value) => entries.find((entry) => entry[1] === value)?.[0] ?? UNKNOWN,
    parsePayload(payload) {
      const entry = entries.find(([name]) => name === payload);
      if (entry) return entry[1];
      throw new Error(`payload must be one of ${JSON.stringify(entries.map(([name]) => name))}`);
    },
  };
}

export const ON_OFF_CODEC = createEnumCodec<boolean>([
  ['ON', true],
  ['OFF', false],
]);

export const NUMBER_CODEC: Codec<number> = {
  formatValue: (value) => (value === null ? UNKNOWN : formatNumber(value)),
  parsePayload(payload) {
    const value = Number(payload);
    if (payload.trim() !== '' && Number.isFinite(value)) return value;
    throw new Error('payload must be a number');
  },
};

export function createParser<Value>(
  { buildCommand }: Pick<Control<Value>, 'buildCommand'>,
  { parsePayload }: Codec<Value>,
): CommandParser {
  return (payload) => buildCommand(parsePayload(payload));
}

/** Returns the topics `<prefix>state_topic` and `<prefix>command_topic` of a control, if it exists. */
export function bindControl<Value>(
  control: Control<Value> | undefined,
  codec: Codec<Value>,
  prefix = '',
): Pick<Entity, 'states' | 'commands'> {
  if (control === undefined) return {};
  return {
    states: { [`${prefix}state_topic`]: codec.formatValue(control.value) },
    commands: { [`${prefix}command_topic`]: createParser(control, codec) },
  };
}

export function mergeBindings(...bindings: Pick<Entity, 'states' | 'commands'>[]) {
  return bindings.reduce((merged, { states, commands }) => ({
    states: { ...merged.states, ...states },
    commands: { ...merged.commands, ...commands },
  }));
}
