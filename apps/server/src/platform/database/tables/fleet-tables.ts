import type { ColumnType } from 'kysely';

/** Written by a trigger. */
type Copied<Value> = ColumnType<Value, never, never>;

export interface FleetTables {
  /** What administrators see of each identity, in one row so that indexes can filter and order it. */
  fleetNodes: {
    nodeId: Copied<string>;
    macAddress: Copied<string | null>;
    hasCertificate: Copied<boolean>;
    isRevoked: Copied<boolean>;
    ownerEmail: Copied<string | null>;
    isOnline: Copied<boolean>;
    onlineChangedAt: Copied<Date | null>;
    name: Copied<string>;
    sortKey: Copied<string>;
    /** False if the config predates this table. The remaining columns come from the config. */
    isConfigCopied: boolean;
    defaultName: string | null;
    onlyDeviceName: string | null;
    model: string;
    fwVersion: string;
  };
  fleetSearchTexts: {
    nodeId: Copied<string>;
    /** Name, owner, MAC address and id, in lower case. */
    searchText: Copied<string>;
  };
}
