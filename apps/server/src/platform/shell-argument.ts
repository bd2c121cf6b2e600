/** Quotes `text` for a command that the operator copies into a POSIX shell. */
export function quoteShellArgument(text: string): string {
  return /^[\w./-]+$/.test(text) ? text : `'${text.replaceAll("'", `'\\''`)}'`;
}
