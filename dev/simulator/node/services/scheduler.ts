import type { TimerCanceller } from '../../board/board-clock';
import type { NodeHandle } from '../definitions';
import type { JsonReader } from '../json-reader';
import { AutomationList, type Automation } from './automation-list';
import { findNextOccurrence, hasLastDatePassed } from './schedule-calendar';
import {
  isOneTimeTrigger,
  isSingleRunSolarTrigger,
  parseTrigger,
  type Trigger,
} from './schedule-trigger';
import { getNodeTimeZone } from './time-service';

const MAX_INFO_BYTES = 128;

export interface Schedule extends Automation {
  isEnabled: boolean;
  trigger: Trigger;
  /** Epoch seconds, like the fields of `validity`; 0 means unset. */
  nextRunSeconds: number;
  validity: { start: number; end: number };
  cancelTimer?: TimerCanceller;
}

/**
 * Runs schedules on the board's clock, with or without a network. As in the firmware, a change of
 * time zone does not move a timer that is already set.
 */
export class Scheduler {
  readonly schedules = new AutomationList<Schedule>(MAX_INFO_BYTES, (automation) => ({
    ...automation,
    isEnabled: false,
    trigger: { type: 'invalid', minuteOfDay: 0 },
    nextRunSeconds: 0,
    validity: { start: 0, end: 0 },
  }));

  constructor(
    private readonly node: NodeHandle,
    private readonly onExpiry: () => void,
  ) {}

  restoreSchedules(jsonText: string): void {
    for (const { entry, fields } of this.schedules.applyRequests(jsonText, 'add')) {
      this.updateTiming(entry, fields);
      this.setEnabled(entry, fields.getBool('enabled') ?? true);
    }
  }

  applyRequests(jsonText: string): void {
    for (const { operation, entry, fields } of this.schedules.applyRequests(jsonText)) {
      if (operation === 'add') {
        this.updateTiming(entry, fields);
        this.setEnabled(entry, this.schedules.entries.has(entry.id));
      } else if (operation === 'edit') {
        // An edit restarts the delay of a relative trigger.
        this.updateTiming(entry, fields);
        entry.nextRunSeconds = 0;
        this.setEnabled(entry, entry.isEnabled);
      } else if (['enable', 'disable', 'remove'].includes(operation)) {
        this.setEnabled(entry, operation === 'enable');
      }
    }
  }

  private updateTiming(schedule: Schedule, fields: JsonReader): void {
    const validity = fields.getMember('validity', 'object');
    schedule.validity.start = validity?.getInt('start') ?? schedule.validity.start;
    schedule.validity.end = validity?.getInt('end') ?? schedule.validity.end;

    const firstTrigger = fields.getMember('triggers', 'array')?.listItems()[0];
    if (!firstTrigger) return;
    schedule.trigger = parseTrigger(firstTrigger);
    schedule.nextRunSeconds = firstTrigger.getInt('ts') ?? 0;
  }

  private setEnabled(schedule: Schedule, isEnabled: boolean): void {
    schedule.cancelTimer?.();
    schedule.isEnabled = isEnabled && !this.isExpired(schedule);
    schedule.nextRunSeconds = schedule.isEnabled ? this.findNextRun(schedule) : 0;
    const { nextRunSeconds, validity } = schedule;
    if (nextRunSeconds === 0 || (validity.end > 0 && nextRunSeconds > validity.end)) return;

    const { clock } = this.node;
    schedule.cancelTimer = clock.setTimer(nextRunSeconds * 1000 - clock.getTime(), () => {
      if (!isSingleRunSolarTrigger(schedule.trigger)) this.setEnabled(schedule, true);
      this.node.applyWrite(schedule.action);
      if (!schedule.isEnabled) this.onExpiry();
    });
  }

  private isExpired({ trigger, nextRunSeconds }: Schedule): boolean {
    const { clock } = this.node;
    return isOneTimeTrigger(trigger)
      ? nextRunSeconds > 0 && nextRunSeconds <= clock.getEpochSeconds()
      : hasLastDatePassed(trigger, clock.getTime(), getNodeTimeZone(this.node));
  }

  private findNextRun({ trigger, nextRunSeconds, validity }: Schedule): number {
    const { clock } = this.node;
    if (trigger.type === 'invalid') return 0;
    if (trigger.type === 'relative') {
      return nextRunSeconds || clock.getEpochSeconds() + trigger.delaySeconds;
    }
    const startTime = Math.max(clock.getTime(), validity.start * 1000);
    const nextTime = findNextOccurrence(trigger, startTime, getNodeTimeZone(this.node)) ?? 0;
    return Math.ceil(nextTime / 1000);
  }
}
