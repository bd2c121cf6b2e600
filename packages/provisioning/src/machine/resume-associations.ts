import { createActor, waitFor } from 'xstate';
import type { ProvisioningDependencies } from './dependencies';
import type { PendingAssociation } from './pending-association';
import { provisioningMachine } from './provisioning-machine';

async function resumeAssociation(
  dependencies: ProvisioningDependencies,
  association: PendingAssociation,
  signal: AbortSignal,
): Promise<void> {
  const actor = createActor(provisioningMachine, { input: dependencies }).start();
  try {
    actor.send({ type: 'resume', association });
    await waitFor(actor, (snapshot) => snapshot.matches('done') || snapshot.matches('failed'), {
      signal,
    });
    await dependencies.associationStore.removeAssociation(association.nodeId);
  } finally {
    actor.stop();
  }
}

/**
 * Finishes, without a screen, the associations that were pending when the app was closed. Those
 * that `signal` interrupts stay in the store.
 */
export async function resumePendingAssociations(
  dependencies: ProvisioningDependencies,
  signal: AbortSignal,
): Promise<void> {
  const associations = await dependencies.associationStore.listAssociations();
  await Promise.allSettled(
    associations.map((association) => resumeAssociation(dependencies, association, signal)),
  );
}
