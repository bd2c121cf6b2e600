/** Aligns columns. Control characters, which a node's name could use to drive a terminal, are removed. */
export function formatTable(header: string[], rows: string[][]): string {
  const lines = [header, ...rows].map((cells) =>
    cells.map((cell) => cell.replace(/\p{Cc}/gu, ' ')),
  );
  const columnWidths = header.map((_title, index) =>
    lines.reduce((width, cells) => Math.max(width, cells[index]?.length ?? 0), 0),
  );
  const padCell = (cell: string, index: number) => cell.padEnd(columnWidths[index] ?? 0);
  return lines.map((cells) => cells.map(padCell).join('  ').trimEnd()).join('\n');
}
