import { findNodeAtLocation, parseTree, type Node, type ParseError } from 'jsonc-parser';

/**
 * Reads JSON by declared type, as the firmware's token-based parser does: `40.0` is not an int,
 * and nested values keep their source text. A missing or mistyped member is `undefined`.
 */
export class JsonReader {
  private constructor(
    private readonly source: string,
    private readonly node: Node,
  ) {}

  static parseText(source: string): JsonReader | undefined {
    const errors: ParseError[] = [];
    const root = parseTree(source, errors, { disallowComments: true });
    return root && errors.length === 0 ? new JsonReader(source, root) : undefined;
  }

  get text(): string {
    return this.source.slice(this.node.offset, this.node.offset + this.node.length);
  }

  listItems(): JsonReader[] {
    return (this.node.children ?? []).map((child) => new JsonReader(this.source, child));
  }

  getMember(name: string, type: Node['type']): JsonReader | undefined {
    const member = findNodeAtLocation(this.node, [name]);
    return member?.type === type ? new JsonReader(this.source, member) : undefined;
  }

  getBool(name: string): boolean | undefined {
    const member = this.getMember(name, 'boolean');
    return member && member.text === 'true';
  }

  getInt(name: string): number | undefined {
    const text = this.getMember(name, 'number')?.text ?? '';
    return /^-?\d+$/.test(text) ? Number(text) : undefined;
  }

  getFloat(name: string): number | undefined {
    const member = this.getMember(name, 'number');
    return member && Math.fround(Number(member.text));
  }

  /** A string that exceeds `maxByteCount` does not fit the firmware's buffer and is not read. */
  getString(name: string, maxByteCount = Infinity): string | undefined {
    const member = this.getMember(name, 'string');
    if (!member) return undefined;
    const value = String(member.node.value);
    return Buffer.byteLength(value) <= maxByteCount ? value : undefined;
  }
}
