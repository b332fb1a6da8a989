import { Command } from 'commander';

export function createDeleteAccountCommand(): Command {
  return new Command('delete-account')
    .description('Delete an account and all its data, for someone who cannot sign in.')
    .argument('<email>')
    .action(async (address: string) => {
      const { deleteUserByAddress } = await import('../users/delete-user-by-address');
      await deleteUserByAddress(process.env, address);
      console.log(`Deleted the account of ${address}.`);
    });
}
