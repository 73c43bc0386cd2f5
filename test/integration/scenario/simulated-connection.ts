import { setImmediate } from 'node:timers/promises';

import type { Mutation } from '@classroom/domain/mutation';
import { RequestError } from '@classroom/domain/request-error';
import type { SyncResponse } from '@classroom/domain/sync-response';

import type { SendRequest } from '../support/test-device';

interface PendingRequest {
  mutation: Mutation | null;
  resolve: (response: SyncResponse) => void;
  reject: (error: RequestError) => void;
}

/** Holds each request of one device until a scenario step decides its outcome. */
export function createSimulatedConnection(sendToServer: SendRequest) {
  const pendingRequests: PendingRequest[] = [];
  const delayedRequests: PendingRequest[] = [];

  const sendRequest: SendRequest = (mutation) =>
    new Promise((resolve, reject) => pendingRequests.push({ mutation, resolve, reject }));

  async function deliverRequest() {
    const request = pendingRequests.shift();
    request?.resolve(await sendToServer(request.mutation));
  }

  async function deliverAllRequests() {
    await setImmediate();
    while (pendingRequests.length > 0) {
      await deliverRequest();
      await setImmediate();
    }
  }

  function dropRequest() {
    const request = pendingRequests.shift();
    request?.reject(new RequestError({ kind: 'timeout' }));
    return request;
  }

  async function dropResponse() {
    const request = dropRequest();
    if (request) await sendToServer(request.mutation);
  }

  function delayRequest() {
    const request = dropRequest();
    if (request) delayedRequests.push(request);
  }

  async function deliverDelayedRequest() {
    const request = delayedRequests.shift();
    if (request) await sendToServer(request.mutation);
  }

  return {
    sendRequest,
    deliverRequest,
    deliverAllRequests,
    dropRequest,
    dropResponse,
    delayRequest,
    deliverDelayedRequest,
  };
}
