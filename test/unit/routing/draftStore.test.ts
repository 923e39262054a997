import { createLineString } from '@/domain/geo/line';
import type { UserRoute } from '@/domain/walks/types';
import type { AppStores } from '@/store/appStores';
import { hasUnsavedChanges, NEW_ROUTE_DRAFT_ID, type DraftEntry } from '@/store/draftStore';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { launchStores } from '@/test/fakes/launchStores';
import { formatLine, parseLine } from '@/test/support/lineText';
import { createPathParkFiles } from '@/test/support/pathParks';

/** A path north, with a square of paths on its east side. */
const WAYS = [parseLine('0,0 0,500 0,1000'), parseLine('0,500 500,500 500,0 0,0')];

async function openEditor(stores: AppStores, draftId = NEW_ROUTE_DRAFT_ID) {
  const actions = stores.draft.getState();
  const getEntry = () => stores.draft.getState().entries[draftId] as DraftEntry;
  await actions.openDraft(draftId);

  return {
    getEntry,
    getLine: () => formatLine(getEntry().draft.line.geometry.coordinates),
    addStrokes: (...strokes: string[]) =>
      Promise.all(strokes.map((stroke) => actions.addStroke(draftId, parseLine(stroke), 20))),
    toggleSnapping: actions.toggleSnapping,
    undoStep: () => actions.undoStep(draftId),
    returnToStart: () => actions.returnToStart(draftId),
    discardChanges: () => actions.discardChanges(draftId),
    saveDraft: (name: string) => actions.saveDraft(draftId, name),
  };
}

async function drawStrokes(...strokes: string[]) {
  const services = createFakeServices(createPathParkFiles(WAYS));
  const stores = await launchStores(services);
  const editor = await openEditor(stores);
  await editor.addStrokes(...strokes);

  return { services, stores, editor };
}

function importRoute(stores: AppStores, line: string): Promise<UserRoute> {
  const geometry = createLineString(parseLine(line));

  return stores.userRoutes
    .getState()
    .saveRoute({ name: 'Imported', source: 'gpx', line: { geometry, offPathRanges: [] } });
}

describe('drawing', () => {
  it('applies taps in order, even when one arrives before the last has snapped', async () => {
    const { editor } = await drawStrokes('10,100', '200,510', '510,300');

    expect(editor.getLine()).toBe('0,100 0,500 200,500 500,500 500,300');
  });

  it('joins a stroke that starts far from the end of the route along paths', async () => {
    const { editor } = await drawStrokes('0,800', '200,500 400,500');

    expect(editor.getLine()).toBe('0,800 0,500 200,500 400,500');
  });

  it('does not double back for a stroke that starts 100 m behind the end of the route', async () => {
    const { editor } = await drawStrokes('0,100 0,300', '10,200 10,450');

    expect(editor.getLine()).toBe('0,100 0,300 0,450');
  });

  it('removes the overshoot of a tap 30 m beyond the junction at which the next one turns', async () => {
    const { editor } = await drawStrokes('0,100', '0,530', '300,500');

    expect(editor.getLine()).toBe('0,100 0,500 300,500');
  });

  it('ignores a second tap on the same point', async () => {
    const { editor } = await drawStrokes('0,100', '0,400', '0,400');

    expect(editor.getEntry().draft.stepEndIndexes).toEqual([0, 1]);
  });

  it('mixes snapped and straight legs', async () => {
    const { editor } = await drawStrokes('0,100', '0,800');

    editor.toggleSnapping();
    await editor.addStrokes('400,500');
    editor.toggleSnapping();
    await editor.addStrokes('500,300');

    expect([editor.getLine(), editor.getEntry().draft.line.offPathRanges]).toEqual([
      '0,100 0,500 0,800 400,500 500,500 500,300',
      [[2, 3]],
    ]);
  });

  it('reports why a leg did not snap', async () => {
    const { editor } = await drawStrokes('0,100', '250,250');

    expect(editor.getEntry().snapFailure).toBe('noPath');
  });

  it('keeps the draft when snapping fails', async () => {
    const { services, editor } = await drawStrokes('0,100', '0,400');
    services.snapper.snap = () => Promise.reject(new Error('Read failed'));

    await expect(editor.addStrokes('0,800')).rejects.toThrow('Read failed');

    expect(editor.getLine()).toBe('0,100 0,400');
  });
});

