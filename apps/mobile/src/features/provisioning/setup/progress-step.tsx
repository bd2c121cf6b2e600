import {
  selectIsWaitingForServer,
  selectUnfinishedStep,
  type ProvisioningSnapshot,
  type ProvisioningTarget,
} from '@sdc/provisioning';
import { t } from '../../../i18n';
import { useIsServerReachable } from '../../../services';
import { Button, Notice } from '../../../ui';
import { returnToDeviceChoice } from '../flow-navigation';
import { StepHeading } from '../step-heading';
import { WizardScreen } from '../wizard-screen';
import { ProgressRing } from './progress-ring';
import { getPhase, getPhaseProgress } from './setup-phases';
import { StepChecklist } from './step-checklist';

interface ProgressStepProps {
  snapshot: ProvisioningSnapshot;
  target: ProvisioningTarget;
}

export function ProgressStep({ snapshot, target }: ProgressStepProps) {
  const isServerReachable = useIsServerReachable();
  const step = selectUnfinishedStep(snapshot);
  const phase = getPhase(step);

  return (
    <WizardScreen
      stepNumber={phase.stepNumber}
      footer={<Button variant="text" label={t('common.cancel')} onPress={returnToDeviceChoice} />}
    >
      <ProgressRing progress={getPhaseProgress(step)} icon="access-point" color="primary" />
      <StepHeading
        align="center"
        title={t(`provisioning.progress.${phase.name}Title`)}
        message={t(`provisioning.progress.${phase.name}Message`, { deviceName: target.name })}
      />
      {selectIsWaitingForServer(snapshot) && !isServerReachable && (
        <Notice
          message={
            target.transport === 'softap'
              ? t('provisioning.progress.leaveHotspot')
              : t('provisioning.progress.waitingForServer')
          }
        />
      )}
      <StepChecklist currentStep={step} currentStatus="active" />
    </WizardScreen>
  );
}
