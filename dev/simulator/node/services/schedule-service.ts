import type { Firmware } from '../../board/firmware-profiles';
import type { DeviceDefinition, NodeHandle } from '../definitions';
import { formatArray, formatObject } from '../json-writer';
import { defineListParam, formatOptionalMembers } from './automation-list';
import { formatTrigger } from './schedule-trigger';
import { Scheduler, type Schedule } from './scheduler';

function formatSchedule(schedule: Schedule): string {
  const { start, end } = schedule.validity;
  const validity = JSON.stringify({ start: start || undefined, end: end || undefined });
  return formatObject([
    ['name', JSON.stringify(schedule.name)],
    ['id', JSON.stringify(schedule.id)],
    ['enabled', String(schedule.isEnabled)],
    ...formatOptionalMembers(schedule),
    ['validity', start || end ? validity : undefined],
    ['action', schedule.action],
    ['triggers', formatArray([formatTrigger(schedule.trigger, schedule.nextRunSeconds)])],
  ]);
}

export function createScheduleService(firmware: Firmware): DeviceDefinition {
  let scheduler: Scheduler;

  const formatSchedules = () =>
    formatArray([...scheduler.schedules.entries.values()].map(formatSchedule));
  const reportSchedules = (node: NodeHandle) =>
    node.reportValue('Schedule', 'Schedules', formatSchedules());

  return {
    name: 'Schedule',
    type: 'esp.service.schedule',
    attributes: { daylight_support: 'yes' },
    params: [defineListParam('Schedules', 'esp.param.schedules')],
    handleBoot(service, node) {
      scheduler = new Scheduler(node, firmware, () => reportSchedules(node));
      scheduler.restoreSchedules(String(service.getValue('Schedules')));
      service.updateValue('Schedules', formatSchedules());
    },
    handleWrite({ value }, _service, node) {
      scheduler.applyRequests(String(value));
      reportSchedules(node);
    },
  };
}
