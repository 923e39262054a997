import { WRITE_RETRY_DELAY_MS } from '@/store/records/recordStorage';
import { flushPromises } from '@/test/support/flushPromises';
import { launchApp, relaunchApp } from '@/test/support/progress';
import {
  listSavedFacts,
  playScriptedDay,
  SCRIPTED_FACTS,
  SCRIPTED_PARK,
  SCRIPTED_STEPS,
} from '@/test/support/scriptedDay';

/** Plays the day without failures. For each write, returns the facts of the steps that were complete before it. */
async function listFactsBeforeEachWrite(): Promise<string[][]> {
  const app = await launchApp(SCRIPTED_PARK);
  const factsByWriteIndex: string[][] = [];

  for (const runStep of SCRIPTED_STEPS) {
    const facts = await listSavedFacts(await relaunchApp(app));
    await runStep(app);
    await flushPromises();
    while (factsByWriteIndex.length < app.services.storage.writeCount) factsByWriteIndex.push(facts);
  }

  return factsByWriteIndex;
}

it('has the whole day after a relaunch', async () => {
  const app = await launchApp(SCRIPTED_PARK);

  await playScriptedDay(app);

  expect(await listSavedFacts(await relaunchApp(app))).toEqual(SCRIPTED_FACTS);
});

it('loses nothing that was saved before storage stops working, whichever write fails first', async () => {
  for (const [failedIndex, expectedFacts] of (await listFactsBeforeEachWrite()).entries()) {
    const app = await launchApp(SCRIPTED_PARK);
    app.services.storage.shouldFailWrite = (_key, writeIndex) => writeIndex >= failedIndex;

    await playScriptedDay(app);

    const facts = await listSavedFacts(await relaunchApp(app));
    expect({ failedIndex, facts }).toEqual({ failedIndex, facts: expect.arrayContaining(expectedFacts) });
  }
});

it('loses nothing at all when any one write fails and is retried', async () => {
  for (const failedIndex of (await listFactsBeforeEachWrite()).keys()) {
    const app = await launchApp(SCRIPTED_PARK);
    app.services.storage.shouldFailWrite = (_key, writeIndex) => writeIndex === failedIndex;

    await playScriptedDay(app);
    app.services.clock.advanceTime(WRITE_RETRY_DELAY_MS);
    await flushPromises();

    const facts = await listSavedFacts(await relaunchApp(app));
    expect({ failedIndex, facts }).toEqual({ failedIndex, facts: SCRIPTED_FACTS });
  }
});
