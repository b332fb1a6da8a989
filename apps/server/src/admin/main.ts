import { Command } from 'commander';
import { describeError } from '../system/describe-error';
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
  console.error(`error: ${describeError(error)}`);
  process.exitCode = 1;
}
