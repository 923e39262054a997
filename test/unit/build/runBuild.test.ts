import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ParkManifest } from '@/domain/park/types';
import type { BuildOptions } from '@/scripts/build/buildPlan';
import { BUILD_REPORT_FILE_NAME } from '@/scripts/build/buildReport';
import { runBuild } from '@/scripts/build/runBuild';
import { STAGES } from '@/scripts/build/stages';
import type { BuildStage, SourceProvider, StageContext } from '@/scripts/build/types';
import type { ParkSources } from '@/scripts/sources/types';
import { defineJsonDataset } from '@/services/parkData';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

const TILE_ZOOMS = { minZoom: 8, maxZoom: 14, detailZoom: null };
const CREDITS = [{ name: 'OpenStreetMap', date: '2026-03-01', attribution: 'ODbL' }];

let directory: string;
let outputDirectory: string;

beforeEach(() => {
  directory = createTemporaryDirectory({
    'empty.ts': '',
    'stage.ts': "export * from './facts';",
    'facts.ts': 'export const COUNT = 1;',
  });
  outputDirectory = path.join(directory, 'generated/park');
});

function createSources(overrides: Partial<SourceProvider> = {}): SourceProvider {
  const loadSources = async () => ({ credits: CREDITS }) as ParkSources;

  return { description: 'a test', isSample: false, getFingerprint: async () => 'first', loadSources, ...overrides };
}

const CHANGED_SOURCES = createSources({ getFingerprint: async () => 'second' });

/** A stage that writes the result of getValue to NAME.json. */
function createStage(
  name: string,
  getValue: (context: StageContext) => unknown,
  dependencies: string[] = [],
): BuildStage {
  return {
    name,
    dependencies,
    outputs: [`${name}.json`],
    entryPaths: [path.join(directory, 'empty.ts')],
    async runStage(context) {
      writeFileSync(
        path.join(context.outputDirectory, `${name}.json`),
        JSON.stringify((await getValue(context)) ?? null),
      );
    },
  };
}

/** "walks" copies the output of "graph", whose code imports facts.ts. "summits" is independent. */
function createStages(value = 'old'): BuildStage[] {
  return [
    { ...createStage('graph', () => value), entryPaths: [path.join(directory, 'stage.ts')] },
    createStage('walks', ({ parkData }) => parkData.loadDataset(defineJsonDataset('graph.json')), ['graph']),
    createStage('summits', () => value),
  ];
}

const createFailingStage = (dependencies?: string[]) =>
  createStage('art', () => Promise.reject(new Error('disk full')), dependencies);

async function buildStages(overrides: Partial<BuildOptions> = {}) {
  const result = { stageNames: [] as string[], warnings: [] as string[] };
  const reporter: BuildOptions['reporter'] = {
    startBuild: jest.fn(),
    reportProgress: jest.fn(),
    stopProgress: jest.fn(),
    finishStage: (stageName) => result.stageNames.push(stageName),
    finishBuild: (_, warnings) => result.warnings.push(...warnings),
  };
  await runBuild({
    stages: createStages(),
    sources: createSources(),
    outputDirectory,
    tileZooms: TILE_ZOOMS,
    reporter,
    ...overrides,
  });
  result.stageNames.sort();

  return result;
}

const readOutput = (fileName: string): unknown =>
  JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
const readManifest = () => readOutput('manifest.json') as ParkManifest;
const readOutputs = () => readdirSync(outputDirectory).map((fileName) => [fileName, readOutput(fileName)]);

describe('a first build', () => {
  it('writes a manifest with the zooms and the credits', async () => {
    await buildStages({ stages: STAGES.filter(({ name }) => name === 'sources') });

    expect(readManifest()).toEqual({
      version: expect.any(String),
      isSample: false,
      tiles: TILE_ZOOMS,
      sources: CREDITS,
    });
  });

  it('parses the sources once for all stages', async () => {
    const loadSources = jest.fn(createSources().loadSources);
    const stages = ['graph', 'tiles'].map((name) => createStage(name, (context) => context.loadSources()));
    await buildStages({ stages, sources: createSources({ loadSources }) });

    expect(loadSources).toHaveBeenCalledTimes(1);
  });

  it('stops a running stage when another fails', async () => {
    const longStage = createStage('tiles', ({ abortSignal }) => once(abortSignal, 'abort'));

    await expect(buildStages({ stages: [longStage, createFailingStage()] })).rejects.toThrow(
      'Stage "art" failed: disk full',
    );
  });

  it('fails when a stage does not create an output', async () => {
    const stages = [{ ...createStage('tiles', () => 1), outputs: ['symbols'] }];

    await expect(buildStages({ stages })).rejects.toThrow('output "symbols" was not created');
  });

  it('rejects a stage listed before its dependency', async () => {
    await expect(buildStages({ stages: createStages().reverse() })).rejects.toThrow(
      'must be listed after its dependency',
    );
  });

  it('rejects a single stage whose dependency was never built', async () => {
    await expect(buildStages({ stageNames: ['walks'] })).rejects.toThrow('needs stage "graph"');
  });

  it('removes the staging directory of a process that has ended', async () => {
    const { pid } = spawnSync(process.execPath, ['--version']);
    mkdirSync(path.join(directory, `generated/.park-staging-${pid}-abc`), { recursive: true });
    await buildStages();

    expect(readdirSync(path.join(directory, 'generated'))).toEqual(['park']);
  });
});

