import type { StoreServices } from '@/services/services';

import type { RecordStorage } from './records/recordStorage';

/** What every store may use. A store that depends on other stores takes them as a second argument. */
export interface StoreContext {
  services: StoreServices;
  records: RecordStorage;
}
