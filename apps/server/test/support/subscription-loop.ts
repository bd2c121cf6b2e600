import type { TestNode } from './test-node';

/** Takes the node offline and online `cycleCount` times, on one connection. */
export async function cycleSubscription({ nodeId, client }: TestNode, cycleCount: number) {
  const topic = `node/${nodeId}/params/remote`;
  for (let index = 0; index < cycleCount; index++) {
    await client.unsubscribeFromTopic(topic);
    await client.subscribeToTopic(topic);
  }
}
