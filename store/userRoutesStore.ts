import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { validateRouteName } from '@/domain/walks/routeName';
import type { RouteLine, UserRoute } from '@/domain/walks/types';
import { analyseRouteLine } from '@/services/routeAnalysis';
import { yieldToInterface } from '@/services/yieldToInterface';

import type { RecordType } from './records/recordType';
import { routeSchema } from './records/routeSchemas';
import type { StoreContext } from './storeContext';

export const userRoutesBackupSchema = z.array(
  routeSchema.extend({
    source: z.enum(['drawn', 'gpx']),
    snapped: z.boolean(),
    createdAt: z.string(),
    updatedAt: z.string(),
  }),
);

const USER_ROUTES_RECORD: RecordType<UserRoute[]> = {
  key: 'userRoutes',
  label: 'your routes',
  schema: userRoutesBackupSchema,
};

interface RouteInput {
  /** The id of the route to replace. Without it, a new route is added. */
  id?: string;
  name: string;
  source: UserRoute['source'];
  line: RouteLine;
}

interface UserRoutesState {
  routes: UserRoute[];
  loadRoutes(): Promise<void>;
  saveRoute(input: RouteInput): Promise<UserRoute>;
  renameRoute(id: string, name: string): Promise<void>;
  deleteRoute(id: string): Promise<void>;
  exportBackup(): Promise<UserRoute[]>;
  /** Adds the routes that are missing. Of two versions of a route, the one changed later is kept. */
  mergeBackup(routes: UserRoute[]): Promise<void>;
}

export type UserRoutesStore = StoreApi<UserRoutesState>;

export function createUserRoutesStore({ services, records }: StoreContext): UserRoutesStore {
  const getCurrentIsoTime = () => new Date(services.clock.getTimeMs()).toISOString();

  return createStore<UserRoutesState>((set, get) => {
    async function storeRoutes(routes: UserRoute[]): Promise<void> {
      set({ routes });
      await records.writeRecord(USER_ROUTES_RECORD, routes);
    }

    return {
      routes: [],

      async loadRoutes() {
        set({ routes: (await records.readRecord(USER_ROUTES_RECORD)) ?? [] });
      },

      async saveRoute({ id = services.createUuid(), name, source, line }) {
        const analysis = await analyseRouteLine(services.parkData, line);
        // The analysis and the serialisation of every route would otherwise block as one task.
        await yieldToInterface();

        const updatedAt = getCurrentIsoTime();
        const createdAt = get().routes.find((route) => route.id === id)?.createdAt ?? updatedAt;
        const snapped = source === 'drawn' && line.offPathRanges.length === 0;
        const savedRoute = { ...analysis, id, name: requireValidName(name), source, snapped, createdAt, updatedAt };

        await storeRoutes([...get().routes.filter((route) => route.id !== id), savedRoute]);
        return savedRoute;
      },

      async renameRoute(id, name) {
        const changes = { name: requireValidName(name), updatedAt: getCurrentIsoTime() };

        await storeRoutes(get().routes.map((route) => (route.id === id ? { ...route, ...changes } : route)));
      },

      deleteRoute: (id) => storeRoutes(get().routes.filter((route) => route.id !== id)),

      exportBackup: async () => get().routes,

      async mergeBackup(backupRoutes) {
        const routesById = new Map(get().routes.map((route) => [route.id, route]));

        for (const route of backupRoutes) {
          const existingRoute = routesById.get(route.id);
          if (!existingRoute || route.updatedAt > existingRoute.updatedAt) routesById.set(route.id, route);
        }

        await storeRoutes([...routesById.values()]);
      },
    };
  });
}

function requireValidName(text: string): string {
  const result = validateRouteName(text);
  if (!result.ok) throw new RangeError(`name "${text}" failed validation with ${result.errorCode}`);

  return result.name;
}
