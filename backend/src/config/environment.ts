import { config } from 'dotenv';
import { ENV_FILE } from '../paths';

/** The process's variables over the root .env, for the tools that run without Nest. */
export function readEnvironment(): Record<string, string | undefined> {
  return { ...config({ path: ENV_FILE, processEnv: {}, quiet: true }).parsed, ...process.env };
}
