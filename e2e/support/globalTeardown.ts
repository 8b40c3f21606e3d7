import { rm } from 'node:fs/promises';

export default function globalTeardown(): Promise<void> {
  return rm(process.env.MENNYI_APP_DIR!, { recursive: true });
}
