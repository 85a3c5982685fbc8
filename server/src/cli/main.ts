#!/usr/bin/env node
import { program } from 'commander';
import { SetupError } from '../platform/refusal.ts';
import { serve } from './serve.ts';

program.name('vendor-wallet');
program
  .command('serve')
  .description('serve the API and the app, with live money')
  .option('--sandbox', 'use test money instead')
  .action(serve);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
