import type { SignedInUser } from '@sdc/mobile/src/services/auth/auth-service';

export const SAMPLE_TIMESTAMP = '2025-01-01T00:00:00.000Z';
export const SAMPLE_SERVER_URL = 'https://home.example.com';
export const SAMPLE_PASSWORD = 'password1';

/** The signed-in user of the fakes. */
export const OWNER: SignedInUser = {
  id: 'user-owner',
  email: 'owner@example.com',
  createdAt: SAMPLE_TIMESTAMP,
};

export const GUEST: SignedInUser = {
  id: 'user-guest',
  email: 'guest@example.com',
  createdAt: SAMPLE_TIMESTAMP,
};
