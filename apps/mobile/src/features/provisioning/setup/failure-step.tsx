import {
  isPopError,
  selectProvisionSession,
  selectUnfinishedStep,
  type ProvisioningError,
  type ProvisioningSnapshot,
  type TransportType,
} from '@sdc/provisioning';
import { useState } from 'react';
import { t } from '../../../i18n';
import { Button, ButtonRow, TextField } from '../../../ui';
import { describeError } from '../error-description';
import { useAddDeviceFlow } from '../flow-context';
import { returnToDeviceChoice } from '../flow-navigation';
import { PermissionGate } from '../permissions/permission-gate';
import { parsePopInput, POP_FIELD_PROPS } from '../pop-input';
import { StepHeading } from '../step-heading';
import { WizardScreen } from '../wizard-screen';
import { ProgressRing } from './progress-ring';
import { getPhase, getPhaseProgress } from './setup-phases';
import { StepChecklist } from './step-checklist';

interface FailureStepProps {
  snapshot: ProvisioningSnapshot;
  error: ProvisioningError;
  transport: TransportType;
}

export function FailureStep({ snapshot, error, transport }: FailureStepProps) {
  const { actor } = useAddDeviceFlow();
  const step = selectUnfinishedStep(snapshot);
  const [editedPop, setEditedPop] = useState<string | null>(null);
  const canRetry = snapshot.can({ type: 'retry' });

  function retryStep() {
    actor.send({ type: 'retry', pop: editedPop === null ? undefined : parsePopInput(editedPop) });
  }

  return (
    <WizardScreen
      stepNumber={getPhase(step).stepNumber}
      footer={
        <ButtonRow>
          <Button
            variant={canRetry ? 'tonal' : 'filled'}
            label={t('provisioning.startOver')}
            onPress={returnToDeviceChoice}
          />
          {canRetry && <Button label={t('common.retry')} onPress={retryStep} />}
        </ButtonRow>
      }
    >
      <ProgressRing progress={getPhaseProgress(step)} icon="link-variant-off" color="error" />
      <StepHeading align="center" {...describeError(error)} />
      {isPopError(error.code) && (
        <TextField
          {...POP_FIELD_PROPS}
          value={editedPop ?? selectProvisionSession(snapshot)?.pop ?? ''}
          onChangeText={setEditedPop}
          onSubmitEditing={retryStep}
        />
      )}
      <PermissionGate capability={transport} variant="notice" />
      <StepChecklist currentStep={step} currentStatus="failed" />
    </WizardScreen>
  );
}
