import { ETHELS } from '@/data/ethels';
import { SUMMITS_DATASET } from '@/services/parkDatasets';
import { createFakeParkFiles } from '@/test/fakes/fakeParkFiles';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { launchStores } from '@/test/fakes/launchStores';

const ASCENT = { summitId: ETHELS[0].id, date: '2019-06-01' };
const LATER_ASCENT = { ...ASCENT, date: '2021-09-12' };

async function launchWithAscent() {
  const services = createFakeServices(createFakeParkFiles({ [SUMMITS_DATASET.fileName]: ETHELS }));
  const stores = await launchStores(services);
  await stores.loggedAscents.getState().logAscent(ASCENT);

  return { services, stores, store: stores.loggedAscents };
}

describe('loggedAscents store', () => {
  it('keeps an ascent across a relaunch', async () => {
    const { services } = await launchWithAscent();

    expect((await launchStores(services)).loggedAscents.getState().ascents).toEqual([ASCENT]);
  });

  it('never earns a badge', async () => {
    const { stores } = await launchWithAscent();

    await stores.progress.getState().updateDetails();

    expect(stores.progress.getState().badgesByRefId).toEqual({});
  });

  it('refuses the same summit twice on one date', async () => {
    const { store } = await launchWithAscent();

    expect(await store.getState().logAscent(ASCENT)).toEqual({ ok: false, errorCode: 'duplicate' });
  });

  it.each([
    ['accepts today in UK time', '2026-07-02', { ok: true }],
    ['refuses tomorrow', '2026-07-03', { ok: false, errorCode: 'futureDate' }],
  ])('%s', async (_description, date, expected) => {
    const { services, store } = await launchWithAscent();
    services.clock.setTime(Date.parse('2026-07-01T23:30:00Z'));

    expect(await store.getState().logAscent({ ...ASCENT, date })).toEqual(expected);
  });

  it('removes only the given ascent from storage', async () => {
    const { services, store } = await launchWithAscent();
    await store.getState().logAscent(LATER_ASCENT);

    await store.getState().removeAscent(ASCENT);

    expect((await launchStores(services)).loggedAscents.getState().ascents).toEqual([LATER_ASCENT]);
  });

  it.each([
    ['deletes nothing', [LATER_ASCENT]],
    ['adds no duplicate', [ASCENT, LATER_ASCENT]],
  ])('%s when it merges a backup', async (_description, backup) => {
    const { store } = await launchWithAscent();

    await store.getState().mergeBackup(backup);

    expect(await store.getState().exportBackup()).toEqual([ASCENT, LATER_ASCENT]);
  });
});