describe('undo', () => {
  it('removes one whole stroke', async () => {
    const { editor } = await drawStrokes('0,100 0,400', '0,400 0,500 500,500 500,200');

    await editor.undoStep();

    expect(editor.getLine()).toBe('0,100 0,400');
  });

  it('shortens a run of straight legs, and clears the notice of the last', async () => {
    const { editor } = await drawStrokes('0,100', '200,200', '300,300');

    await editor.undoStep();

    expect(editor.getEntry()).toMatchObject({ draft: { line: { offPathRanges: [[0, 1]] } }, snapFailure: null });
  });

  it('leaves nothing unsaved after removing the only stroke', async () => {
    const { editor } = await drawStrokes('0,100 0,400');

    await editor.undoStep();

    expect(hasUnsavedChanges(editor.getEntry())).toBe(false);
  });
});

describe('return to start', () => {
  it('closes the loop along paths', async () => {
    const { editor } = await drawStrokes('0,100', '300,500', '500,200');

    await editor.returnToStart();

    expect(editor.getLine()).toBe('0,100 0,500 300,500 500,500 500,200 500,0 0,0 0,100');
  });

  it('reaches a start that is 30 m beside the path', async () => {
    const { editor } = await drawStrokes();
    editor.toggleSnapping();
    await editor.addStrokes('30,100', '300,0');
    editor.toggleSnapping();

    await editor.returnToStart();

    expect(editor.getLine()).toBe('30,100 300,0 0,0 0,100 30,100');
  });
});

describe('saving and restoring', () => {
  it('saves the draft as a drawn route with its turns', async () => {
    const { stores, editor } = await drawStrokes('0,100', '300,500');

    await editor.saveDraft('Ridge loop');

    expect(stores.userRoutes.getState().routes).toMatchObject([
      { name: 'Ridge loop', source: 'drawn', snapped: true, lengthM: 700, turns: [{ direction: 'right' }] },
    ]);
  });

  it('restores a draft and its undo steps after a restart', async () => {
    const { services } = await drawStrokes('0,100', '0,400', '300,500');

    const editor = await openEditor(await launchStores(services));
    await editor.undoStep();

    expect(editor.getLine()).toBe('0,100 0,400');
  });

  it('does not restore a draft that was saved', async () => {
    const { services, editor } = await drawStrokes('0,100', '0,400');

    await editor.saveDraft('Ridge loop');

    expect((await openEditor(await launchStores(services))).getLine()).toBe('');
  });

  it('does not restore a stroke that was discarded while it was snapping', async () => {
    const { services, editor } = await drawStrokes();

    await Promise.all([editor.addStrokes('0,100 0,400'), editor.discardChanges()]);

    expect((await openEditor(await launchStores(services))).getLine()).toBe('');
  });

  it('does not restore a draft that was discarded', async () => {
    const { services, editor } = await drawStrokes('0,100', '0,400');

    await editor.discardChanges();

    expect((await openEditor(await launchStores(services))).getLine()).toBe('');
  });
});

describe('editing a saved route', () => {
  async function editImportedRoute(line: string) {
    const { services, stores } = await drawStrokes('500,100', '500,400');
    const route = await importRoute(stores, line);

    return { services, stores, route, editor: await openEditor(stores, route.id) };
  }

  it('replaces the route, and keeps its id and source', async () => {
    const { stores, route, editor } = await editImportedRoute('0,100 0,400');

    await editor.addStrokes('0,900');
    await editor.saveDraft('Longer');

    expect(stores.userRoutes.getState().routes).toMatchObject([
      { id: route.id, source: 'gpx', name: 'Longer', lengthM: 800 },
    ]);
  });

  it('extends an imported line without moving it', async () => {
    const { editor } = await editImportedRoute('8,100 -7,250 9,400');

    await editor.addStrokes('0,900');

    expect(editor.getLine()).toBe('8,100 -7,250 9,400 0,400 0,500 0,900');
  });

  it('undoes back to the last turn', async () => {
    const { editor } = await editImportedRoute('5,100 5,495 200,495 400,495');

    await editor.undoStep();

    expect(editor.getLine()).toBe('5,100 5,495');
  });

  it('undoes at most 1 km of a stretch with no turns', async () => {
    const { editor } = await editImportedRoute('-200,0 -200,450 -200,900 -200,1350 -200,1800');

    await editor.undoStep();

    expect(editor.getLine()).toBe('-200,0 -200,450 -200,900');
  });

  it('leaves the route unchanged when the changes are discarded', async () => {
    const { stores, route, editor } = await editImportedRoute('0,100 0,400');

    await editor.addStrokes('0,900');
    await editor.discardChanges();

    expect((await openEditor(stores, route.id)).getLine()).toBe('0,100 0,400');
  });

  it('keeps the unsaved draft of a new route', async () => {
    const { services, editor } = await editImportedRoute('0,100 0,400');

    await editor.addStrokes('0,900');
    await editor.saveDraft('Longer');

    expect((await openEditor(await launchStores(services))).getLine()).toBe('500,100 500,400');
  });
});
