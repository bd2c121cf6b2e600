import {
  selectIsOnHotspot,
  selectPrompt,
  selectState,
  type ProvisioningSnapshot,
  type ProvisioningTarget,
} from '@sdc/provisioning';
import { useSelector } from '@xstate/react';
import { Redirect } from 'expo-router';
import { use, useEffect } from 'react';
import { ScreenBannerContext } from '../../../ui';
import { useAddDeviceFlow } from '../flow-context';
import { SCANNER_HREF } from '../flow-navigation';
import { AccessStep } from './access-step';
import { ClaimDialog } from './claim-dialog';
import { FailureStep } from './failure-step';
import { NetworkStep } from './network-step';
import { PopStep } from './pop-step';
import { ProgressStep } from './progress-step';
import { SuccessStep } from './success-step';

interface CurrentStepProps {
  snapshot: ProvisioningSnapshot;
  target: ProvisioningTarget;
}

function CurrentStep({ snapshot, target }: CurrentStepProps) {
  const { actor } = useAddDeviceFlow();
  const { association, error, node } = snapshot.context;
  const state = selectState(snapshot);
  const prompt = selectPrompt(snapshot);

  if (state === 'idle') return <AccessStep target={target} />;
  if (state === 'failed' && error) {
    return <FailureStep snapshot={snapshot} error={error} transport={target.transport} />;
  }
  if (state === 'done' && association) {
    return <SuccessStep nodeId={association.nodeId} fetchedNode={node} />;
  }
  if (prompt?.type === 'pop') return <PopStep deviceName={target.name} />;
  if (prompt?.type === 'credentials') {
    return <NetworkStep prompt={prompt} deviceName={target.name} />;
  }
  return (
    <>
      <ProgressStep snapshot={snapshot} target={target} />
      {prompt && (
        <ClaimDialog
          deviceName={target.name}
          readiness={prompt.readiness}
          onConfirm={() => actor.send({ type: 'confirmClaim' })}
          onDecline={() => actor.send({ type: 'dismissPrompt', code: 'claim_declined' })}
        />
      )}
    </>
  );
}

/** Shows the machine's state for the chosen device. Leaving it in any way disconnects. */
export function SetupScreen() {
  const { actor, target } = useAddDeviceFlow();
  const snapshot = useSelector(actor, (currentSnapshot) => currentSnapshot);
  const banner = use(ScreenBannerContext);

  useEffect(() => () => actor.send({ type: 'cancel' }), [actor]);

  // A reload or a deep link arrives without a device.
  if (target === null) return <Redirect href={SCANNER_HREF} />;

  const isOnHotspot = selectIsOnHotspot(snapshot) || target.isHotspotJoined === true;
  return (
    <ScreenBannerContext value={isOnHotspot ? null : banner}>
      <CurrentStep snapshot={snapshot} target={target} />
    </ScreenBannerContext>
  );
}
