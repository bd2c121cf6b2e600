import { expect, it, vi } from 'vitest';
import { AuthenticationCache } from '../../src/modules/accounts/authentication-cache';
import { createManualClock } from '../support/manual-clock';

const principal = { userId: 'u', sessionId: 's' };
const verifiedToken = { principal, expiresAtMs: Infinity };

it('verifies a token once for concurrent requests', async () => {
  const cache = new AuthenticationCache(createManualClock());
  const verifyToken = vi.fn().mockResolvedValue(verifiedToken);
  const getPrincipal = () => cache.getPrincipal('token', verifyToken);

  expect(await Promise.all([getPrincipal(), getPrincipal()])).toEqual([principal, principal]);
  expect(verifyToken).toHaveBeenCalledOnce();
});

it('does not share a verification that started before a revocation', async () => {
  const cache = new AuthenticationCache(createManualClock());
  const verifyToken = vi.fn().mockResolvedValueOnce(verifiedToken).mockRejectedValue('revoked');

  const earlierRequest = cache.getPrincipal('token', verifyToken);
  cache.invalidateEntries();
  const results = await Promise.allSettled([
    earlierRequest,
    cache.getPrincipal('token', verifyToken),
  ]);

  expect(results).toMatchObject([{ reason: 'revoked' }, { reason: 'revoked' }]);
});

it('keeps an entry when another credential is revoked', async () => {
  const cache = new AuthenticationCache(createManualClock());
  const verifyToken = vi.fn().mockResolvedValueOnce(verifiedToken).mockRejectedValue('revoked');
  await cache.getPrincipal('token', verifyToken);

  cache.invalidateEntries(new Set(['other session']));
  expect(await cache.getPrincipal('token', verifyToken)).toEqual(principal);

  cache.invalidateEntries(new Set([principal.sessionId]));
  await expect(cache.getPrincipal('token', verifyToken)).rejects.toBe('revoked');
});
