import { createHttpAuthService } from '@classroom/mobile/src/api/http-auth-service';
import { createHttpDataStore } from '@classroom/mobile/src/api/http-data-store';
import type { Services } from '@classroom/mobile/src/services/services';

export type Backend = Pick<Services, 'authService' | 'createDataStore'>;

export function createHttpBackend(apiUrl: string): Backend {
  return {
    authService: createHttpAuthService(apiUrl),
    createDataStore: (token) => createHttpDataStore({ apiUrl, token }),
  };
}
