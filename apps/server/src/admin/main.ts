import { Command } from 'commander';
import { createDeleteAccountCommand } from './delete-account-command';
import { createForecastCommand } from './forecast-command';
import { createImportCommand } from './import-command';
import { createModeratorCommand } from './moderator-command';

const program = new Command('admin').description("The operator's commands.");
program.addCommand(createModeratorCommand());
program.addCommand(createDeleteAccountCommand());
program.addCommand(createImportCommand());
program.addCommand(createForecastCommand());

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
