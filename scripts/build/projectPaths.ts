import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PARK_DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated/park');
export const DOWNLOAD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated/sources');
export const SNAPSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, '../shared/park-sources');
