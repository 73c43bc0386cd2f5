import { createStore } from 'zustand/vanilla';

import { type AuthController, type AuthState, createAuthController } from '../auth/auth-controller';
import { createPreferencesController, type PreferencesController } from '../device/preferences';
import type { ReadonlyStore } from '../device/readonly-store';
import { type AccountServices, createAccountServices } from './account-services';
import type { Services } from './services';

interface AppControllerState {
  /** True once the stored auth session and preferences have been read. */
  isRestored: boolean;
  accountServices: AccountServices | null;
}

/** Ties the lifetime of `AccountServices` to the auth session. */
export interface AppController {
  store: ReadonlyStore<AppControllerState>;
  services: Services;
  auth: AuthController;
  preferences: PreferencesController;
  /** Returns the function that stops the app's timers and connections. */
  startApp: () => () => void;
}

export function createAppController(services: Services): AppController {
  const store = createStore<AppControllerState>(() => ({
    isRestored: false,
    accountServices: null,
  }));
  const auth = createAuthController(services);
  const preferences = createPreferencesController(services);

  function disposeAccountServices(): void {
    store.getState().accountServices?.dispose();
    store.setState({ accountServices: null });
  }

  function handleAuthChange(authState: AuthState): void {
    disposeAccountServices();
    if (authState.status !== 'signedIn') return;
    const accountServices = createAccountServices({
      services,
      authSession: authState.authSession,
      onInvalidToken: () => void auth.expireAuthSession(),
    });
    store.setState({ accountServices });
  }

  async function restoreState(): Promise<void> {
    await Promise.all([auth.restoreAuthSession(), preferences.loadPreferences()]);
    store.setState({ isRestored: true });
  }

  function startApp(): () => void {
    const unsubscribe = auth.store.subscribe(handleAuthChange);
    void restoreState();
    return () => {
      unsubscribe();
      disposeAccountServices();
    };
  }

  return { store, services, auth, preferences, startApp };
}
