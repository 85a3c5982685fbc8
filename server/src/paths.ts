import { fileURLToPath } from 'node:url';

// This file runs from server/src and, bundled, from server/dist: the same depth either way.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside('../migrations');
export const BUILT_APP_DIR = beside('../../app/dist');
export const GAZETTEER_DIR = beside('../data');
export const PHOTO_WORKER_FILE = beside('../dist/photo-worker.js');
