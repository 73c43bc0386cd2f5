import { RequestError } from '@classroom/domain/request-error';

import type { Backend } from './backend';

/** Returns a backend whose requests fail as `offline` while `isOnline` returns false. */
export function addNetworkSwitch(backend: Backend, isOnline: () => boolean): Backend {
  function guardRequest<Arguments extends unknown[], Result>(
    sendRequest: (...requestArguments: Arguments) => Promise<Result>,
  ): typeof sendRequest {
    return async (...requestArguments) => {
      if (!isOnline()) throw new RequestError({ kind: 'offline' });
      return sendRequest(...requestArguments);
    };
  }

  const { authService } = backend;
  return {
    authService: {
      signUp: guardRequest(authService.signUp),
      signIn: guardRequest(authService.signIn),
      signOut: guardRequest(authService.signOut),
      requestPasswordReset: guardRequest(authService.requestPasswordReset),
      deleteAccount: guardRequest(authService.deleteAccount),
    },
    createDataStore(token) {
      const dataStore = backend.createDataStore(token);
      return {
        listRows: guardRequest(dataStore.listRows),
        createRows: guardRequest(dataStore.createRows),
        updateRows: guardRequest(dataStore.updateRows),
        deleteRow: guardRequest(dataStore.deleteRow),
      };
    },
  };
}
