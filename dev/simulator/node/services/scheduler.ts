import type { TimerCanceller } from '../../board/board-clock';
import type { Firmware } from '../../board/firmware-profiles';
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
const CLOCK_CHECK_INTERVAL_MS = 10_000;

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
    private readonly firmware: Firmware,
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
        this.updateTiming(entry, fields);
        if (!entry.isEnabled) continue;
        // This restarts the delay of a relative trigger.
        this.setEnabled(entry, false);
        this.setEnabled(entry, true);
      } else if (['enable', 'disable', 'remove'].includes(operation)) {
        this.setEnabled(entry, operation === 'enable');
      }
    }
  }

  private updateTiming(schedule: Schedule, fields: JsonReader): void {
    const validity = this.firmware.hasScheduleValidity
      ? fields.getMember('validity', 'object')
      : undefined;
    schedule.validity.start = validity?.getInt('start') ?? schedule.validity.start;
    schedule.validity.end = validity?.getInt('end') ?? schedule.validity.end;

    const firstTrigger = fields.getMember('triggers', 'array')?.listItems()[0];
    if (!firstTrigger) return;
    schedule.trigger = parseTrigger(firstTrigger);
    schedule.nextRunSeconds = firstTrigger.getInt('ts') ?? 0;
  }

  private setEnabled(schedule: Schedule, isEnabled: boolean): void {
    schedule.cancelTimer?.();
    const { clock } = this.node;
    schedule.isEnabled = isEnabled && !(clock.isSynchronized && this.isExpired(schedule));
    if (!schedule.isEnabled) {
      schedule.nextRunSeconds = 0;
    } else if (clock.isSynchronized) {
      this.startTimer(schedule, clock.getEpochSeconds());
    } else {
      schedule.cancelTimer = clock.setTimer(CLOCK_CHECK_INTERVAL_MS, () =>
        this.setEnabled(schedule, true),
      );
    }
  }

  private startTimer(schedule: Schedule, currentSeconds: number): void {
    const { clock } = this.node;
    schedule.nextRunSeconds = this.findNextRun(schedule, currentSeconds);
    if (schedule.nextRunSeconds === 0 || schedule.nextRunSeconds === currentSeconds) return;
    // esp_schedule holds the delay in 32 bits, which overflow after 49.7 days.
    const delayMs = ((schedule.nextRunSeconds - currentSeconds) * 1000) >>> 0;
    const dueSeconds = currentSeconds + Math.ceil(delayMs / 1000);
    schedule.cancelTimer = clock.setTimer(dueSeconds * 1000 - clock.getTime(), () =>
      this.handleTimer(schedule, dueSeconds),
    );
  }

  /** `validity` only filters the timer's expirations, and leaves the schedule enabled. */
  private handleTimer(schedule: Schedule, currentSeconds: number): void {
    const { start, end } = schedule.validity;
    if (end > 0 && currentSeconds > end) return;
    const isExpired = this.isExpired(schedule, currentSeconds);
    if (!isExpired && !isSingleRunSolarTrigger(schedule.trigger)) {
      this.startTimer(schedule, currentSeconds);
    }
    if (currentSeconds < start) return;
    this.node.applyWrite(schedule.action);
    if (!isExpired) return;
    this.setEnabled(schedule, false);
    this.onExpiry();
    if (this.firmware.repeatsTimers && schedule.trigger.type === 'relative') {
      this.startTimer(schedule, currentSeconds);
    }
  }

  private isExpired(
    { trigger, nextRunSeconds }: Schedule,
    currentSeconds = this.node.clock.getEpochSeconds(),
  ): boolean {
    return isOneTimeTrigger(trigger)
      ? nextRunSeconds > 0 && nextRunSeconds <= currentSeconds
      : hasLastDatePassed(trigger, currentSeconds * 1000, getNodeTimeZone(this.node));
  }

  private findNextRun({ trigger, nextRunSeconds }: Schedule, currentSeconds: number): number {
    if (trigger.type === 'invalid') return 0;
    if (trigger.type === 'relative') return nextRunSeconds || currentSeconds + trigger.delaySeconds;
    const nextTime = findNextOccurrence(trigger, currentSeconds * 1000, getNodeTimeZone(this.node));
    return Math.ceil((nextTime ?? 0) / 1000);
  }
}
