import { readEnvironment } from '../config/read-environment';
import { runCli } from './run-cli';

const { argv, stdin, stdout, stderr } = process;
process.exitCode = await runCli(argv.slice(2), {
  environment: readEnvironment(),
  stdin,
  stdout,
  stderr,
});
