import { createInterface } from 'node:readline';
import { userInputSchema } from '@fillway/core';
import { parseInput } from '../parseInput';

/** Reads one line of standard input. An argument would be visible in the shell history and the process list. */
export async function readPassword(): Promise<string> {
  const { isTTY } = process.stdin;
  // An interface without `output` echoes nothing.
  const lines = createInterface({ input: process.stdin, terminal: isTTY });
  if (isTTY) process.stderr.write('Password: ');
  const { value: password } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (isTTY) process.stderr.write('\n');
  return parseInput(userInputSchema.pick({ password: true }), { password }).password;
}
