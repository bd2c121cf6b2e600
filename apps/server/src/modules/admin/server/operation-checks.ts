import type { BackupStatus } from '@sdc/contracts';
import { DAY_MS } from '../../../platform/clock';
import type { Config } from '../../../platform/config/config';
import { getErrorMessage } from '../../../platform/errors';
import type { MailService } from '../../../platform/mail/mail.service';
import type { CheckOutcome } from './endpoint-checks';

const MAX_BACKUP_AGE_DAYS = 2;
const LOSS_WARNING =
  'If the database or APP_SECRET is lost, every board needs a cable to join again.';

export async function checkMail(mail: Config['mail'], service: MailService): Promise<CheckOutcome> {
  if (mail === null) {
    return {
      status: 'warning',
      result: 'Not set up',
      cause: "People can't sign up or reset a password by themselves. You can do both under Users.",
      nextStep: "Put your mail provider's details into .env and restart the server.",
      settings: [
        'SMTP_URL=smtps://user:password@smtp.example.com',
        'MAIL_FROM=devices@example.com',
      ],
    };
  }
  try {
    await service.verifyConnection();
    return { status: 'ready', result: 'The mail server answers', cause: `From ${mail.from}` };
  } catch (error) {
    return {
      status: 'warning',
      result: "The mail server can't be used",
      cause: getErrorMessage(error instanceof Error ? error.cause : error),
      nextStep: 'Check the host, port, user and password in SMTP_URL, and restart the server.',
    };
  }
}

function describeBackupAge(ageDays: number): string {
  if (ageDays === Infinity) return 'None yet';
  return ageDays < MAX_BACKUP_AGE_DAYS ? 'Up to date' : `${Math.floor(ageDays)} days ago`;
}

export function checkBackups(backupStatus: BackupStatus, currentTimeMs: number): CheckOutcome {
  const { directory, isPgDumpInstalled, backups, failure } = backupStatus;
  const latestTimeMs = Math.max(...backups.map(({ createdAt }) => Date.parse(createdAt)));
  const ageDays = (currentTimeMs - latestTimeMs) / DAY_MS;
  const warning = {
    status: 'warning',
    result: describeBackupAge(ageDays),
    cause: LOSS_WARNING,
  } as const;
  if (!isPgDumpInstalled) {
    const nextStep =
      "Install PostgreSQL's client programs on the server, such as Debian's postgresql-client.";
    return { ...warning, cause: `pg_dump is not installed. ${LOSS_WARNING}`, nextStep };
  }
  if (directory === null) {
    const nextStep = 'Name a directory for daily backups in .env and restart the server.';
    return { ...warning, result: 'Not set up', nextStep, settings: ['BACKUP_DIRECTORY=backups'] };
  }
  if (failure)
    return {
      ...warning,
      cause: `The last attempt failed: ${failure.cause}`,
      nextStep: failure.remedy,
    };
  if (ageDays >= MAX_BACKUP_AGE_DAYS)
    return {
      ...warning,
      nextStep: 'The server makes one by itself. Check again in a few minutes.',
    };
  const cause = `Keep a copy of ${directory} and of APP_SECRET on another computer.`;
  return { ...warning, status: 'ready', cause };
}
