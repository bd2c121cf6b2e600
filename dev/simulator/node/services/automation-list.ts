import type { ParamDefinition } from '../definitions';
import { JsonReader } from '../json-reader';
import type { JsonMember } from '../json-writer';

const MAX_ENTRY_COUNT = 10;
const MAX_ID_BYTES = 8;
const MAX_NAME_BYTES = 32;

/** What a scene and a schedule have in common. */
export interface Automation {
  id: string;
  name: string;
  info: string;
  flags: number;
  /** JSON text. It is empty after an add without `action`, which makes the list invalid JSON. */
  action: string;
}

interface AutomationRequest<Entry> {
  operation: string;
  entry: Entry;
  fields: JsonReader;
}

export function defineListParam(name: string, type: string): ParamDefinition {
  return {
    name,
    type,
    dataType: 'array',
    properties: ['read', 'write'],
    bounds: { max: MAX_ENTRY_COUNT },
    initialValue: '[]',
    isPersistent: true,
  };
}

export function formatOptionalMembers({ info, flags }: Automation): JsonMember[] {
  return [
    ['info', info === '' ? undefined : JSON.stringify(info)],
    ['flags', flags === 0 ? undefined : String(flags)],
  ];
}

/** Implements `add`, `edit` and `remove` for the scene and schedule services. */
export class AutomationList<Entry extends Automation> {
  readonly entries = new Map<string, Entry>();

  constructor(
    private readonly maxInfoBytes: number,
    private readonly createEntry: (automation: Automation) => Entry,
  ) {}

  /**
   * Applies the requests in `jsonText` one at a time and yields those that name a valid entry.
   * `forcedOperation` restores the stored list, whose items have no `operation`.
   */
  *applyRequests(jsonText: string, forcedOperation?: 'add'): Generator<AutomationRequest<Entry>> {
    for (const fields of JsonReader.parseText(jsonText)?.listItems() ?? []) {
      const id = fields.getString('id', MAX_ID_BYTES);
      let operation = forcedOperation ?? fields.getString('operation');
      if (!id || !operation) continue;
      if (operation === 'edit' && !this.entries.has(id)) operation = 'add';

      const entry = operation === 'add' ? this.addEntry(id, fields) : this.entries.get(id);
      if (!entry) continue;
      if (operation === 'add' || operation === 'edit') this.updateEntry(entry, fields);
      if (operation === 'remove') this.entries.delete(id);
      yield { operation, entry, fields };
    }
  }

  /** An entry past the limit is returned but not stored: the firmware reports the old list. */
  private addEntry(id: string, fields: JsonReader): Entry | undefined {
    const name = fields.getString('name', MAX_NAME_BYTES);
    if (!name || this.entries.has(id)) return undefined;
    const entry = this.createEntry({ id, name, info: '', flags: 0, action: '' });
    if (this.entries.size < MAX_ENTRY_COUNT) this.entries.set(id, entry);
    return entry;
  }

  private updateEntry(entry: Entry, fields: JsonReader): void {
    entry.name = fields.getString('name', MAX_NAME_BYTES) || entry.name;
    entry.info = fields.getString('info', this.maxInfoBytes) ?? entry.info;
    entry.flags = fields.getInt('flags') ?? entry.flags;
    entry.action = fields.getMember('action', 'object')?.text ?? entry.action;
  }
}
