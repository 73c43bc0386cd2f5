import { useRef, useState } from 'react';

import type { AuthFailure, AuthResult } from '../../auth/auth-controller';

type AuthRequestState = { status: 'idle' | 'pending' } | AuthResult;

interface AuthRequest {
  status: AuthRequestState['status'];
  failure: AuthFailure | null;
  /** Does nothing while an earlier request is pending. */
  sendRequest: (request: () => Promise<AuthResult>) => Promise<void>;
  clearFailure: () => void;
}

/** Tracks a form's one request to the `AuthController`. */
export function useAuthRequest(): AuthRequest {
  const [state, setState] = useState<AuthRequestState>({ status: 'idle' });
  const isPendingRef = useRef(false);

  async function sendRequest(request: () => Promise<AuthResult>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ status: 'pending' });
    setState(await request());
    isPendingRef.current = false;
  }

  function clearFailure(): void {
    setState((current) => (current.status === 'failure' ? { status: 'idle' } : current));
  }

  const failure = state.status === 'failure' ? state.failure : null;
  return { status: state.status, failure, sendRequest, clearFailure };
}
