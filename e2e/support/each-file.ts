import { afterAll } from 'vitest';
import { closeBrowser } from './browser.ts';
import './matchers.ts';

afterAll(closeBrowser);
