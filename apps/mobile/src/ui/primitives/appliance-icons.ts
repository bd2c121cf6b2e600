import airFilter from '@iconify-icons/mdi/air-filter';
import barrel from '@iconify-icons/mdi/barrel';
import battery from '@iconify-icons/mdi/battery';
import ceilingLight from '@iconify-icons/mdi/ceiling-light';
import coffeeMaker from '@iconify-icons/mdi/coffee-maker';
import counter from '@iconify-icons/mdi/counter';
import curtains from '@iconify-icons/mdi/curtains';
import doorbell from '@iconify-icons/mdi/doorbell';
import floorLamp from '@iconify-icons/mdi/floor-lamp';
import fridge from '@iconify-icons/mdi/fridge';
import gate from '@iconify-icons/mdi/gate';
import key from '@iconify-icons/mdi/key';
import ledStripVariant from '@iconify-icons/mdi/led-strip-variant';
import lightningBolt from '@iconify-icons/mdi/lightning-bolt';
import outdoorLamp from '@iconify-icons/mdi/outdoor-lamp';
import pipeValve from '@iconify-icons/mdi/pipe-valve';
import pool from '@iconify-icons/mdi/pool';
import radiator from '@iconify-icons/mdi/radiator';
import remote from '@iconify-icons/mdi/remote';
import routerWireless from '@iconify-icons/mdi/router-wireless';
import shieldHome from '@iconify-icons/mdi/shield-home';
import showerHead from '@iconify-icons/mdi/shower-head';
import smokeDetector from '@iconify-icons/mdi/smoke-detector';
import solarPower from '@iconify-icons/mdi/solar-power';
import speaker from '@iconify-icons/mdi/speaker';
import sprinklerVariant from '@iconify-icons/mdi/sprinkler-variant';
import sprout from '@iconify-icons/mdi/sprout';
import television from '@iconify-icons/mdi/television';
import washingMachine from '@iconify-icons/mdi/washing-machine';
import water from '@iconify-icons/mdi/water';
import waterAlert from '@iconify-icons/mdi/water-alert';
import waterBoiler from '@iconify-icons/mdi/water-boiler';
import waterPump from '@iconify-icons/mdi/water-pump';
import waves from '@iconify-icons/mdi/waves';
import weatherFog from '@iconify-icons/mdi/weather-fog';
import windowClosedVariant from '@iconify-icons/mdi/window-closed-variant';
import windowShutter from '@iconify-icons/mdi/window-shutter';

/** The icons that only devices use. */
export const APPLIANCE_ICONS = {
  'air-filter': airFilter,
  barrel,
  battery,
  'ceiling-light': ceilingLight,
  'coffee-maker': coffeeMaker,
  counter,
  curtains,
  doorbell,
  'floor-lamp': floorLamp,
  fridge,
  gate,
  key,
  'led-strip-variant': ledStripVariant,
  'lightning-bolt': lightningBolt,
  'outdoor-lamp': outdoorLamp,
  'pipe-valve': pipeValve,
  pool,
  radiator,
  remote,
  'router-wireless': routerWireless,
  'shield-home': shieldHome,
  'shower-head': showerHead,
  'smoke-detector': smokeDetector,
  'solar-power': solarPower,
  speaker,
  'sprinkler-variant': sprinklerVariant,
  sprout,
  television,
  'washing-machine': washingMachine,
  water,
  'water-alert': waterAlert,
  'water-boiler': waterBoiler,
  'water-pump': waterPump,
  waves,
  'weather-fog': weatherFog,
  'window-closed-variant': windowClosedVariant,
  'window-shutter': windowShutter,
};
