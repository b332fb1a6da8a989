import { Command } from 'commander';
import { createImportCommand } from './import-command';

const program = new Command('admin').description("The operator's commands.");
program.addCommand(createImportCommand());

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
