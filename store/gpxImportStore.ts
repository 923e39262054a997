import { createStore, type StoreApi } from 'zustand/vanilla';

import type { GpxErrorCode } from '@/domain/gpx/gpxErrors';
import { listImportOptions, type ImportOption } from '@/domain/gpx/importOptions';
import type { RouteAnalysis } from '@/domain/walks/types';
import type { IncomingFile } from '@/services/fileExchange';
import { readGpxFile } from '@/services/gpxFile';
import { analyseRouteLine } from '@/services/routeAnalysis';

import type { StoreContext } from './storeContext';

export interface GpxPreview {
  status: 'ready';
  options: ImportOption[];
  selectedIndex: number;
  /** The analysis of the selected option. */
  analysis: RouteAnalysis;
}

type GpxImport = { status: 'reading'; fileName: string } | { status: 'failed'; errorCode: GpxErrorCode } | GpxPreview;

/** A file between being picked and being saved. Nothing here is stored. */
interface GpxImportState {
  currentImport: GpxImport | null;
  pickFile(): Promise<void>;
  importFile(file: IncomingFile): Promise<void>;
  selectOption(index: number): Promise<void>;
  clearImport(): void;
}

type GpxImportStore = StoreApi<GpxImportState>;

export function createGpxImportStore({ services: { fileExchange, parkData } }: StoreContext): GpxImportStore {
  /** Identifies the latest request, so that a slow earlier one cannot replace its result. */
  let requestCount = 0;
  let isPickerOpen = false;

  async function createPreview(options: ImportOption[], selectedIndex: number): Promise<GpxPreview> {
    return {
      status: 'ready',
      options,
      selectedIndex,
      analysis: await analyseRouteLine(parkData, options[selectedIndex].line),
    };
  }

  async function readImport(file: IncomingFile): Promise<GpxImport> {
    const result = await readGpxFile(file);

    return result.ok
      ? createPreview(listImportOptions(result.route), 0)
      : { status: 'failed', errorCode: result.errorCode };
  }

  async function publishResult(result: Promise<GpxImport>): Promise<void> {
    const requestNumber = ++requestCount;
    const currentImport = await result.catch((): GpxImport => ({ status: 'failed', errorCode: 'openFailed' }));

    if (requestNumber === requestCount) store.setState({ currentImport });
  }

  const store: GpxImportStore = createStore<GpxImportState>((set, get) => ({
    currentImport: null,

    async pickFile() {
      if (isPickerOpen) return;

      isPickerOpen = true;
      try {
        const file = await fileExchange.pickFile();
        // Not awaited, so that another file can be picked while a slow one is being read.
        if (file) void get().importFile(file);
      } catch {
        set({ currentImport: { status: 'failed', errorCode: 'openFailed' } });
      } finally {
        isPickerOpen = false;
      }
    },

    importFile(file) {
      set({ currentImport: { status: 'reading', fileName: file.name } });
      return publishResult(readImport(file));
    },

    async selectOption(index) {
      const { currentImport } = get();
      if (currentImport?.status === 'ready') await publishResult(createPreview(currentImport.options, index));
    },

    clearImport() {
      requestCount++;
      set({ currentImport: null });
    },
  }));

  fileExchange.addOpenedFileListener(store.getState().importFile);

  return store;
}
