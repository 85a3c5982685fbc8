import { afterAll, vi } from 'vitest';

// The worker goes on to another file. Vitest's `unstubEnvs` would also undo what `beforeAll` stubs.
afterAll(() => void vi.unstubAllEnvs());
