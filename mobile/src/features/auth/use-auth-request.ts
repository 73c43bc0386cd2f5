import { useRef, useState } from 'react';

import type { AuthResult } from '../../auth/auth-controller';
import { type FailureMessages, getFailureMessages } from './get-failure-messages';

type AuthRequestState = { status: 'idle' | 'pending' } | AuthResult;

interface AuthRequest {
  status: AuthRequestState['status'];
  failureMessages: FailureMessages;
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

  const failureMessages = state.status === 'failure' ? getFailureMessages(state.failure) : {};
  return { status: state.status, failureMessages, sendRequest, clearFailure };
}
