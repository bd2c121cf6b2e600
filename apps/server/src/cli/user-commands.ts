import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { emailSchema, normalizePassword, validatePassword } from '@sdc/contracts';
import { InvalidArgumentError, type Command } from 'commander';
import { CommandError, type CommandContext, type OperationRunner } from './command-context';
import { CONFIRMATION_OPTION, requireConfirmation, type ConfirmationOptions } from './confirmation';
import { formatTable } from './format-table';

interface UserOptions extends ConfirmationOptions {
  passwordStdin?: true;
  admin?: true;
}

type UserOperation = (
  context: CommandContext,
  email: string,
  options: UserOptions,
) => Promise<void>;

function parseEmail(value: string): string {
  const { data: email } = emailSchema.safeParse(value);
  if (email === undefined) throw new InvalidArgumentError('Expected an e-mail address.');
  return email;
}

function generatePassword(): string {
  const password = randomBytes(10).toString('hex');
  return validatePassword(password) === null ? password : generatePassword();
}

async function readPassword({ stdin }: CommandContext): Promise<string> {
  const password = normalizePassword((await text(stdin)).replace(/\r?\n$/, ''));
  const problem = validatePassword(password);
  if (problem !== null) throw new CommandError(`Invalid password on standard input: ${problem}`);
  return password;
}

async function requireUserId({ modules }: CommandContext, email: string): Promise<string> {
  const user = await modules.accounts.userService.findUserByEmail(email);
  if (user === undefined) throw new CommandError(`User not found: email=${email}`);
  return user.id;
}

function defineRoleChange(isAdmin: boolean): UserOperation {
  return async (context, email) => {
    const userId = await requireUserId(context, email);
    await context.modules.admin.adminUserService.updateUser(null, userId, { isAdmin });
    context.printLine(`${email} is ${isAdmin ? 'an' : 'not an'} administrator`);
  };
}

const createUser: UserOperation = async (context, email, { passwordStdin, admin }) => {
  const password = passwordStdin ? await readPassword(context) : generatePassword();
  await context.modules.admin.adminUserService.createUser(null, {
    email,
    password,
    isAdmin: admin,
  });
  context.printLine(`Created ${email}`);
  if (!passwordStdin) context.printLine(`Password: ${password}`);
};

const resetPassword: UserOperation = async (context, email, { passwordStdin }) => {
  const userId = await requireUserId(context, email);
  const password = passwordStdin ? await readPassword(context) : generatePassword();
  await context.modules.admin.adminUserService.resetPassword(null, userId, password);
  context.printLine(`Reset the password of ${email} and revoked the sessions and API tokens`);
  if (!passwordStdin) context.printLine(`Password: ${password}`);
};

const deleteUser: UserOperation = async (context, email, options) => {
  const userId = await requireUserId(context, email);
  await requireConfirmation(context, options, `Delete ${email} with all shares and history?`);
  await context.modules.admin.adminUserService.deleteUser(null, userId);
  context.printLine(`Deleted ${email}`);
};

async function listUsers({ modules, printLine }: CommandContext): Promise<void> {
  const users = await modules.accounts.userService.listUsers();
  const rows = users.map(({ email, id, createdAt }) => [email, id, createdAt.toISOString()]);
  printLine(formatTable(['E-MAIL', 'ID', 'CREATED'], rows));
}

export function addUserCommands(program: Command, runOperation: OperationRunner): void {
  const group = program
    .command('user')
    .description('create, list and delete users, reset a password, appoint administrators');
  const passwordOption = [
    '--password-stdin',
    'read the password from standard input instead of generating one',
  ] as const;
  const addCommand = (name: string, description: string, operation: UserOperation) =>
    group
      .command(name)
      .description(description)
      .argument('<email>', 'e-mail address', parseEmail)
      .action((email: string, options: UserOptions) =>
        runOperation((context) => operation(context, email, options)),
      );

  addCommand('create', 'create a verified user', createUser)
    .option(...passwordOption)
    .option('--admin', 'make the user an administrator');
  addCommand('grant-admin', 'make a user an administrator', defineRoleChange(true));
  addCommand('revoke-admin', 'make an administrator an ordinary user', defineRoleChange(false));
  group
    .command('list')
    .description('list all users')
    .action(() => runOperation(listUsers));
  addCommand(
    'reset-password',
    'set a new password and revoke all sessions and API tokens',
    resetPassword,
  ).option(...passwordOption);
  addCommand(
    'delete',
    "delete a user with the user's shares and history, and release the nodes",
    deleteUser,
  ).option(...CONFIRMATION_OPTION);
}
