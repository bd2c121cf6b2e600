import { areParamValuesEqual } from '@sdc/contracts';
import {
  checkDueTime,
  DELIVERY_CHECK_INTERVAL_MS,
  setProgress,
  type Evaluation,
  type RuleInput,
} from './evaluation';
import { findParam, getReading, type RuleContext } from './rule-context';
import { isUnfinished, type ActiveRun, type NodeWrite } from './rule-state';
import { listReportedValues } from './triggers';
import { abandonWrite } from './writes';

/** Ends the repetition of a write that crashes the firmware. */
const MAX_ATTEMPT_COUNT = 5;

/**
 * A crash can lose an acknowledgement, but the node repeats its report of the written value.
 * `inputs` hold that report if a revert has already replaced the value.
 */
function isReported(context: RuleContext, write: NodeWrite, inputs: RuleInput[]): boolean {
  const { assignments, sentAtMs = Infinity } = write;
  return assignments.every((assignment) => {
    const { value, updatedAtMs } = getReading(context, assignment);
    return [
      { value, timeMs: updatedAtMs },
      ...listReportedValues(context, assignment, inputs),
    ].some(
      (report) => report.timeMs >= sentAtMs && areParamValuesEqual(assignment.value, report.value),
    );
  });
}

/** Each write to a button acts again, whatever its value. */
function isRepeatable(context: RuleContext, { assignments, attemptCount }: NodeWrite): boolean {
  const hasButton = assignments.some((assignment) => {
    const uiType = findParam(context, assignment)?.definition.uiType;
    return uiType === 'trigger' || uiType === 'pushButton';
  });
  return !hasButton && attemptCount < MAX_ATTEMPT_COUNT;
}

/** Settles each write that was sent, or makes it wait for its next attempt. */
export function confirmWrites(evaluation: Evaluation, run: ActiveRun, inputs: RuleInput[]): void {
  const { context } = evaluation;
  for (const write of run.writes.filter(isUnfinished)) {
    if (write.writeId === undefined) continue;
    const storedWrite = context.writesById.get(write.writeId);
    write.isReported ||= isReported(context, write, inputs);
    if (storedWrite?.status === 'pending' && !storedWrite.isDelivered) {
      checkDueTime(evaluation, context.timeMs + DELIVERY_CHECK_INTERVAL_MS);
    } else if (storedWrite?.isDelivered || write.isReported) {
      setProgress(evaluation, write, 'succeeded');
    } else if (!isRepeatable(context, write)) {
      abandonWrite(evaluation, write, 'failed', 'not_acknowledged');
    } else if (write.status === 'running') {
      setProgress(evaluation, write, 'waiting', 'not_acknowledged');
    }
  }
}
