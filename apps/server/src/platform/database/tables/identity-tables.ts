export interface IdentityTables {
  /** Holds exactly one row. */
  certificateAuthority: {
    certificatePem: string;
    encryptedPrivateKey: string;
  };
  nodeIdentities: {
    id: string;
    /** The user who may claim this id again. Null once another user has owned the node. */
    claimantUserId: string | null;
    macAddress: string | null;
    /** The only valid certificate. Null until the claim is verified, and after a revocation. */
    certificatePem: string | null;
    certificateFingerprint: string | null;
    claimedAt: Date;
    revokedAt: Date | null;
  };
}
