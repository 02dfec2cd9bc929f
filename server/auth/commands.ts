import type { AdminCommand } from '../feature';
import { normalPhone } from './phones';
import { closeAllSessions } from './sessions';
import { setStaff } from './users';

function phoneFrom(args: string[]): string {
  const phone = args.join(' ');
  try {
    return normalPhone({ countryCode: '+86', phone });
  } catch (cause) {
    throw new Error(`"${phone}" is not a mobile number. Outside +86, start it with the country code.`, {
      cause,
    });
  }
}

function staffCommand(staff: boolean, usage: string): AdminCommand {
  return {
    usage,
    async run(args, { pool }) {
      const phone = phoneFrom(args);
      if (!(await setStaff(pool, phone, staff)))
        throw new Error(`${phone} has no account. Sign in with it once first.`);
      return `${phone} is ${staff ? 'now' : 'no longer'} staff.`;
    },
  };
}

export const authCommands: Record<string, AdminCommand> = {
  'grant-staff': staffCommand(true, 'PHONE: open the back office to an account'),
  'revoke-staff': staffCommand(false, 'PHONE: close the back office to an account'),
  'revoke-sessions': {
    usage: '(no arguments): sign everyone out, as is needed after restoring a backup',
    run: async (_args, { pool }) => `Sessions revoked: ${await closeAllSessions(pool)}.`,
  },
};
