import { z } from 'zod';
import type { Command } from '../model/controls';
import type { Light } from '../model/light';
import { ON_OFF_CODEC, type Entity } from './entity';

const commandSchema = z.object({
  state: z.enum(['ON', 'OFF']).optional(),
  brightness: z.number().optional(),
  color: z.object({ h: z.number(), s: z.number() }).optional(),
  color_temp: z.number().optional(),
});

function parseCommand({ power, brightness, color, kelvin }: Light, payload: string): Command {
  const request = commandSchema.parse(JSON.parse(payload));
  // Espressif's example switches on for any other value in the same message.
  if (request.state === 'OFF') return power.buildCommand(false);
  return [
    request.state && power.buildCommand(true),
    request.brightness === undefined ? [] : brightness?.buildCommand(request.brightness),
    request.color && color?.buildCommand({ hue: request.color.h, saturation: request.color.s }),
    request.color_temp === undefined ? [] : kelvin?.buildCommand(request.color_temp),
  ].flatMap((command) => command ?? []);
}

function listColorModes({ brightness, color, kelvin }: Light): string[] {
  const modes = [...(color ? ['hs'] : []), ...(kelvin ? ['color_temp'] : [])];
  return modes.length > 0 ? modes : [brightness ? 'brightness' : 'onoff'];
}

export function buildLightEntity(light: Light): Entity {
  const { power, brightness, kelvin, isWhite } = light;
  const colorModes = listColorModes(light);
  const color = isWhite ? undefined : (light.color?.value ?? undefined);
  const colorTemperature = isWhite ? (kelvin?.value ?? undefined) : undefined;
  // Home Assistant rejects a colour mode that comes without its value.
  const isColorUnknown =
    Boolean(light.color ?? kelvin) && (color ?? colorTemperature) === undefined;
  const state = {
    state: power.value === null ? null : ON_OFF_CODEC.formatValue(power.value),
    brightness: brightness?.value ?? undefined,
    ...(!isColorUnknown && { color_mode: isWhite ? 'color_temp' : colorModes[0] }),
    color: color && { h: color.hue, s: color.saturation },
    color_temp: colorTemperature,
  };
  return {
    platform: 'light',
    options: {
      schema: 'json',
      supported_color_modes: colorModes,
      flash: false,
      transition: false,
      ...(brightness && { brightness_scale: 100 }),
      ...(kelvin && { color_temp_kelvin: true, min_kelvin: kelvin.min, max_kelvin: kelvin.max }),
    },
    states: { state_topic: JSON.stringify(state) },
    commands: { command_topic: (payload) => parseCommand(light, payload) },
  };
}
