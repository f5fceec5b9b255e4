// `npm run suspend`: suspends or restores an account, with the operator's Application Default Credentials.
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run suspend -- --project PROJECT [--restore] USER_ID|@HANDLE|EMAIL_ADDRESS';

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' }, restore: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (!values.project || positionals.length !== 1) throw new Error(USAGE);
  // The Admin SDK reads the project when it loads.
  process.env.GOOGLE_CLOUD_PROJECT = values.project;
  const { resolveUserId, restoreAccount, suspendAccount } = await import('../functions/src/reports/accountSuspension');
  const userId = await resolveUserId(positionals[0]!);
  await (values.restore ? restoreAccount(userId) : suspendAccount(userId));
  console.log(`${values.restore ? 'Restored' : 'Suspended'} userId ${userId} in project ${values.project}`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
