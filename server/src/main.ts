import { buildApp } from './app';
import { readConfig } from './config';
import { migrate } from './database/migrate';
import { reasonOf } from './log';
import { serve } from './serve';
import { createServices } from './services';

async function main(): Promise<void> {
  const services = createServices(readConfig(process.env), Date.now);
  await migrate(services);
  await serve(await buildApp(services), services);
}

main().catch((error: unknown) => {
  console.error(`The server cannot start. ${reasonOf(error)}`);
  process.exit(1);
});
