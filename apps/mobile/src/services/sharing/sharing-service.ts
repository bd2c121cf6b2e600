import type {
  NewShareRequest,
  ShareRequest,
  ShareRequestDecision,
  ShareTerms,
} from '@sdc/contracts';

export interface ShareAddress {
  nodeId: string;
  userId: string;
}

/** Commands reject with `ApiError`. Pending requests and shares are in `NodeStore.state`. */
export interface SharingService {
  createShareRequest: (request: NewShareRequest) => Promise<ShareRequest>;
  decideShareRequest: (requestId: string, decision: ShareRequestDecision) => Promise<ShareRequest>;
  updateShare: (address: ShareAddress, terms: Partial<ShareTerms>) => Promise<void>;
  removeShare: (address: ShareAddress) => Promise<void>;
  leaveNode: (nodeId: string) => Promise<void>;
}
