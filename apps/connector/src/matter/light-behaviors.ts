import { ColorControlServer, miredsToHsv, xyToHsv } from '@matter/main/behaviors/color-control';
import { LevelControlServer } from '@matter/main/behaviors/level-control';
import { clampNumber } from '../model/controls';
import type { Color } from '../model/light';
import { defineCommands, refuseCommand } from './command-router';

/** The maximum of Matter's level, hue and saturation. */
export const MAX_LEVEL = 254;
export const MIN_LEVEL = 1;
export const XY_SCALE = 65_536;
/** The product of a colour temperature in kelvins and in mireds. */
export const MIRED_KELVIN_PRODUCT = 1_000_000;

const { sendCommand } = defineCommands('light');

export class BridgedLevelServer extends LevelControlServer.with('OnOff', 'Lighting') {
  override transition(targetLevel = MAX_LEVEL, _rate?: unknown, withOnOff = false) {
    const percent = clampNumber(Math.round((targetLevel * 100) / MAX_LEVEL), 1, 100);
    return sendCommand(this, ({ power, brightness }) => {
      if (withOnOff && targetLevel <= MIN_LEVEL) return power.buildCommand(false);
      const powerCommand = withOnOff ? power.buildCommand(true) : [];
      return brightness && [...powerCommand, ...brightness.buildCommand(percent)];
    });
  }

  override handleOnOffChange() {
    // The default would show `onLevel`, which the device does not know.
  }
}

function toDegrees(hue: number): number {
  return (hue * 360) / MAX_LEVEL;
}

function toPercent(saturation: number): number {
  return (saturation * 100) / MAX_LEVEL;
}

export class BridgedColorServer extends ColorControlServer.with(
  'HueSaturation',
  'Xy',
  'ColorTemperature',
) {
  static {
    // The defaults of these methods would change attributes without a write.
    for (const property of ['Hue', 'Saturation', 'Color', 'ColorTemperature'] as const) {
      this.prototype[`move${property}Logic`] = refuseCommand;
      this.prototype[`step${property}Logic`] = refuseCommand;
    }
  }

  override moveToHueLogic(hue: number) {
    return this.sendColor({ hue: toDegrees(hue) });
  }

  override moveToSaturationLogic(saturation: number) {
    return this.sendColor({ saturation: toPercent(saturation) });
  }

  override moveToHueAndSaturationLogic(hue: number, saturation: number) {
    return this.sendColor({ hue: toDegrees(hue), saturation: toPercent(saturation) });
  }

  override moveToColorLogic(x: number, y: number) {
    const [hue, saturation] = xyToHsv(x / XY_SCALE, y / XY_SCALE);
    return this.sendColor({ hue, saturation: saturation * 100 });
  }

  /** A light without white LEDs shows the nearest colour. */
  override moveToColorTemperatureLogic(targetMireds: number) {
    const { colorTempPhysicalMinMireds: min, colorTempPhysicalMaxMireds: max } = this.state;
    const mireds = clampNumber(targetMireds, min, max);
    return sendCommand(this, ({ kelvin, color }) => {
      if (kelvin) return kelvin.buildCommand(MIRED_KELVIN_PRODUCT / mireds);
      const hsv = miredsToHsv(mireds);
      return hsv && color?.buildCommand({ hue: hsv[0], saturation: hsv[1] * 100 });
    });
  }

  override setColorMode() {
    // The mode follows the device's report.
  }

  override setEnhancedColorMode() {
    // The mode follows the device's report.
  }

  private sendColor(value: Partial<Color>) {
    return sendCommand(this, ({ color }) => color?.buildCommand(value));
  }
}
