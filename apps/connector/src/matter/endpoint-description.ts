import type { MutableEndpoint } from '@matter/main';

/** Attribute values by behavior id. An undefined value is unknown, and leaves the attribute as it is. */
export type EndpointState = Record<string, Record<string, unknown>>;

/** What one bridged endpoint is and shows. */
export interface EndpointDescription {
  /** Identifies the endpoint within its device. A change gives a new endpoint number. */
  key: string;
  /** Appended to the name of the device. */
  label?: string | null;
  createType: () => MutableEndpoint;
  /** Attributes that are set at creation only. A change recreates the endpoint under its number. */
  fixedState?: EndpointState;
  state: EndpointState;
  /** The main attribute has no value for unknown, so the endpoint is shown as unreachable. */
  isUnknown?: boolean;
}
