import { randomUUID } from 'node:crypto';

import { findStudentByWatchId } from '@classroom/domain/snapshot-queries';

import { createInMemoryBackend } from '../fakes/in-memory-backend';
import { addNetworkSwitch } from '../preview/network-switch';
import { SAMPLE_CREDENTIALS } from './sample-data';
import { seedSampleAccount } from './seed-sample-account';

function setUpBackend({ isOnline = true } = {}) {
  const backend = addNetworkSwitch(
    createInMemoryBackend({ createUuid: randomUUID }),
    () => isOnline,
  );
  return {
    seedAccount: () =>
      seedSampleAccount({ backend, credentials: SAMPLE_CREDENTIALS, createUuid: randomUUID }),
    async readSnapshot() {
      const { token } = await backend.authService.signIn(SAMPLE_CREDENTIALS);
      return (await backend.createDataStore(token).listRows()).snapshot;
    },
  };
}

test('assigns the watches to the students of Room 4 in order', async () => {
  const { seedAccount, readSnapshot } = setUpBackend();

  await seedAccount();

  const snapshot = await readSnapshot();
  const names = snapshot.watches.map(({ id }) => findStudentByWatchId(snapshot, id)?.displayName);
  expect(names).toEqual(['AB', 'CD', 'Ari', 'JM', 'Kit', 'RS', 'TW', 'Zee']);
});

test('leaves an existing account unchanged', async () => {
  const { seedAccount, readSnapshot } = setUpBackend();
  await seedAccount();
  const firstSnapshot = await readSnapshot();

  await seedAccount();

  expect(await readSnapshot()).toEqual(firstSnapshot);
});

test('rejects when the network is switched off', async () => {
  const { seedAccount } = setUpBackend({ isOnline: false });

  await expect(seedAccount()).rejects.toThrow('Request failed: offline');
});
