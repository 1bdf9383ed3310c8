import { userInputSchema } from '@fillway/core';
import { Command } from 'commander';
import { NotFoundError } from '../errors';
import { findUserByEmail } from '../models/userModel';
import { parseInput } from '../parseInput';
import { hashPassword } from '../services/passwordService';
import { replacePassword } from '../services/userService';
import { runWithContext } from './commandContext';
import { readPassword } from './readPassword';

export const resetPasswordCommand = new Command('reset-password')
  .description("set a user's password (on standard input) and end their sessions")
  .requiredOption('--email <email>', 'e-mail address of the user')
  .action(async (options: unknown) => {
    const { email } = parseInput(userInputSchema.pick({ email: true }), options);
    await runWithContext(async (context) => {
      const user = findUserByEmail(context.database, email);
      if (user === undefined) throw new NotFoundError('User', email);
      const passwordHash = await hashPassword(await readPassword(), context.config.bcryptCost);
      replacePassword(context, user, passwordHash, null);
    });
    console.log(`Changed the password of ${email} and ended their sessions`);
  });
