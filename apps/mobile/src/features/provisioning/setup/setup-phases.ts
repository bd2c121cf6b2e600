import type { ProvisioningStep } from '@sdc/provisioning';

/** The machine's steps that one progress screen lists. */
interface SetupPhase {
  name: 'connection' | 'setup';
  stepNumber: 2 | 3;
  steps: ProvisioningStep[];
}

const CONNECTION_PHASE: SetupPhase = {
  name: 'connection',
  stepNumber: 2,
  steps: ['connecting', 'secured', 'scanning'],
};

const SETUP_PHASE: SetupPhase = {
  name: 'setup',
  stepNumber: 3,
  steps: ['sending', 'applying', 'associating', 'confirming'],
};

export function getPhase(step: ProvisioningStep): SetupPhase {
  return CONNECTION_PHASE.steps.includes(step) ? CONNECTION_PHASE : SETUP_PHASE;
}

/** The completed fraction of the step's phase, counting the step itself as half done. */
export function getPhaseProgress(step: ProvisioningStep): number {
  const { steps } = getPhase(step);
  return (steps.indexOf(step) + 0.5) / steps.length;
}
