/**
 * One rule, as docs/rules.md describes it: while armed, when the level has been below 20 for a
 * duration, run the pump until it is above 90 or a timeout ends, wait, and notify. The model shares
 * no code with the engine. It counts seconds instead of storing times, and is never persisted.
 */
export class ReferenceModel {
  powerValues = [];
  messageCount = 0;
  level = 50;
  isArmed = true;
  /** Null while the server's own downtime keeps the pump offline. */
  isPumpOnline = true;
  /** Null while the tank is online. */
  tankOfflineSeconds = null;
  lowSeconds = null;
  secondsSinceStart = Infinity;
  activation = null;
  newActivations = [];
  run = null;

  constructor(private readonly settings) {}

  recordLevel(level) {
    this.level = level;
    if (level !== null && level < 20) this.lowSeconds ??= 0;
    else if (level !== null) this.lowSeconds = this.activation = null;
    if (this.run?.pump === 'on' && (level === null || level > 90)) this.run.pump = 'stopping';
    this.detectActivation();
  }

  advanceSeconds(seconds) {
    if (this.lowSeconds !== null) this.lowSeconds += seconds;
    if (this.tankOfflineSeconds !== null) this.tankOfflineSeconds += seconds;
    this.secondsSinceStart += seconds;
    for (const activation of this.newActivations) activation.ageSeconds += seconds;
    if (this.run) {
      this.run.lateSeconds += seconds;
      this.run.pumpSeconds += seconds;
      this.run.remainingDelaySeconds -= seconds;
    }
    this.detectActivation();
  }

  /** What a running server does. The pump's acknowledgement makes it decide again. */
  decideActions() {
    const writeCount = this.powerValues.length;
    this.advanceRun();
    for (const activation of new Set([...this.newActivations.splice(0), this.activation])) {
      const isAllowed =
        this.isArmed && !this.run && this.secondsSinceStart >= this.settings.cooldownSeconds;
      if (isAllowed && activation && !activation.hasRun) this.startRun(activation);
    }
    if (this.powerValues.length > writeCount) this.decideActions();
  }

  private detectActivation() {
    const ageSeconds = (this.lowSeconds ?? -Infinity) - this.settings.durationSeconds;
    if (this.activation || this.level === null || ageSeconds < 0) return;
    this.activation = { ageSeconds, hasRun: false };
    this.newActivations.push(this.activation);
  }

  private startRun(activation) {
    const lateSeconds = activation === this.activation ? 0 : activation.ageSeconds;
    const remainingDelaySeconds = this.settings.delaySeconds - (lateSeconds > 60 ? lateSeconds : 0);
    activation.hasRun = true;
    this.secondsSinceStart = 0;
    this.run = { activation, pump: 'waiting', lateSeconds, remainingDelaySeconds };
    this.advanceRun();
  }

  private advanceRun() {
    const { run } = this;
    if (!run) return;
    const writeCount = this.powerValues.length;
    const isSensorLost = this.level === null || this.tankOfflineSeconds >= 60;
    if (run.pump === 'waiting') this.attemptStart(run, isSensorLost);
    else if (run.pump === 'on' && (isSensorLost || run.pumpSeconds >= this.settings.timeoutSeconds))
      run.pump = 'stopping';
    if (run.pump === 'stopping' && this.isPumpOnline) {
      this.powerValues.push(false);
      run.pump = 'done';
    }
    if (run.remainingDelaySeconds <= 0 && !run.hasNotified) {
      run.hasNotified = true;
      this.messageCount++;
    }
    const isAcknowledged = this.powerValues.length === writeCount;
    if (run.pump === 'done' && run.hasNotified && isAcknowledged) this.run = null;
  }

  private attemptStart(run, isSensorLost) {
    const canWait = run.activation === this.activation && this.isArmed;
    if (!canWait && (run.hasWaited || run.lateSeconds > 60)) run.pump = 'done';
    else if (!this.isPumpOnline || isSensorLost)
      run.hasWaited ||= canWait && this.isPumpOnline !== null;
    else if (this.level > 90) run.pump = 'done';
    else {
      this.powerValues.push(true);
      Object.assign(run, { pump: 'on', pumpSeconds: 0 });
    }
  }
}
