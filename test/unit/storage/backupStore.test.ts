import { createLineString } from '@/domain/geo/line';
import { MAX_BACKUP_SIZE_MB } from '@/store/backupStore';
import { createIncomingFile } from '@/test/fakes/fakeFileExchange';
import { createPoints } from '@/test/support/coordinates';
import { launchApp, type ProgressApp } from '@/test/support/progress';
import {
  BACKED_UP_FACTS,
  listSavedFacts,
  playScriptedDay,
  SCRIPTED_FACTS,
  SCRIPTED_PARK,
} from '@/test/support/scriptedDay';

async function backUpScriptedDay() {
  const app = await launchApp(SCRIPTED_PARK);
  await playScriptedDay(app);
  await app.stores.backup.getState().shareBackup();

  return { app, backupText: app.services.fileExchange.sharedFiles[0].text };
}

function restoreBackup({ stores }: ProgressApp, text: string) {
  return stores.backup.getState().restoreBackup(createIncomingFile('backup.json', text));
}

it('moves routes, walks, badges and coverage to a new phone', async () => {
  const { backupText } = await backUpScriptedDay();
  const newApp = await launchApp(SCRIPTED_PARK);

  await restoreBackup(newApp, backupText);

  expect(await listSavedFacts(newApp)).toEqual(BACKED_UP_FACTS);
});

it('duplicates nothing when restored on the phone that made it', async () => {
  const { app, backupText } = await backUpScriptedDay();

  await restoreBackup(app, backupText);

  expect(await listSavedFacts(app)).toEqual(SCRIPTED_FACTS);
});

it('keeps a route that the backup lacks', async () => {
  const { app, backupText } = await backUpScriptedDay();
  const line = { geometry: createLineString(createPoints([0, 0], [0, 500])), offPathRanges: [] };
  await app.stores.userRoutes.getState().saveRoute({ name: 'Later route', source: 'gpx', line });

  await restoreBackup(app, backupText);

  expect(await listSavedFacts(app)).toContain('route: Later route');
});

it('keeps a change made after the backup', async () => {
  const { app, backupText } = await backUpScriptedDay();
  const { routes, renameRoute } = app.stores.userRoutes.getState();
  await renameRoute(routes[0].id, 'Renamed');

  await restoreBackup(app, backupText);

  expect(app.stores.userRoutes.getState().routes).toMatchObject([{ name: 'Renamed' }]);
});

it('accepts a backup that an editor saved with a byte order mark and CRLF', async () => {
  const { app, backupText } = await backUpScriptedDay();

  expect(await restoreBackup(app, `\ufeff${backupText}\r\n`)).toBe('restored');
});

it.each([
  ['truncated', (text: string) => text.slice(0, -100), 'corrupt'],
  ['damaged in its last section', (text: string) => text.replace('2019-06-01', 'June'), 'corrupt'],
  ['from a newer version', (text: string) => text.replace('"version":1', '"version":2'), 'newerFormat'],
])('refuses a backup that is %s, and changes nothing', async (_description, changeText, expectedResult) => {
  const { backupText } = await backUpScriptedDay();
  const newApp = await launchApp(SCRIPTED_PARK);

  const result = await restoreBackup(newApp, changeText(backupText));

  expect(result).toBe(expectedResult);
  expect(await listSavedFacts(newApp)).toEqual([]);
});

it('refuses a file over the limit without reading it', async () => {
  const { stores } = await launchApp(SCRIPTED_PARK);
  const file = { name: 'film.mov', sizeBytes: (MAX_BACKUP_SIZE_MB + 1) * 1024 * 1024, readText: jest.fn() };

  expect(await stores.backup.getState().restoreBackup(file)).toBe('tooLarge');
  expect(file.readText).not.toHaveBeenCalled();
});
