import { createIncomingFile } from '@/test/fakes/fakeFileExchange';
import { FakeStorage } from '@/test/fakes/fakeStorage';
import backup from '@/test/fixtures/storage/format-1-backup.json';
import records from '@/test/fixtures/storage/format-1-records.json';
import { createParkServices, launchApp } from '@/test/support/progress';
import {
  BACKED_UP_FACTS,
  listSavedFacts,
  playScriptedDay,
  SCRIPTED_FACTS,
  SCRIPTED_PARK,
} from '@/test/support/scriptedDay';

function launchOnFixture() {
  const storage = new FakeStorage(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));

  return launchApp(SCRIPTED_PARK, { ...createParkServices(SCRIPTED_PARK), storage });
}

/** Keys with their ids and indexes removed. */
function listRecordTypes(keys: Iterable<string>): Set<string> {
  return new Set(Array.from(keys, (key) => key.replace(/\d+/g, '')));
}

it('has a fixture of every type of record that the app writes', async () => {
  const app = await launchApp(SCRIPTED_PARK);

  await playScriptedDay(app);

  expect(listRecordTypes(Object.keys(records))).toEqual(listRecordTypes(app.services.storage.items.keys()));
});

it('opens everything that was stored in format 1', async () => {
  const app = await launchOnFixture();

  expect(await listSavedFacts(app)).toEqual(SCRIPTED_FACTS);
  expect(app.stores.storageStatus.getState().unreadableRecords).toEqual([]);
});

it('restores a backup made in format 1', async () => {
  const app = await launchApp(SCRIPTED_PARK);

  await app.stores.backup.getState().restoreBackup(createIncomingFile('backup.json', JSON.stringify(backup)));

  expect(await listSavedFacts(app)).toEqual(BACKED_UP_FACTS);
});
