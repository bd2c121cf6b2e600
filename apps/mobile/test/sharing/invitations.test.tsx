import { createApiError } from '@sdc/dev/fakes/fake-request';
import { OWNER, SAMPLE_PASSWORD } from '@sdc/dev/fakes/sample-users';
import { screen } from '@testing-library/react-native';
import { FutureSharesNote } from '../../src/features/sharing';
import { createPeopleService } from '../../src/services/people/people-service';
import { advanceTimers } from '../support/advance-timers';
import { renderApp, renderWithServices } from '../support/render-with-services';
import { fillFields, pressButton } from '../support/user-actions';

const TOKEN = 'ab'.repeat(16);
const SERVER_URL = 'https://farm.example.com';
const APP_LINK = `/invite?server=${encodeURIComponent(SERVER_URL)}#${TOKEN}`;
const PREVIEW = {
  inviter: { email: 'landlord@example.com', displayName: 'Landlord' },
  nodes: [{ id: 'a', name: 'Pump', deviceNames: ['Pump'] }],
  nodeCount: 3,
  includesAllNodes: true,
  accessLevel: 'control',
  accessExpiresAt: null,
  email: null,
  signupMethod: 'code',
};

async function renderInvitation(options, preview = {}) {
  const mocks = {
    previewInvitation: jest.fn().mockResolvedValue({ ...PREVIEW, ...preview }),
    createInvitedAccount: jest.fn().mockResolvedValue(undefined),
    acceptInvitation: jest.fn().mockResolvedValue(undefined),
  };
  const app = await renderApp({
    ...options,
    overrideServices: ({ peopleService }) => ({ peopleService: { ...peopleService, ...mocks } }),
  });
  await advanceTimers(10);
  return { ...app, ...mocks };
}

const NEW_PHONE = { isSignedIn: false, server: { url: null } };

it('selects the server of a link, and accepts only after sign-in and confirmation', async () => {
  const { services, view, acceptInvitation } = await renderInvitation({
    ...NEW_PHONE,
    initialUrl: APP_LINK,
  });
  await pressButton('Connect');
  await advanceTimers(10);
  expect(services.serverService.state.getState().url).toBe(SERVER_URL);
  expect(screen.getByText('landlord@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Pump and 2 more')).toBeOnTheScreen();

  await pressButton('I have an account');
  await fillFields({ 'E-mail': OWNER.email, Password: SAMPLE_PASSWORD });
  await pressButton('Sign in');
  await advanceTimers(10);
  expect(acceptInvitation).not.toHaveBeenCalled();

  await pressButton('Accept invitation');
  await advanceTimers(10);
  expect(acceptInvitation).toHaveBeenCalledWith(TOKEN, PREVIEW.inviter.email);
  expect(view.getPathname()).toBe('/');
});

it("keeps the session, and withholds another server's token, until the user connects", async () => {
  const { services, previewInvitation } = await renderInvitation({ initialUrl: APP_LINK });
  expect(screen.getByText('Connect to farm.example.com?')).toBeOnTheScreen();
  expect(screen.getByText(/^This signs you out/)).toBeOnTheScreen();
  expect(services.authService.state.getState().status).toBe('signedIn');
  expect(previewInvitation).not.toHaveBeenCalled();
});

it('opens a link that is pasted as the server address', async () => {
  await renderInvitation(NEW_PHONE);
  await pressButton('Choose your server');
  await fillFields({ 'Server address': `${SERVER_URL}/invite#${TOKEN}` });
  await pressButton('Connect');
  await advanceTimers(10);
  expect(screen.getByText('Landlord invites you')).toBeOnTheScreen();
});

it('creates the account of a bound address with a password alone', async () => {
  const { createInvitedAccount } = await renderInvitation(
    { isSignedIn: false, initialUrl: `/invite#${TOKEN}` },
    { email: OWNER.email, signupMethod: 'password' },
  );
  await fillFields({ Password: SAMPLE_PASSWORD, 'Confirm password': SAMPLE_PASSWORD });
  await pressButton('Create account');
  await advanceTimers(10);
  expect(createInvitedAccount).toHaveBeenCalledWith({ token: TOKEN, password: SAMPLE_PASSWORD });
  expect(screen.getByRole('button', { name: 'Accept invitation' })).toBeOnTheScreen();
});

it('names only the members who get new devices', async () => {
  const listMembers = async () => [
    { email: 'partner@example.com', displayName: 'Partner', includesAllNodes: true },
    { email: 'cleaner@example.com', includesAllNodes: false },
  ];
  await renderWithServices(<FutureSharesNote />, {
    overrideServices: () => ({ peopleService: { listMembers } }),
  });
  await advanceTimers(10);
  expect(screen.getByText('Partner will also get the devices that you add.')).toBeOnTheScreen();
});

it('reports success for an acceptance that is repeated after a lost response', async () => {
  const api = {
    acceptInvitation: jest
      .fn()
      .mockRejectedValueOnce(createApiError('server_unreachable'))
      .mockRejectedValue(createApiError('forbidden')),
    listOwners: async () => ({ owners: [PREVIEW.inviter] }),
  };
  const service = createPeopleService(
    () => api,
    () => api,
  );
  const acceptInvitation = () => service.acceptInvitation(TOKEN, PREVIEW.inviter.email);

  await expect(acceptInvitation()).rejects.toMatchObject({ code: 'server_unreachable' });
  await expect(acceptInvitation()).resolves.toBeUndefined();
  await expect(acceptInvitation()).rejects.toMatchObject({ code: 'forbidden' });
});
