import { existsSync, readFileSync } from 'node:fs';
import { Refusal } from '@mohar/domain/contract/refusal';
import dotenv from 'dotenv';
import { refuseCutValues } from './env-file';

/** Runs an entry point with `.env` loaded, and turns a refusal into a plain message and a failing exit. */
export async function runProgram(program: () => Promise<unknown>): Promise<void> {
  dotenv.config({ quiet: true });
  try {
    if (existsSync('.env')) refuseCutValues(readFileSync('.env', 'utf8'), process.env);
    await program();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const faults = Object.entries(error.body.fields ?? {}).map(([name, message]) => `  ${name}: ${message}`);
    console.error(faults.length > 0 ? `Missing or wrong:\n${faults.sort().join('\n')}` : error.message);
    process.exit(1);
  }
}
