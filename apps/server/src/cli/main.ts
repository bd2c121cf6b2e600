import { readEnvironment } from '../platform/config/parse-settings';
import { runCli } from './run-cli';

const { argv, stdin, stdout, stderr } = process;
// A reader such as `head` may close the pipe before the command has finished.
stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});
process.exitCode = await runCli(argv.slice(2), {
  environment: readEnvironment(),
  stdin,
  stdout,
  stderr,
});
