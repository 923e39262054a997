import { z } from 'zod';

import { createRecordStorage, QUARANTINE_KEY_PREFIX, WRITE_RETRY_DELAY_MS } from '@/store/records/recordStorage';
import { FakeClock } from '@/test/fakes/fakeClock';
import { FakeStorage } from '@/test/fakes/fakeStorage';
import { flushPromises } from '@/test/support/flushPromises';

const NAMES_RECORD = { key: 'names', label: 'your names', schema: z.array(z.string()) };
const NEWER_TEXT = '{"version":2,"value":{"names":[]}}';

function createFixture(storedText?: string) {
  const storage = new FakeStorage(storedText === undefined ? [] : [['names', storedText]]);
  const clock = new FakeClock();

  return { storage, clock, records: createRecordStorage(storage, clock) };
}

function getQuarantinedTexts(storage: FakeStorage): string[] {
  return [...storage.items].filter(([key]) => key.startsWith(QUARANTINE_KEY_PREFIX)).map(([, text]) => text);
}

describe('writing', () => {
  it('stores the value with the format version', async () => {
    const { storage, records } = createFixture();

    await records.writeRecord(NAMES_RECORD, ['Edale']);

    expect(storage.items.get('names')).toBe('{"version":1,"value":["Edale"]}');
  });

  it('keeps the later of two writes when the earlier one is slow', async () => {
    const { storage, records } = createFixture();
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
      await flushPromises();
      storage.items.set(key, text);
    });

    await Promise.all([records.writeRecord(NAMES_RECORD, ['first']), records.writeRecord(NAMES_RECORD, ['second'])]);

    expect(await records.readRecord(NAMES_RECORD)).toEqual(['second']);
  });
});

describe('a failed write', () => {
  async function createFailedWrite() {
    const fixture = createFixture();
    fixture.storage.shouldFailWrite = (_key, writeIndex) => writeIndex === 0;
    await fixture.records.writeRecord(NAMES_RECORD, ['Edale']);

    return fixture;
  }

  it('is reported', async () => {
    const { records } = await createFailedWrite();

    expect(records.status.getState().hasFailedWrites).toBe(true);
  });

  it('stays readable', async () => {
    const { records } = await createFailedWrite();

    expect(await records.readRecord(NAMES_RECORD)).toEqual(['Edale']);
  });

  it('is retried after a delay', async () => {
    const { storage, clock, records } = await createFailedWrite();

    clock.advanceTime(WRITE_RETRY_DELAY_MS);
    await flushPromises();

    expect(storage.items.get('names')).toContain('Edale');
    expect(records.status.getState().hasFailedWrites).toBe(false);
  });

  it('is not retried over a later write', async () => {
    const { storage, records } = await createFailedWrite();

    await records.writeRecord(NAMES_RECORD, ['Hope']);
    await records.flushWrites();

    expect(storage.items.get('names')).toContain('Hope');
  });
});

describe('an unreadable value', () => {
  it.each([
    ['truncated JSON', '{"version":1,"val'],
    ['a value of the wrong shape', '{"version":1,"value":[7]}'],
  ])('is quarantined and reported when it is %s', async (_description, text) => {
    const { storage, records } = createFixture(text);

    await records.readRecord(NAMES_RECORD);

    expect(getQuarantinedTexts(storage)).toEqual([text]);
    expect(records.status.getState().unreadableRecords).toEqual([{ label: 'your names', errorCode: 'corrupt' }]);
  });

  it('is reported as newer when its format version is higher', async () => {
    const { records } = createFixture(NEWER_TEXT);

    await records.readRecord(NAMES_RECORD);

    expect(records.status.getState().unreadableRecords).toEqual([{ label: 'your names', errorCode: 'newerFormat' }]);
  });

  it('is quarantined before its key is written again', async () => {
    const { storage, records } = createFixture(NEWER_TEXT);
    await records.readRecord(NAMES_RECORD);

    await records.writeRecord(NAMES_RECORD, ['Edale']);

    expect(getQuarantinedTexts(storage)).toEqual([NEWER_TEXT]);
  });

  it('is not overwritten while its quarantine copy cannot be written', async () => {
    const { storage, records } = createFixture('corrupt');
    storage.shouldFailWrite = (key) => key.startsWith(QUARANTINE_KEY_PREFIX);
    await records.readRecord(NAMES_RECORD);

    await records.writeRecord(NAMES_RECORD, ['Edale']);

    expect(storage.items.get('names')).toBe('corrupt');
  });

  it('is not overwritten while the storage cannot read it', async () => {
    const { storage, records } = createFixture('{"version":1,"value":["Edale"]}');
    storage.shouldFailRead = () => true;
    await records.readRecord(NAMES_RECORD);

    await records.writeRecord(NAMES_RECORD, []);

    expect(storage.items.get('names')).toContain('Edale');
  });
});
