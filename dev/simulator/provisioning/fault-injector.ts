/** `status` is the polling after `apply`; `reset` follows a failure to join Wi-Fi. */
export type FaultStep =
  | 'connect'
  | 'version'
  | 'handshake'
  | 'claim'
  | 'scan'
  | 'association'
  | 'credentials'
  | 'apply'
  | 'status'
  | 'reset';

interface Fault {
  step: FaultStep;
  /**
   * - `linkDrop`: the link closes before the board processes the request.
   * - `responseLost`: the board processes the request, and the link closes before the response.
   * - `noResponse`: the link stays open, and the request is never answered.
   */
  type: 'linkDrop' | 'responseLost' | 'noResponse';
  /** By default a fault occurs once; a persistent one lasts until `clearFaults`. */
  isPersistent?: boolean;
}

export class FaultInjector {
  private readonly faultByStep = new Map<FaultStep, Fault>();

  injectFault(fault: Fault): void {
    this.faultByStep.set(fault.step, fault);
  }

  clearFaults(): void {
    this.faultByStep.clear();
  }

  takeFault(step: FaultStep): Fault['type'] | undefined {
    const fault = this.faultByStep.get(step);
    if (!fault?.isPersistent) this.faultByStep.delete(step);
    return fault?.type;
  }
}