describe('a later build', () => {
  beforeEach(() => buildStages());

  it('runs nothing when nothing changed', async () => {
    expect((await buildStages()).stageNames).toEqual([]);
  });

  it('runs every stage when the sources change', async () => {
    expect((await buildStages({ sources: CHANGED_SOURCES })).stageNames).toEqual(['graph', 'summits', 'walks']);
  });

  it('runs a stage and its dependants when a module that it imports changes', async () => {
    writeFileSync(path.join(directory, 'facts.ts'), 'export const COUNT = 2;');

    expect((await buildStages()).stageNames).toEqual(['graph', 'walks']);
  });

  it('runs nothing when only a comment changes', async () => {
    writeFileSync(path.join(directory, 'facts.ts'), '/** A count. */\nexport const COUNT = 1;');

    expect((await buildStages()).stageNames).toEqual([]);
  });

  it('runs a stage whose output was deleted', async () => {
    rmSync(path.join(outputDirectory, 'summits.json'));

    expect((await buildStages()).stageNames).toEqual(['summits']);
  });

  it('runs every stage when the report is corrupt', async () => {
    writeFileSync(path.join(outputDirectory, BUILD_REPORT_FILE_NAME), '{"graph":');

    expect((await buildStages()).stageNames).toHaveLength(3);
  });

  it('restores a deleted manifest', async () => {
    const expectedManifest = readManifest();
    rmSync(path.join(outputDirectory, 'manifest.json'));
    await buildStages();

    expect(readManifest()).toEqual(expectedManifest);
  });

  it("gives a stage its dependency's new output", async () => {
    await buildStages({ stages: createStages('new'), sources: CHANGED_SOURCES });

    expect(readOutput('walks.json')).toBe('new');
  });

  it('changes no output when its last stage fails', async () => {
    const expectedOutputs = readOutputs();
    const stages = [...createStages('new'), createFailingStage(['walks'])];
    await expect(buildStages({ stages, sources: CHANGED_SOURCES })).rejects.toThrow('disk full');

    expect(readOutputs()).toEqual(expectedOutputs);
  });

  it('removes the output of a stage that is no longer listed', async () => {
    await buildStages({ stages: createStages().slice(0, 2), sources: CHANGED_SOURCES });

    expect(existsSync(path.join(outputDirectory, 'summits.json'))).toBe(false);
  });

  it('repeats the warnings of a stage that is up to date', async () => {
    const stages = [createStage('art', ({ reportWarning }) => reportWarning('no line'))];
    await buildStages({ stages });

    expect(await buildStages({ stages })).toEqual({ stageNames: [], warnings: ['art: no line'] });
  });

  it('changes the version when the summits change', async () => {
    const { version } = readManifest();
    await buildStages({ stages: createStages('new'), stageNames: ['summits'] });

    expect(readManifest().version).not.toBe(version);
  });

  it('keeps the version when only other records change', async () => {
    const { version } = readManifest();
    await buildStages({ stages: createStages('new'), stageNames: ['graph', 'walks'] });

    expect(readManifest().version).toBe(version);
  });
});

describe('a build of single stages', () => {
  beforeEach(() => buildStages());

  it('uses what a stale dependency last produced', async () => {
    const { stageNames } = await buildStages({
      stages: createStages('new'),
      sources: CHANGED_SOURCES,
      stageNames: ['walks'],
    });

    expect([stageNames, readOutput('walks.json')]).toEqual([['walks'], 'old']);
  });

  it('leaves the stage stale if its dependency was', async () => {
    await buildStages({ sources: CHANGED_SOURCES, stageNames: ['walks'] });

    expect((await buildStages({ sources: CHANGED_SOURCES })).stageNames).toContain('walks');
  });

  it('lists the stages when the name is unknown', async () => {
    await expect(buildStages({ stageNames: ['grpah'] })).rejects.toThrow('Stages: graph, walks, summits.');
  });

  it('refuses to mix sample and real data', async () => {
    const sources = createSources({ isSample: true });

    await expect(buildStages({ sources, stageNames: ['graph'] })).rejects.toThrow('would mix sample and real data');
  });
});
