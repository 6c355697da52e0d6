#!/usr/bin/env node
import path from 'node:path';
import { parseArgs } from 'node:util';
import { backUp, restore, type PhotoCount } from './commands/backup';
import { grant } from './commands/grant';
import { listen } from './commands/listen';
import type { Revocations } from './commands/revocations';
import { SetupProblem, systemCodeOf } from './errors';
import { readSettings, type Mode, type Settings } from './settings';

const HELP = `Usage: baby-growth-log [command]

Commands:
  (none)                          Local mode: this computer only, sign-in code 000000
  serve                           The real server; mails sign-in codes
  phone                           For phones on your network; prints sign-in codes here
  backup <folder>                 Copy the database and photos into a new folder
  restore <folder> [--replace]    Put a backup in place; --replace if there are accounts already
  grant <email> <monthly|yearly>  Add membership time to an account

Environment:
  PORT              Default 8080
  HOST              Default 127.0.0.1 for serve, 0.0.0.0 for phone; local mode ignores it
  DATA_DIR          Default ~/.baby-growth-log/<local|phone|serve>; :memory: keeps nothing
                    backup, restore and grant use serve's
  DATABASE_URL      postgres://user:password@host/database, in place of the embedded file
  SMTP_URL          smtps://user:password@host:465; serve needs it
  MAIL_FROM         The sender of sign-in codes
  TRUST_PROXY       Addresses of your proxies, such as 127.0.0.1,10.0.0.0/8
  CALLS_PER_MINUTE  For each user; default 3000, and no limit in local mode`;

interface Command {
  takes: string[];
  /** Returns what to print. */
  run(values: [string, string], replace: boolean): Promise<string>;
}

function settingsFor(mode: Mode): Settings {
  return { ...readSettings(mode, process.env), webDir: path.join(import.meta.dirname, '../web') };
}

function describe({ copied, missing }: PhotoCount): string {
  return `Photos copied: ${copied}.${missing > 0 ? ` Photos whose file was missing: ${missing}.` : ''}`;
}

function describeRevocations({ members, accounts, complete }: Revocations): string {
  const applied = `Every family has a new invite code. Removals and leavings applied: ${members.length}. Account deletions applied: ${accounts.length}.`;
  const warning =
    'Warning: the database that this backup came from is gone, in whole or in part. Anyone who left, was removed or deleted their account since the backup may be back. Ask each owner to check the members in Settings.';
  return complete ? applied : `${applied}\n${warning}`;
}

const commands: Record<string, Command> = {
  '': { takes: [], run: () => listen(settingsFor('local')) },
  serve: { takes: [], run: () => listen(settingsFor('serve')) },
  phone: { takes: [], run: () => listen(settingsFor('phone')) },
  backup: {
    takes: ['<folder>'],
    run: async ([folder]) =>
      `Backed up to ${path.resolve(folder)}. ${describe(await backUp(settingsFor('serve'), folder))}`,
  },
  restore: {
    takes: ['<folder>'],
    async run([folder], replace) {
      const { photos, revocations } = await restore(settingsFor('serve'), folder, replace);
      return `Restored ${path.resolve(folder)}. ${describe(photos)}\n${describeRevocations(revocations)}`;
    },
  },
  grant: {
    takes: ['<email>', '<monthly|yearly>'],
    async run([email, plan]) {
      const { memberUntil } = await grant(settingsFor('serve'), email, plan);
      return `${email} is a member until ${memberUntil}.`;
    },
  },
};

async function main(): Promise<string> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' }, replace: { type: 'boolean', default: false } },
  });
  if (options.help) return HELP;
  const [name = '', ...values] = positionals;
  const command = Object.hasOwn(commands, name) && commands[name];
  if (!command) throw new SetupProblem(`There is no command "${name}".\n\n${HELP}`);
  if (values.length !== command.takes.length) {
    throw new SetupProblem(`Usage: baby-growth-log ${[name, ...command.takes].join(' ')}`);
  }
  return command.run(values as [string, string], options.replace);
}

try {
  console.log(await main());
} catch (error) {
  // An error with a code comes from the system or the database, and its message says what to mend.
  const code = systemCodeOf(error);
  if (!(error instanceof SetupProblem) && !code) throw error;
  console.error((error as Error).message || code);
  process.exitCode = 1;
}
