import {createInterface} from 'node:readline';
import {SetupError} from './setupError';

/** Prompts twice without echo on a TTY; otherwise reads the first line of standard input. */
export async function readPassword(): Promise<string> {
  const isTerminal = Boolean(process.stdin.isTTY);
  // Omitting `output` disables echo.
  const reader = createInterface({input: process.stdin, terminal: isTerminal});
  const lines = reader[Symbol.asyncIterator]();
  reader.on('SIGINT', () => process.exit(130));

  async function readLine(): Promise<string> {
    return (await lines.next()).value ?? '';
  }

  async function promptForLine(prompt: string): Promise<string> {
    process.stderr.write(prompt);
    const line = await readLine();
    process.stderr.write('\n');
    return line;
  }

  try {
    if (!isTerminal) {
      return await readLine();
    }
    const password = await promptForLine('Password: ');
    if (password !== (await promptForLine('Password again: '))) {
      throw new SetupError('The two passwords differ; run the command again.');
    }
    return password;
  } finally {
    reader.close();
  }
}
