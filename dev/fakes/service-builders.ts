import {
  PARAM_TYPES,
  SERVICE_TYPES,
  type Param,
  type Schedule,
  type Service,
} from '@sdc/contracts';
import { buildParam } from './param-builders';

type SceneEntry = Pick<Schedule, 'id' | 'name' | 'action'>;

const LIST_FIELDS = { dataType: 'array', uiType: 'text', maxItemCount: 10 } as const;
const TEXT_FIELDS = { dataType: 'string', uiType: 'text' } as const;

export function buildService(name: string, type: string, params: Param[]): Service {
  return { name, type, attributes: [], params };
}

export function buildScheduleService(value: Schedule[] = []): Service {
  return buildService('Schedule', SERVICE_TYPES.schedule, [
    buildParam('Schedules', { ...LIST_FIELDS, type: PARAM_TYPES.schedules, value }),
  ]);
}

export function buildSceneService(value: SceneEntry[] = []): Service {
  return buildService('Scenes', SERVICE_TYPES.scenes, [
    buildParam('Scenes', { ...LIST_FIELDS, type: PARAM_TYPES.scenes, value }),
  ]);
}

export function buildTimeService(timeZone = 'Europe/London'): Service {
  return buildService('Time', SERVICE_TYPES.time, [
    buildParam('TZ', { ...TEXT_FIELDS, type: PARAM_TYPES.timeZone, value: timeZone }),
    buildParam('TZ-POSIX', { ...TEXT_FIELDS, type: PARAM_TYPES.posixTimeZone, value: '' }),
  ]);
}

export function buildSystemService(): Service {
  return buildService('System', SERVICE_TYPES.system, [
    buildParam('Reboot', { type: PARAM_TYPES.reboot }),
    buildParam('Wi-Fi-Reset', { type: PARAM_TYPES.wifiReset }),
    buildParam('Factory-Reset', { type: PARAM_TYPES.factoryReset }),
  ]);
}

export function buildStandardServices(
  entries: { schedules?: Schedule[]; scenes?: SceneEntry[] } = {},
): Service[] {
  return [
    buildTimeService(),
    buildScheduleService(entries.schedules),
    buildSceneService(entries.scenes),
    buildSystemService(),
  ];
}
