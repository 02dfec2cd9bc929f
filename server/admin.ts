import { readConfig } from './config';
import { migrate } from './database/migrate';
import { createPool } from './database/pool';
import { exitWith } from './exit';
import { features } from './features';

const commands = new Map(features.flatMap((feature) => Object.entries(feature.commands ?? {})));

async function main([name = '', ...args]: string[]): Promise<void> {
  const command = commands.get(name);
  if (!command) {
    const lines = [...commands].map(([known, { usage }]) => `  ${known} ${usage}`);
    throw new Error(['Usage: npm run admin -- COMMAND', ...lines].join('\n'));
  }
  const config = readConfig(process.env);
  await migrate(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL);
  try {
    console.log(await command.run(args, { config, pool }));
  } finally {
    await pool.end();
  }
}

main(process.argv.slice(2)).catch(exitWith);
