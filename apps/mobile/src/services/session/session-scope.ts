import { ApiError } from '@sdc/contracts';
import type { ServerGateway } from '../gateway/server-gateway';
import type { KeyValueStorage } from '../storage/stored-value';

/** The resources of one signed-in user on one server. */
export interface UserSession<Gateway extends ServerGateway = ServerGateway> {
  userId: string;
  accountKey: string;
  gateway: Gateway;
  /** Emptied at sign-out. */
  storage: KeyValueStorage;
}

/** Runs when a session starts and returns the cleanup that runs when it ends. */
type SessionEffect<Session> = (session: Session) => () => void;

/** Lets a service that lives as long as the app act for whichever user is signed in. */
export interface SessionScope<Session = UserSession> {
  getSession: () => Session | null;
  /** Throws `ApiError` while signed out. */
  requireSession: () => Session;
  addEffect: (effect: SessionEffect<Session>) => void;
}

interface MutableSessionScope<Session> extends SessionScope<Session> {
  setSession: (session: Session | null) => void;
}

export function createSignedOutError(): ApiError {
  return new ApiError(null, {
    code: 'unauthenticated',
    detail: 'The operation requires an active session',
  });
}

export function createSessionScope<Session = UserSession>(): MutableSessionScope<Session> {
  const effects: SessionEffect<Session>[] = [];
  let cleanups: (() => void)[] = [];
  let currentSession: Session | null = null;

  return {
    getSession: () => currentSession,
    requireSession() {
      if (currentSession === null) throw createSignedOutError();
      return currentSession;
    },
    addEffect(effect) {
      effects.push(effect);
      if (currentSession !== null) cleanups.push(effect(currentSession));
    },
    setSession(session) {
      for (const runCleanup of cleanups) runCleanup();
      currentSession = session;
      cleanups = session === null ? [] : effects.map((effect) => effect(session));
    },
  };
}
