import type { Command } from 'commander';
import type { CommandContext, OperationRunner } from './command-context';

async function exportCaCertificate({ modules, printLine }: CommandContext): Promise<void> {
  printLine((await modules.identities.certificateService.getCaCertificatePem()).trimEnd());
}

export function addTlsCommands(program: Command, runOperation: OperationRunner): void {
  program
    .command('ca')
    .description('export the certificate of the device CA')
    .command('export')
    .description('print the certificate as PEM')
    .action(() => runOperation(exportCaCertificate));
  program
    .command('mqtt')
    .description('check the address that nodes connect to')
    .command('check-endpoint')
    .description('connect as unmodified firmware does, and name what is wrong')
    .action(async () => runOperation((await import('./check-endpoint')).checkEndpoint));
}
