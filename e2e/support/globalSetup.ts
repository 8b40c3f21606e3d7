import { buildApp } from '@mennyi/dev/web/build';

export default async function globalSetup(): Promise<void> {
  process.env.MENNYI_APP_DIR = await buildApp();
}
