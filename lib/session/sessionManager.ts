import type { Session } from '@dockmile/domain/session';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { deleteSession, getSession } from '@/apis/auth';
import { HttpClient } from '@/apis/client';
import type { Services } from '@/services/services';
import { showToast } from '@/store/toastStore';

import { type MemberRuntime, openMemberRuntime } from './memberRuntime';

const SESSION_KEY = 'session';

export interface SessionState {
  isRestored: boolean;
  /** Anonymous while `session` is null. */
  api: HttpClient;
  session: Session | null;
  /** Present once the session has a user. */
  member: MemberRuntime | null;
}

/** Owns the stored session, and opens and closes the member runtime with it. */
export class SessionManager {
  readonly store: StoreApi<SessionState>;
  private readonly mutex = new Mutex();

  constructor(private readonly services: Services) {
    this.store = createStore<SessionState>(() => ({
      ...this.createSignedOutState(),
      isRestored: false,
    }));
  }

  /** Reads the stored session once, without the network. A failed read rejects, and can be retried. */
  restoreSession(): Promise<SessionState> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().isRestored) return this.store.getState();
      const { storage, tokenStorage } = this.services;
      const session = await storage.getValue<Session>(SESSION_KEY);
      // The iOS keychain survives a reinstall, so a token without a session is left over.
      if (!session) await tokenStorage.deleteToken();
      const token = session && (await tokenStorage.getToken());
      if (session && token) await this.activateSession(this.createApi(token), session);
      this.store.setState({ isRestored: true });
      return this.store.getState();
    });
  }

  async signIn(token: string): Promise<void> {
    const api = this.createApi(token);
    const session = await getSession(api);
    await this.mutex.runExclusive(async () => {
      // Removing the old session first ensures that a crash never pairs it with the new token.
      await this.services.storage.removeValues([SESSION_KEY]);
      await this.services.tokenStorage.setToken(token);
      await this.services.storage.setValues({ [SESSION_KEY]: session });
      await this.activateSession(api, session);
    });
  }

  /** Stores a user or company that `api` returned, unless that session has ended since. */
  updateSession(api: HttpClient, changes: Partial<Session>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const state = this.store.getState();
      if (!state.session || state.api !== api) return;
      const session = { ...state.session, ...changes };
      await this.services.storage.setValues({ [SESSION_KEY]: session });
      await this.activateSession(api, session);
    });
  }

  /** Rereads the user and the company from the server. */
  async refreshSession(): Promise<void> {
    const { api, session } = this.store.getState();
    if (session) await this.updateSession(api, await getSession(api));
  }

  async signOut(): Promise<void> {
    const { api } = this.store.getState();
    await this.endSession(api);
    // Sign-out must work offline. The token is gone from the phone, and expires on the server.
    deleteSession(api).catch(() => undefined);
  }

  private createApi(token: string): HttpClient {
    const api: HttpClient = new HttpClient(this.services, {
      token,
      onUnauthenticated: () => {
        if (this.store.getState().api !== api) return;
        showToast('You were signed out. Sign in again to continue.');
        this.endSession(api).catch(console.warn);
      },
    });
    return api;
  }

  private async activateSession(api: HttpClient, session: Session): Promise<void> {
    const previous = this.store.getState();
    if (previous.api === api && previous.session?.user?.id === session.user?.id) {
      this.store.setState({ session });
      return;
    }
    // Both runtimes would control the same location updates, so the previous one closes first.
    await previous.member?.close();
    const member = session.user && (await openMemberRuntime(this.services, api, session.user));
    this.store.setState({ api, session, member, isRestored: true });
  }

  private endSession(api: HttpClient): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const previous = this.store.getState();
      if (previous.api !== api) return;
      this.store.setState(this.createSignedOutState());
      await Promise.all([
        this.services.storage.removeValues([SESSION_KEY]),
        previous.member?.close(),
        this.services.tokenStorage.deleteToken(),
      ]);
    });
  }

  private createSignedOutState(): Omit<SessionState, 'isRestored'> {
    return { api: new HttpClient(this.services), session: null, member: null };
  }
}
