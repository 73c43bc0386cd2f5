import { randomUUID } from 'node:crypto';

import { loadAuthSession, saveAuthSession } from '@classroom/mobile/src/auth/auth-session-storage';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { createInMemoryStorage } from '../fakes/in-memory-storage';
import { restoreSampleAccount } from './restore-sample-account';

async function reloadPreview({ email }) {
  const storage = createInMemoryStorage();
  const device = { storage, tokenStorage: storage, showToast: jest.fn() };
  await saveAuthSession(device, { token: 'old-token', account: { id: randomUUID(), email } });
  const backend = createInMemoryBackend({ createUuid: randomUUID });
  await restoreSampleAccount(backend, device);
  return { backend, authSession: await loadAuthSession(device) };
}

async function listClassIds({ backend, authSession }) {
  const { snapshot } = await backend.createDataStore(authSession.token).listRows();
  return snapshot.classes.map(({ id }) => id);
}

test('gives the sample account a valid token', async () => {
  const reloadedPreview = await reloadPreview({ email: 'teacher@school.example' });

  expect(await listClassIds(reloadedPreview)).toHaveLength(3);
});

test('keeps the class ids across reloads', async () => {
  const firstPreview = await reloadPreview({ email: 'teacher@school.example' });
  const secondPreview = await reloadPreview({ email: 'teacher@school.example' });

  expect(await listClassIds(secondPreview)).toEqual(await listClassIds(firstPreview));
});

test('signs out any other account', async () => {
  const { authSession } = await reloadPreview({ email: 'aide@school.example' });

  expect(authSession).toBeNull();
});
