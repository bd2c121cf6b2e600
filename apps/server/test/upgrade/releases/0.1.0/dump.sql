CREATE SCHEMA released_schema;
CREATE SEQUENCE released_schema.activity_entry_ids
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE released_schema.activity_entries (
    id bigint DEFAULT nextval('released_schema.activity_entry_ids'::regclass) NOT NULL,
    ownership_id integer NOT NULL,
    primary_user_id text NOT NULL,
    actor_user_id text,
    created_at timestamp with time zone NOT NULL,
    detail json NOT NULL
);
CREATE TABLE released_schema.alert_summaries (
    node_id text NOT NULL COLLATE pg_catalog."C",
    summary json,
    last_sent_at timestamp with time zone
);
CREATE TABLE released_schema.associations (
    id text NOT NULL,
    user_id text NOT NULL,
    node_id text COLLATE pg_catalog."C",
    secret_hash text,
    challenge text,
    status text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT associations_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'confirmed'::text, 'conflict'::text])))
);
CREATE TABLE released_schema.certificate_authority (
    is_singleton boolean DEFAULT true NOT NULL,
    certificate_pem text NOT NULL,
    encrypted_private_key text NOT NULL,
    CONSTRAINT certificate_authority_is_singleton_check CHECK (is_singleton)
);
CREATE TABLE released_schema.history_aggregates (
    ownership_id integer NOT NULL,
    param_key bigint NOT NULL,
    period_us bigint NOT NULL,
    time_us bigint NOT NULL,
    sample_count bigint NOT NULL,
    value_sum double precision NOT NULL,
    min_value double precision NOT NULL,
    max_value double precision NOT NULL,
    last_sample double precision[] NOT NULL
);
CREATE TABLE released_schema.history_samples (
    time_us bigint NOT NULL,
    value double precision NOT NULL,
    param_key bigint NOT NULL,
    ownership_id integer NOT NULL
);
CREATE TABLE released_schema.history_watermark (
    aggregated_until_us bigint NOT NULL
);
CREATE TABLE released_schema.migrations (
    name text NOT NULL
);
CREATE TABLE released_schema.ownerships (
    id integer NOT NULL,
    node_id text NOT NULL COLLATE pg_catalog."C",
    primary_user_id text,
    name text,
    room text,
    device_names json DEFAULT '[]'::json NOT NULL,
    created_at timestamp with time zone NOT NULL,
    retained_until timestamp with time zone,
    CONSTRAINT ownerships_check CHECK (((primary_user_id IS NOT NULL) OR (retained_until IS NOT NULL)))
);
CREATE TABLE released_schema.shares (
    ownership_id integer NOT NULL,
    user_id text NOT NULL,
    access_level text NOT NULL,
    access_expires_at timestamp with time zone,
    CONSTRAINT shares_access_level_check CHECK ((access_level = ANY (ARRAY['control'::text, 'view'::text])))
);
CREATE VIEW released_schema.node_accesses AS
 SELECT ownerships.primary_user_id AS user_id,
    ownerships.id AS ownership_id,
    ownerships.node_id,
    'primary'::text AS role,
    'control'::text AS access_level,
    NULL::timestamp with time zone AS access_expires_at
   FROM released_schema.ownerships
  WHERE (ownerships.retained_until IS NULL)
UNION ALL
 SELECT shares.user_id,
    shares.ownership_id,
    ownerships.node_id,
    'secondary'::text AS role,
    shares.access_level,
    shares.access_expires_at
   FROM (released_schema.shares
     JOIN released_schema.ownerships ON ((ownerships.id = shares.ownership_id)))
  WHERE (ownerships.retained_until IS NULL);
CREATE TABLE released_schema.node_configs (
    node_id text NOT NULL COLLATE pg_catalog."C",
    config_hash text NOT NULL,
    document text NOT NULL
);
CREATE TABLE released_schema.node_states (
    node_id text NOT NULL COLLATE pg_catalog."C",
    ownership_id integer,
    state_version bigint DEFAULT 0 NOT NULL,
    is_online boolean DEFAULT false NOT NULL,
    online_changed_at timestamp with time zone NOT NULL,
    process_id integer
)
WITH (fillfactor='50');
CREATE VIEW released_schema.node_grants AS
 SELECT grants.user_id,
    grants.ownership_id,
    grants.node_id,
    grants.role,
    grants.access_level,
    grants.access_expires_at,
    grants.is_online,
    grants.process_id,
    grants.config_hash,
    (grants.*)::text AS fingerprint
   FROM ( SELECT node_accesses.user_id,
            node_accesses.ownership_id,
            node_accesses.node_id,
            node_accesses.role,
            node_accesses.access_level,
            node_accesses.access_expires_at,
            node_states.is_online,
            node_states.process_id,
            node_configs.config_hash
           FROM ((released_schema.node_accesses
             JOIN released_schema.node_states USING (node_id))
             LEFT JOIN released_schema.node_configs USING (node_id))) grants;
CREATE TABLE released_schema.node_identities (
    id text NOT NULL,
    claimant_user_id text,
    mac_address text,
    certificate_pem text,
    certificate_fingerprint text,
    claimed_at timestamp with time zone NOT NULL,
    revoked_at timestamp with time zone
);
CREATE TABLE released_schema.notifications (
    id text NOT NULL,
    sequence_number bigint NOT NULL,
    user_id text NOT NULL,
    type text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    node_id text,
    share_request_id text,
    created_at timestamp with time zone NOT NULL,
    is_read boolean NOT NULL
);
ALTER TABLE released_schema.notifications ALTER COLUMN sequence_number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME released_schema.notifications_sequence_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE released_schema.offline_alerts (
    ownership_id integer NOT NULL,
    user_id text NOT NULL,
    last_sent_at timestamp with time zone
);
CREATE TABLE released_schema.offline_intervals (
    ownership_id integer NOT NULL,
    start_time timestamp with time zone NOT NULL,
    end_time timestamp with time zone NOT NULL
);
ALTER TABLE released_schema.ownerships ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME released_schema.ownerships_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE released_schema.param_values (
    node_id text NOT NULL COLLATE pg_catalog."C",
    param_key bigint NOT NULL,
    value json NOT NULL,
    updated_at_ms bigint NOT NULL
)
WITH (fillfactor='50');
CREATE TABLE released_schema.param_writes (
    id text NOT NULL COLLATE pg_catalog."C",
    node_id text NOT NULL,
    ownership_id integer NOT NULL,
    user_id text NOT NULL,
    device_name text NOT NULL,
    param text NOT NULL,
    value json NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    process_id integer NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE released_schema.push_tickets (
    id text NOT NULL,
    push_token text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE released_schema.reported_secrets (
    id bigint NOT NULL,
    node_id text NOT NULL COLLATE pg_catalog."C",
    secret_hash text NOT NULL,
    is_used boolean DEFAULT false NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
ALTER TABLE released_schema.reported_secrets ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME released_schema.reported_secrets_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE released_schema.sessions (
    id text DEFAULT gen_random_uuid() NOT NULL,
    user_id text NOT NULL,
    refresh_token_hash bytea NOT NULL,
    client_name text,
    push_token text,
    created_at timestamp with time zone NOT NULL,
    last_used_at timestamp with time zone NOT NULL
);
CREATE TABLE released_schema.share_requests (
    id text NOT NULL,
    sequence_number bigint NOT NULL,
    kind text NOT NULL,
    from_user_id text NOT NULL,
    to_user_id text NOT NULL,
    node_ids text[] NOT NULL COLLATE pg_catalog."C",
    nodes json NOT NULL,
    access_level text NOT NULL,
    access_expires_at timestamp with time zone,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT share_requests_access_level_check CHECK ((access_level = ANY (ARRAY['control'::text, 'view'::text]))),
    CONSTRAINT share_requests_kind_check CHECK ((kind = ANY (ARRAY['share'::text, 'transfer'::text]))),
    CONSTRAINT share_requests_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'accepted'::text, 'declined'::text, 'cancelled'::text, 'expired'::text])))
);
ALTER TABLE released_schema.share_requests ALTER COLUMN sequence_number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME released_schema.share_requests_sequence_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE released_schema.users (
    id text DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE released_schema.verification_codes (
    id bigint NOT NULL,
    email text NOT NULL,
    purpose text NOT NULL,
    code_hash bytea,
    attempt_count integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT verification_codes_purpose_check CHECK ((purpose = ANY (ARRAY['signUp'::text, 'passwordReset'::text])))
);
ALTER TABLE released_schema.verification_codes ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME released_schema.verification_codes_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
INSERT INTO released_schema.activity_entries VALUES
	(1, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"node.added"}'),
	(2, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', NULL, '2025-06-02 10:00:00+00', '{"type":"node.online"}'),
	(3, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"param.changed","deviceName":"Light","param":"Name","value":"Reading light"}'),
	(4, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"param.changed","deviceName":"Scenes","param":"Scenes","value":[{"id":"movie","name":"Movie night","action":{"Light":{"Brightness":15}},"operation":"add"}]}'),
	(5, 2, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"node.added"}'),
	(6, 2, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', NULL, '2025-06-02 10:00:00+00', '{"type":"node.online"}'),
	(7, 2, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"param.changed","deviceName":"Scenes","param":"Scenes","value":[{"id":"movie","name":"Movie night","action":{"Light":{"Brightness":5}},"operation":"add"}]}'),
	(8, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"param.changed","deviceName":"Scenes","param":"Scenes","value":[{"id":"off","name":"Off","action":{"Light":{"Power":false}},"operation":"add"}]}'),
	(9, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"param.changed","deviceName":"Schedule","param":"Schedules","value":[{"id":"night","name":"Night","action":{"Light":{"Power":false}},"triggers":[{"m":1380,"d":127}],"operation":"add"}]}'),
	(10, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"share.requested","email":"guest@example.com","terms":{"accessLevel":"control","accessExpiresAt":null}}'),
	(11, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'ff7ec883-33bd-4b9d-b255-530b6aee732c', '2025-06-02 10:00:00+00', '{"type":"share.accepted","email":"guest@example.com","terms":{"accessLevel":"control","accessExpiresAt":null}}'),
	(12, 2, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"share.requested","email":"guest@example.com","terms":{"accessLevel":"view","accessExpiresAt":"2025-07-02T10:00:00.000Z"}}'),
	(13, 2, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'ff7ec883-33bd-4b9d-b255-530b6aee732c', '2025-06-02 10:00:00+00', '{"type":"share.accepted","email":"guest@example.com","terms":{"accessLevel":"view","accessExpiresAt":"2025-07-02T10:00:00.000Z"}}'),
	(14, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"share.requested","email":"buyer@example.com","terms":{"accessLevel":"control","accessExpiresAt":null}}'),
	(15, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c0ec476d-22be-4a74-98bd-84ffb9e0141a', '2025-06-02 10:00:00+00', '{"type":"share.declined","email":"buyer@example.com"}'),
	(16, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"share.requested","email":"buyer@example.com","terms":{"accessLevel":"control","accessExpiresAt":null}}'),
	(17, 2, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:00:00+00', '{"type":"transfer.requested","email":"buyer@example.com"}'),
	(18, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'ff7ec883-33bd-4b9d-b255-530b6aee732c', '2025-06-02 10:00:00+00', '{"type":"param.changed","deviceName":"Light","param":"Brightness","value":40}'),
	(19, 3, 'ff7ec883-33bd-4b9d-b255-530b6aee732c', 'ff7ec883-33bd-4b9d-b255-530b6aee732c', '2025-06-02 10:00:00+00', '{"type":"node.added"}'),
	(20, 3, 'ff7ec883-33bd-4b9d-b255-530b6aee732c', NULL, '2025-06-02 10:00:00+00', '{"type":"node.offline"}'),
	(21, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', NULL, '2025-06-02 10:00:00+00', '{"type":"node.offline"}'),
	(22, 2, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', NULL, '2025-06-02 10:00:00+00', '{"type":"node.offline"}'),
	(23, 2, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', NULL, '2025-06-02 10:20:00+00', '{"type":"node.online"}'),
	(24, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', NULL, '2025-06-02 10:20:00+00', '{"type":"node.online"}'),
	(25, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '2025-06-02 10:20:00+00', '{"type":"param.changed","deviceName":"Light","param":"Brightness","value":70}'),
	(26, 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', NULL, '2025-06-02 10:20:00+00', '{"type":"node.offline"}'),
	(27, 2, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', NULL, '2025-06-02 10:20:00+00', '{"type":"node.offline"}');
INSERT INTO released_schema.alert_summaries VALUES
	('326ca4c36202444d22b507', NULL, '2025-06-02 10:20:01+00');
INSERT INTO released_schema.associations VALUES
	('ca2fc1b7-4255-47ae-b580-9a81b1d9e4d1', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '326ca4c36202444d22b507', NULL, NULL, 'confirmed', '2025-06-02 10:10:00+00'),
	('73f5db06-27a8-492d-aba0-a9e48ad5253b', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '5ec26e90d5886b043bcd89', NULL, NULL, 'confirmed', '2025-06-02 10:10:00+00'),
	('d58a54bd-1b1d-4db0-bfc9-a7d2fa1d14a1', 'ff7ec883-33bd-4b9d-b255-530b6aee732c', 'c8718cc4db00e0a5cbe9d7', 'kGxNDsj-dzUiZ8sUUhkkU2bYk7E6Uw2FJJoqZzBIMtI', NULL, 'confirmed', '2025-06-02 10:10:00+00');
INSERT INTO released_schema.certificate_authority VALUES
	(true, '-----BEGIN CERTIFICATE-----
MIIBnTCCAUKgAwIBAgIRAL9WxjneDuNpWkYFy0TJ0rEwCgYIKoZIzj0EAwIwKzEp
MCcGA1UEAxMgU21hcnQgRGV2aWNlIENvbnRyb2wgQ0EgZGU5OWZiNTgwIBcNMjUw
NjAxMTAwMDAwWhgPMjEyNTA1MDkxMDAwMDBaMCsxKTAnBgNVBAMTIFNtYXJ0IERl
dmljZSBDb250cm9sIENBIGRlOTlmYjU4MFkwEwYHKoZIzj0CAQYIKoZIzj0DAQcD
QgAEWtSRzUiDU9C14Ffxs7CgI5F52XEeetIPHXjzw3KGy5nMfOmtUO9R66F4UvU1
shUYrFnojzQTyIumTdbLhpsNTqNFMEMwEgYDVR0TAQH/BAgwBgEB/wIBADAOBgNV
HQ8BAf8EBAMCAgQwHQYDVR0OBBYEFHztA1DbyY2GwN4Wo50s+4hMU+ZyMAoGCCqG
SM49BAMCA0kAMEYCIQCQBdOkN4IY3kzYj1anELbrcuztVJAVD/ToQ9OpmtK8HwIh
APttncT02GWeB+Q8CSD9imJqJ9VqgyFpoxxOxMNh9jmR
-----END CERTIFICATE-----
', 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..BSEAG-2jyopQGPWZ.yLyltRdGkpCfTv9aH_5gdl5krTgTU-I1IkrFfvOStWWGTJmW9rbo8AWmfij-CpdmC-s2jwEvG6xTf4R03v0eYlIQIgRr_ESberr8x3gdXTj2Qyr5jjgwQ5RDYyS2PAbKe1J0mU5tVX0IEPBSIUjNVXLL06A6qalTO-XWfq-IvZ77zcQO5_J9m9sfr2w8BKrQflWF9UEwpRYL4KNhuyx7mj9PojOBf_SMuIWBHTPRo40tdY6BW702l08xo_Xpp7pZzzkOGiLLaRa8Ati0qpX2No12870D0A9oaMWy5bJc00-WZNrLKLsZoG-SYXZQnzYIBA.NtpCYBvbc7hidH-Yo9SxTg');
INSERT INTO released_schema.history_aggregates VALUES
	(1, 219743494349515, 3600000000, 1748847600000000, 1, 30, 30, 30, '{1.74884976e+15,30}'),
	(1, 219743494349515, 3600000000, 1748599200000000, 1, 20, 20, 20, '{1.7485992e+15,20}'),
	(1, 219743494349515, 300000000, 1748599200000000, 1, 20, 20, 20, '{1.7485992e+15,20}'),
	(1, 219743494349515, 3600000000, 1731578400000000, 1, 10, 10, 10, '{1.7315784e+15,10}'),
	(1, 219743494349515, 300000000, 1748849700000000, 1, 30, 30, 30, '{1.74884976e+15,30}'),
	(1, 12847800935427, 300000000, 1748858400000000, 1, 180, 180, 180, '{1.7488584e+15,180}'),
	(1, 12847800935427, 3600000000, 1748858400000000, 1, 180, 180, 180, '{1.7488584e+15,180}'),
	(1, 144749868506564, 300000000, 1748858400000000, 1, 1, 1, 1, '{1.7488584e+15,1}'),
	(1, 144749868506564, 3600000000, 1748858400000000, 1, 1, 1, 1, '{1.7488584e+15,1}'),
	(1, 219743494349515, 300000000, 1748858400000000, 2, 65, 25, 40, '{1.748858400000007e+15,40}'),
	(1, 219743494349515, 3600000000, 1748858400000000, 2, 65, 25, 40, '{1.748858400000007e+15,40}'),
	(1, 271907389934030, 300000000, 1748858400000000, 1, 100, 100, 100, '{1.7488584e+15,100}'),
	(1, 271907389934030, 3600000000, 1748858400000000, 1, 100, 100, 100, '{1.7488584e+15,100}'),
	(2, 12847800935427, 300000000, 1748858400000000, 1, 180, 180, 180, '{1.748858400000003e+15,180}'),
	(2, 12847800935427, 3600000000, 1748858400000000, 1, 180, 180, 180, '{1.748858400000003e+15,180}'),
	(2, 144749868506564, 300000000, 1748858400000000, 1, 1, 1, 1, '{1.748858400000003e+15,1}'),
	(2, 144749868506564, 3600000000, 1748858400000000, 1, 1, 1, 1, '{1.748858400000003e+15,1}'),
	(2, 219743494349515, 300000000, 1748858400000000, 1, 25, 25, 25, '{1.748858400000003e+15,25}'),
	(2, 219743494349515, 3600000000, 1748858400000000, 1, 25, 25, 25, '{1.748858400000003e+15,25}'),
	(2, 271907389934030, 300000000, 1748858400000000, 1, 100, 100, 100, '{1.748858400000003e+15,100}'),
	(2, 271907389934030, 3600000000, 1748858400000000, 1, 100, 100, 100, '{1.748858400000003e+15,100}');
INSERT INTO released_schema.history_samples VALUES
	(1748858400000000, 1, 144749868506564, 1),
	(1748858400000000, 25, 219743494349515, 1),
	(1748858400000000, 180, 12847800935427, 1),
	(1748858400000000, 100, 271907389934030, 1),
	(1748858400000003, 1, 144749868506564, 2),
	(1748858400000003, 25, 219743494349515, 2),
	(1748858400000003, 180, 12847800935427, 2),
	(1748858400000003, 100, 271907389934030, 2),
	(1748599200000000, 20, 219743494349515, 1),
	(1748849760000000, 30, 219743494349515, 1),
	(1748858400000007, 40, 219743494349515, 1),
	(1748859600000000, 70, 219743494349515, 1);
INSERT INTO released_schema.history_watermark VALUES
	(1748859300000000);
INSERT INTO released_schema.migrations VALUES
	('001-accounts'),
	('002-identities'),
	('003-nodes'),
	('004-sharing'),
	('005-history'),
	('006-alert-summaries'),
	('007-node-grants');
INSERT INTO released_schema.node_configs VALUES
	('326ca4c36202444d22b507', '2faOmycI_RVMeA_2jUmV47EXjisI_51CpBC7gMpz5Hg', '{"node_id":"326ca4c36202444d22b507","config_version":"2020-03-20","info":{"name":"ESP RainMaker Device","fw_version":"1.0","type":"Lightbulb","model":"led_light","project_name":"led_light","platform":"esp32"},"attributes":[{"name":"cmd-resp","value":"1"}],"devices":[{"name":"Light","type":"esp.device.lightbulb","primary":"Power","params":[{"name":"Name","type":"esp.param.name","data_type":"string","properties":["read","write"]},{"name":"Power","type":"esp.param.power","data_type":"bool","properties":["read","write"],"ui_type":"esp.ui.toggle"},{"name":"Brightness","type":"esp.param.brightness","data_type":"int","properties":["read","write"],"bounds":{"min":0,"max":100,"step":1},"ui_type":"esp.ui.slider"},{"name":"Hue","type":"esp.param.hue","data_type":"int","properties":["read","write"],"bounds":{"min":0,"max":360,"step":1},"ui_type":"esp.ui.hue-slider"},{"name":"Saturation","type":"esp.param.saturation","data_type":"int","properties":["read","write"],"bounds":{"min":0,"max":100,"step":1},"ui_type":"esp.ui.slider"}]}],"services":[{"name":"Time","type":"esp.service.time","params":[{"name":"TZ","type":"esp.param.tz","data_type":"string","properties":["read","write"]},{"name":"TZ-POSIX","type":"esp.param.tz_posix","data_type":"string","properties":["read","write"]}]},{"name":"Schedule","type":"esp.service.schedule","attributes":[{"name":"daylight_support","value":"yes"}],"params":[{"name":"Schedules","type":"esp.param.schedules","data_type":"array","properties":["read","write"],"bounds":{"max":10}}]},{"name":"Scenes","type":"esp.service.scenes","attributes":[{"name":"deactivation_support","value":"no"}],"params":[{"name":"Scenes","type":"esp.param.scenes","data_type":"array","properties":["read","write"],"bounds":{"max":10}}]},{"name":"System","type":"esp.service.system","params":[{"name":"Reboot","type":"esp.param.reboot","data_type":"bool","properties":["read","write"]},{"name":"Factory-Reset","type":"esp.param.factory-reset","data_type":"bool","properties":["read","write"]},{"name":"Wi-Fi-Reset","type":"esp.param.wifi-reset","data_type":"bool","properties":["read","write"]}]},{"name":"Local Control","type":"esp.service.local_control","params":[{"name":"POP","type":"esp.param.local_control_pop","data_type":"string","properties":["read"]},{"name":"Type","type":"esp.param.local_control_type","data_type":"int","properties":["read"]}]}]}'),
	('5ec26e90d5886b043bcd89', '2faOmycI_RVMeA_2jUmV47EXjisI_51CpBC7gMpz5Hg', '{"node_id":"5ec26e90d5886b043bcd89","config_version":"2020-03-20","info":{"name":"ESP RainMaker Device","fw_version":"1.0","type":"Lightbulb","model":"led_light","project_name":"led_light","platform":"esp32"},"attributes":[{"name":"cmd-resp","value":"1"}],"devices":[{"name":"Light","type":"esp.device.lightbulb","primary":"Power","params":[{"name":"Name","type":"esp.param.name","data_type":"string","properties":["read","write"]},{"name":"Power","type":"esp.param.power","data_type":"bool","properties":["read","write"],"ui_type":"esp.ui.toggle"},{"name":"Brightness","type":"esp.param.brightness","data_type":"int","properties":["read","write"],"bounds":{"min":0,"max":100,"step":1},"ui_type":"esp.ui.slider"},{"name":"Hue","type":"esp.param.hue","data_type":"int","properties":["read","write"],"bounds":{"min":0,"max":360,"step":1},"ui_type":"esp.ui.hue-slider"},{"name":"Saturation","type":"esp.param.saturation","data_type":"int","properties":["read","write"],"bounds":{"min":0,"max":100,"step":1},"ui_type":"esp.ui.slider"}]}],"services":[{"name":"Time","type":"esp.service.time","params":[{"name":"TZ","type":"esp.param.tz","data_type":"string","properties":["read","write"]},{"name":"TZ-POSIX","type":"esp.param.tz_posix","data_type":"string","properties":["read","write"]}]},{"name":"Schedule","type":"esp.service.schedule","attributes":[{"name":"daylight_support","value":"yes"}],"params":[{"name":"Schedules","type":"esp.param.schedules","data_type":"array","properties":["read","write"],"bounds":{"max":10}}]},{"name":"Scenes","type":"esp.service.scenes","attributes":[{"name":"deactivation_support","value":"no"}],"params":[{"name":"Scenes","type":"esp.param.scenes","data_type":"array","properties":["read","write"],"bounds":{"max":10}}]},{"name":"System","type":"esp.service.system","params":[{"name":"Reboot","type":"esp.param.reboot","data_type":"bool","properties":["read","write"]},{"name":"Factory-Reset","type":"esp.param.factory-reset","data_type":"bool","properties":["read","write"]},{"name":"Wi-Fi-Reset","type":"esp.param.wifi-reset","data_type":"bool","properties":["read","write"]}]},{"name":"Local Control","type":"esp.service.local_control","params":[{"name":"POP","type":"esp.param.local_control_pop","data_type":"string","properties":["read"]},{"name":"Type","type":"esp.param.local_control_type","data_type":"int","properties":["read"]}]}]}'),
	('c8718cc4db00e0a5cbe9d7', 'Lfk-kuZeKps-clLGwnsdUYGe0DPcz5Bky29kK2PP6p8', '{"node_id":"c8718cc4db00e0a5cbe9d7","config_version":"2020-03-20","info":{"name":"ESP RainMaker Device","fw_version":"1.2.0","type":"Lightbulb","model":"lamp"},"attributes":[{"name":"serial","value":"A-17"}],"devices":[{"name":"Light","type":"esp.device.lightbulb","primary":"Power","params":[{"name":"Name","data_type":"string","properties":["read","write"],"type":"esp.param.name"},{"name":"Power","data_type":"bool","properties":["read","write"],"type":"esp.param.power","ui_type":"esp.ui.toggle"},{"name":"Brightness","data_type":"int","properties":["read","write"],"bounds":{"min":0,"max":100,"step":1}},{"name":"Fade","data_type":"float","properties":["read","write"],"bounds":{"min":0,"max":2,"step":0.1}},{"name":"Mode","data_type":"string","properties":["read","write"],"valid_strs":["warm","cool"]},{"name":"Blink","data_type":"bool","properties":["read","write"],"ui_type":"esp.ui.trigger"},{"name":"Temperature","data_type":"float","properties":["read","time_series"]}]}],"services":[{"name":"Time","type":"esp.service.time","params":[{"name":"TZ","data_type":"string","properties":["read","write"],"type":"esp.param.tz"}]},{"name":"Schedule","type":"esp.service.schedule","params":[{"name":"Schedules","data_type":"array","properties":["read","write"],"type":"esp.param.schedules","bounds":{"max":3}}]},{"name":"Scenes","type":"esp.service.scenes","params":[{"name":"Scenes","data_type":"array","properties":["read","write"],"type":"esp.param.scenes","bounds":{"max":3}}]},{"name":"System","type":"esp.service.system","params":[{"name":"Reboot","data_type":"bool","properties":["read","write"],"type":"esp.param.reboot"},{"name":"Factory-Reset","data_type":"bool","properties":["read","write"],"type":"esp.param.factory-reset"}]},{"name":"Local Control","type":"esp.service.local_control","params":[{"name":"POP","data_type":"string","properties":["read"]}]}]}');
INSERT INTO released_schema.node_identities VALUES
	('326ca4c36202444d22b507', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '027C2DFAC27E', '-----BEGIN CERTIFICATE-----
MIIBojCCAUigAwIBAgIQaVHkwHLtUONDusmdGqhppzAKBggqhkjOPQQDAjArMSkw
JwYDVQQDEyBTbWFydCBEZXZpY2UgQ29udHJvbCBDQSBkZTk5ZmI1ODAgFw0yNTA2
MDExMDAwMDFaGA8yMTI1MDUwOTEwMDAwMVowITEfMB0GA1UEAxMWMzI2Y2E0YzM2
MjAyNDQ0ZDIyYjUwNzBZMBMGByqGSM49AgEGCCqGSM49AwEHA0IABPaloafo6u2h
3fSnvJsJFJVSGk7Jfjyu4p/KvfusJGnISw+Xbb4ha1Nfh2BNzwKIVUDwGdrseMTZ
pNRsBJJ+YTqjVjBUMAwGA1UdEwEB/wQCMAAwDgYDVR0PAQH/BAQDAgeAMB8GA1Ud
IwQYMBaAFHztA1DbyY2GwN4Wo50s+4hMU+ZyMBMGA1UdJQQMMAoGCCsGAQUFBwMC
MAoGCCqGSM49BAMCA0gAMEUCICeRRFCBkQLXS/3c2YXkMLK2EhR+iBizpIYvC55u
SoSUAiEA2YPbYE7hP7g58vtZM7afy8qoG4T9xOrhUdcd4KqQcbI=
-----END CERTIFICATE-----
', '7C:7A:6E:D5:B0:44:2C:50:82:7E:5B:65:E7:B1:7A:FF:0B:BB:7A:A5:E1:55:DF:C5:36:16:AE:78:26:16:D9:84', '2025-06-02 10:00:00+00', NULL),
	('5ec26e90d5886b043bcd89', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '021B45ED2E19', '-----BEGIN CERTIFICATE-----
MIICbTCCAhOgAwIBAgIQPUgqm75rtYICvcZOE8r0ejAKBggqhkjOPQQDAjArMSkw
JwYDVQQDEyBTbWFydCBEZXZpY2UgQ29udHJvbCBDQSBkZTk5ZmI1ODAgFw0yNTA2
MDExMDAwMDFaGA8yMTI1MDUwOTEwMDAwMVowITEfMB0GA1UEAxMWNWVjMjZlOTBk
NTg4NmIwNDNiY2Q4OTCCASIwDQYJKoZIhvcNAQEBBQADggEPADCCAQoCggEBAKhx
xZCktrKZWbbu4p7wKoK1yrqouwTQDhkij1L4EC6KnFrZASqLgLGk6vLjwJBrB/rf
AzhfBZ+1aI/Quh+TnkvaFjCwzqMsVtzLFfYgKbh8ma0Si3mYSZ1hiSVJIVGTmVa5
Bg82x0RKqwvyRmusS6Ro0v6xo8kWDnhkS1e8YbFlvhbRoBd5ZliKhEUEukrVlcrQ
YapFy+NQlrpdzldSEQ9SImOs2RjR7NZKAfuRIdosB9iDJ+YoK0oJL7ke+rATtWLr
L5graqTiZpMjpdWuk9ukPivmayUGkzKDVILTSFS01rBM4aIFTGe7aZUxCPNIbsFl
40b5EmTRrWBsU59OkR8CAwEAAaNWMFQwDAYDVR0TAQH/BAIwADAOBgNVHQ8BAf8E
BAMCB4AwHwYDVR0jBBgwFoAUfO0DUNvJjYbA3hajnSz7iExT5nIwEwYDVR0lBAww
CgYIKwYBBQUHAwIwCgYIKoZIzj0EAwIDSAAwRQIgOAgq/VSeDR9fF0pNJopT5RzK
CQ8Ztt8ekazyPZiwqdcCIQDQANbNGZmf7AFK0fhWH8qegBsYp/wamFwe95qQCqJX
IQ==
-----END CERTIFICATE-----
', '34:A8:ED:55:34:98:3E:8C:86:45:C8:B2:BF:D7:68:11:11:D7:26:EA:7B:8C:6E:62:6A:54:CC:A7:97:81:1E:C1', '2025-06-02 10:00:00+00', NULL),
	('c8718cc4db00e0a5cbe9d7', 'ff7ec883-33bd-4b9d-b255-530b6aee732c', 'D50CD6A50D8F', '-----BEGIN CERTIFICATE-----
MIIBpDCCAUmgAwIBAgIRAN6W5FUqfRRf0rmxp71EeqUwCgYIKoZIzj0EAwIwKzEp
MCcGA1UEAxMgU21hcnQgRGV2aWNlIENvbnRyb2wgQ0EgZGU5OWZiNTgwIBcNMjUw
NjAxMTAwMDAyWhgPMjEyNTA1MDkxMDAwMDJaMCExHzAdBgNVBAMTFmM4NzE4Y2M0
ZGIwMGUwYTVjYmU5ZDcwWTATBgcqhkjOPQIBBggqhkjOPQMBBwNCAATa078P8RjR
Z4R+Q/xRU6y4SxH82TtsIcf++YFEUxfVfAiMbwp+yJ6Z3cz3d/GRHQbBu0qG9mf3
gRXhl3IoVZQ4o1YwVDAMBgNVHRMBAf8EAjAAMA4GA1UdDwEB/wQEAwIHgDAfBgNV
HSMEGDAWgBR87QNQ28mNhsDeFqOdLPuITFPmcjATBgNVHSUEDDAKBggrBgEFBQcD
AjAKBggqhkjOPQQDAgNJADBGAiEAj1CmKuT1BhgdhwYvykrWr0MqXtwB12Iyi1VI
FMk/rBsCIQCYQLroTqsP9SQ55ANqIbIdY+28LO3n7FZ9EVgXqOdDBg==
-----END CERTIFICATE-----
', '1C:2E:D4:CD:77:EF:06:45:12:43:B2:C5:84:9F:9D:74:B2:92:81:16:CE:3C:95:CF:A0:56:EF:F4:97:F8:F3:5F', '2025-06-02 10:00:00+00', NULL);
INSERT INTO released_schema.node_states VALUES
	('326ca4c36202444d22b507', 1, 16, false, '2025-06-02 10:20:00+00', 244129748),
	('5ec26e90d5886b043bcd89', 2, 10, false, '2025-06-02 10:20:00+00', 244129748),
	('c8718cc4db00e0a5cbe9d7', 3, 5, false, '2025-06-02 10:00:00+00', 554065979);
INSERT INTO released_schema.notifications OVERRIDING SYSTEM VALUE VALUES
	('ec9c973c-f54a-49d7-bc43-dc1a5b24b7a6', 1, 'ff7ec883-33bd-4b9d-b255-530b6aee732c', 'shareRequest.received', 'Sharing request', 'owner@example.com wants to share Lamp with you.', NULL, '6e53bcfd-8ffc-4c8b-a6be-4fa2355c49ae', '2025-06-02 10:00:00+00', false),
	('74ae75de-487a-405f-861f-ad3631654002', 2, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'shareRequest.accepted', 'Sharing request accepted', 'guest@example.com accepted access to Lamp.', '326ca4c36202444d22b507', '6e53bcfd-8ffc-4c8b-a6be-4fa2355c49ae', '2025-06-02 10:00:00+00', false),
	('975bd20b-c200-4e61-8758-d52593b24a9a', 3, 'ff7ec883-33bd-4b9d-b255-530b6aee732c', 'shareRequest.received', 'Sharing request', 'owner@example.com wants to share Guest''s porch with you.', NULL, 'c8d0f43c-6269-4d5d-a400-38b9774f541f', '2025-06-02 10:00:00+00', false),
	('7c9b79b5-3ffc-4b58-ac46-ae794f6d6af7', 4, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'shareRequest.accepted', 'Sharing request accepted', 'guest@example.com accepted access to Guest''s porch.', '5ec26e90d5886b043bcd89', 'c8d0f43c-6269-4d5d-a400-38b9774f541f', '2025-06-02 10:00:00+00', false),
	('2f53277c-1678-4380-b639-3882ffa7af53', 5, 'c0ec476d-22be-4a74-98bd-84ffb9e0141a', 'shareRequest.received', 'Sharing request', 'owner@example.com wants to share Lamp with you.', NULL, 'e025f570-87ac-40f4-b8ec-fd030cf16fa5', '2025-06-02 10:00:00+00', false),
	('41bbba85-6b6e-4d81-a99a-6a8c60778e78', 7, 'c0ec476d-22be-4a74-98bd-84ffb9e0141a', 'shareRequest.received', 'Sharing request', 'owner@example.com wants to share Lamp with you.', NULL, '35d3ec2b-01ba-4b9b-b848-ffec42f96c44', '2025-06-02 10:00:00+00', false),
	('95f684a6-4d8a-4050-be89-42f6e3c5a091', 8, 'c0ec476d-22be-4a74-98bd-84ffb9e0141a', 'shareRequest.received', 'Transfer request', 'owner@example.com wants to make you the owner of Guest''s porch.', NULL, '7750bc1e-6c10-4718-880e-b09290579fcb', '2025-06-02 10:00:00+00', false),
	('46624bf9-5730-4687-a8cb-4834d158d994', 6, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'shareRequest.declined', 'Sharing request declined', 'buyer@example.com declined access to Lamp.', '326ca4c36202444d22b507', 'e025f570-87ac-40f4-b8ec-fd030cf16fa5', '2025-06-02 10:00:00+00', true),
	('211e283a-1398-4831-8f90-44400590bf96', 9, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'node.alert', 'Lamp', 'Too hot', '326ca4c36202444d22b507', NULL, '2025-06-02 10:20:00+00', false),
	('fc1cebeb-7c60-40da-8614-c7526e554042', 10, 'ff7ec883-33bd-4b9d-b255-530b6aee732c', 'node.alert', 'Lamp', 'Too hot', '326ca4c36202444d22b507', NULL, '2025-06-02 10:20:00+00', false),
	('2767701f-6522-4ee3-973d-bbe6f60ae609', 11, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'node.alert', 'Lamp', 'Cool again', '326ca4c36202444d22b507', NULL, '2025-06-02 10:20:00+00', false),
	('75b1158b-b5b4-41f3-a16f-82fcf56417b3', 12, 'ff7ec883-33bd-4b9d-b255-530b6aee732c', 'node.alert', 'Lamp', 'Cool again', '326ca4c36202444d22b507', NULL, '2025-06-02 10:20:00+00', false),
	('bf652850-1b46-468e-9869-1b329888c145', 13, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'node.alert', 'Lamp', 'Too hot', '326ca4c36202444d22b507', NULL, '2025-06-02 10:20:01+00', false),
	('2e7eae2a-be57-4ad2-9696-44b4fedabc0a', 14, 'ff7ec883-33bd-4b9d-b255-530b6aee732c', 'node.alert', 'Lamp', 'Too hot', '326ca4c36202444d22b507', NULL, '2025-06-02 10:20:01+00', false);
INSERT INTO released_schema.offline_alerts VALUES
	(1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', NULL);
INSERT INTO released_schema.offline_intervals VALUES
	(1, '2025-06-02 10:00:00+00', '2025-06-02 10:00:00+00'),
	(2, '2025-06-02 10:00:00+00', '2025-06-02 10:00:00+00'),
	(2, '2025-06-02 10:00:00+00', '2025-06-02 10:20:00+00'),
	(1, '2025-06-02 10:00:00+00', '2025-06-02 10:20:00+00');
INSERT INTO released_schema.ownerships OVERRIDING SYSTEM VALUE VALUES
	(1, '326ca4c36202444d22b507', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'Lamp', 'Café', '[["Light","Reading light"]]', '2025-06-02 10:00:00+00', NULL),
	(2, '5ec26e90d5886b043bcd89', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'Guest''s porch', NULL, '[]', '2025-06-02 10:00:00+00', NULL),
	(3, 'c8718cc4db00e0a5cbe9d7', 'ff7ec883-33bd-4b9d-b255-530b6aee732c', NULL, NULL, '[]', '2025-06-02 10:00:00+00', NULL);
INSERT INTO released_schema.param_values VALUES
	('326ca4c36202444d22b507', 2865680329101, 'false', 1748858400000),
	('326ca4c36202444d22b507', 12847800935427, '180', 1748858400000),
	('326ca4c36202444d22b507', 16989266081755, 'false', 1748858400000),
	('326ca4c36202444d22b507', 27184062590994, '""', 1748858400000),
	('326ca4c36202444d22b507', 57679807616796, '""', 1748858400000),
	('326ca4c36202444d22b507', 60680699021769, '2', 1748858400000),
	('326ca4c36202444d22b507', 95957873273372, '"07431c77"', 1748858400000),
	('326ca4c36202444d22b507', 144749868506564, 'true', 1748858400000),
	('326ca4c36202444d22b507', 158758113293473, 'false', 1748858400000),
	('326ca4c36202444d22b507', 271907389934030, '100', 1748858400000),
	('326ca4c36202444d22b507', 187343943105593, '"Reading light"', 1748858400000),
	('5ec26e90d5886b043bcd89', 2865680329101, 'false', 1748858400000),
	('5ec26e90d5886b043bcd89', 12847800935427, '180', 1748858400000),
	('5ec26e90d5886b043bcd89', 16989266081755, 'false', 1748858400000),
	('5ec26e90d5886b043bcd89', 27184062590994, '""', 1748858400000),
	('5ec26e90d5886b043bcd89', 57679807616796, '""', 1748858400000),
	('5ec26e90d5886b043bcd89', 60680699021769, '2', 1748858400000),
	('5ec26e90d5886b043bcd89', 95957873273372, '"08bfa600"', 1748858400000),
	('5ec26e90d5886b043bcd89', 144749868506564, 'true', 1748858400000),
	('5ec26e90d5886b043bcd89', 158758113293473, 'false', 1748858400000),
	('5ec26e90d5886b043bcd89', 187343943105593, '"Light"', 1748858400000),
	('5ec26e90d5886b043bcd89', 204326407884481, '[]', 1748858400000),
	('5ec26e90d5886b043bcd89', 219743494349515, '25', 1748858400000),
	('5ec26e90d5886b043bcd89', 271907389934030, '100', 1748858400000),
	('5ec26e90d5886b043bcd89', 257609365470523, '[{"name":"Movie night","id":"movie","action":{"Light":{"Brightness":5}}}]', 1748858400000),
	('326ca4c36202444d22b507', 257609365470523, '[{"name":"Movie night","id":"movie","action":{"Light":{"Brightness":15}}},{"name":"Off","id":"off","action":{"Light":{"Power":false}}}]', 1748858400000),
	('326ca4c36202444d22b507', 204326407884481, '[{"name":"Night","id":"night","enabled":true,"action":{"Light":{"Power":false}},"triggers":[{"m":1380,"d":127}]}]', 1748858400000),
	('c8718cc4db00e0a5cbe9d7', 95957873273372, '"local-secret"', 1748858400000),
	('c8718cc4db00e0a5cbe9d7', 144749868506564, 'false', 1748858400000),
	('c8718cc4db00e0a5cbe9d7', 187343943105593, '"Light"', 1748858400000),
	('c8718cc4db00e0a5cbe9d7', 204326407884481, '[]', 1748858400000),
	('c8718cc4db00e0a5cbe9d7', 219743494349515, '25', 1748858400000),
	('c8718cc4db00e0a5cbe9d7', 257609365470523, '[]', 1748858400000),
	('326ca4c36202444d22b507', 219743494349515, '70', 1748859600000);
INSERT INTO released_schema.param_writes VALUES
	('304cdbbf-e282-412e-8602-614772d97153', '326ca4c36202444d22b507', 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'Light', 'Name', '"Reading light"', 'applied', 554065979, '2025-06-02 10:00:00+00'),
	('f079fd5a-c350-437a-a7a7-7faaffa0b42f', '326ca4c36202444d22b507', 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'Scenes', 'Scenes', '[{"id":"movie","name":"Movie night","action":{"Light":{"Brightness":15}},"operation":"add"}]', 'applied', 554065979, '2025-06-02 10:00:00+00'),
	('30a106e6-b3d4-4cd5-b52c-d8db70872c4d', '5ec26e90d5886b043bcd89', 2, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'Scenes', 'Scenes', '[{"id":"movie","name":"Movie night","action":{"Light":{"Brightness":5}},"operation":"add"}]', 'applied', 554065979, '2025-06-02 10:00:00+00'),
	('fd70b269-b1b4-4854-80a6-4baf5e0f89c8', '326ca4c36202444d22b507', 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'Scenes', 'Scenes', '[{"id":"off","name":"Off","action":{"Light":{"Power":false}},"operation":"add"}]', 'applied', 554065979, '2025-06-02 10:00:00+00'),
	('b6870e0c-1c2d-4c59-9f41-d853381bf4ae', '326ca4c36202444d22b507', 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'Schedule', 'Schedules', '[{"id":"night","name":"Night","action":{"Light":{"Power":false}},"triggers":[{"m":1380,"d":127}],"operation":"add"}]', 'applied', 554065979, '2025-06-02 10:00:00+00'),
	('4e11b505-8958-4932-8a5b-db73af09e064', '326ca4c36202444d22b507', 1, 'ff7ec883-33bd-4b9d-b255-530b6aee732c', 'Light', 'Brightness', '40', 'applied', 554065979, '2025-06-02 10:00:00+00'),
	('2a680150-0b84-4fff-baab-576b05c069c5', '326ca4c36202444d22b507', 1, 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'Light', 'Brightness', '70', 'applied', 244129748, '2025-06-02 10:20:00+00');
INSERT INTO released_schema.push_tickets VALUES
	('98290496-7558-4fb7-a3fb-c98b6639e8d1', 'ExpoPushToken[guest]', '2025-06-02 10:20:00+00'),
	('d87ea1f4-247f-4c5b-b71d-f68d7403f995', 'ExpoPushToken[guest]', '2025-06-02 10:20:00+00'),
	('62072783-085a-452e-a947-23737f6fa19b', 'ExpoPushToken[guest]', '2025-06-02 10:20:01+00');
INSERT INTO released_schema.reported_secrets OVERRIDING SYSTEM VALUE VALUES
	(1, 'c8718cc4db00e0a5cbe9d7', 'kGxNDsj-dzUiZ8sUUhkkU2bYk7E6Uw2FJJoqZzBIMtI', true, '2025-06-02 10:10:00+00');
INSERT INTO released_schema.sessions VALUES
	('87517ddc-f2cc-455b-90bf-9e0bc9f19b67', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '\x962c294fae4418ec7ceac8eded7853b497dc3c12777ffc0b1933dd359e9e93be', NULL, NULL, '2025-06-02 10:00:00+00', '2025-06-02 10:00:00+00'),
	('412def7d-924f-4b3d-82ff-810c792752b7', 'c0ec476d-22be-4a74-98bd-84ffb9e0141a', '\x58523aa6b00a581fae735d749b8b9a42dbc828beb94bac3510f9d0be57e225bf', NULL, NULL, '2025-06-02 10:00:00+00', '2025-06-02 10:00:00+00'),
	('750f8fc0-7e03-41ac-8111-b5e136986bd0', 'ff7ec883-33bd-4b9d-b255-530b6aee732c', '\xea3f149f30b0b2afed8740ebe06a870b6d5cb73321fbcf033a2f197dbf7934f1', NULL, 'ExpoPushToken[guest]', '2025-06-02 10:00:00+00', '2025-06-02 10:00:00+00'),
	('7ca868fa-b6a5-43c4-9ec8-2b9757117c18', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', '\x4cf007f48ad3887e2629aad1cf5631903c777342f723ecd7da66531b58c7486a', NULL, NULL, '2025-06-02 10:20:01+00', '2025-06-02 10:20:01+00'),
	('5c8d3ee2-6a91-48b5-8ab7-0c3c2df6602d', 'ff7ec883-33bd-4b9d-b255-530b6aee732c', '\x17f452634e9a58390dff1d7cb93e7d0bd8ee44834bdc974850adca133f301f6b', NULL, NULL, '2025-06-02 10:20:01+00', '2025-06-02 10:20:01+00'),
	('3fb84870-950f-4745-839d-b76e8af3ccab', 'c0ec476d-22be-4a74-98bd-84ffb9e0141a', '\xf610d837c58b1ae2f2b804a0c631ed4c17a4eea55e6dbced927aacc093d73cc9', NULL, NULL, '2025-06-02 10:20:01+00', '2025-06-02 10:20:01+00');
INSERT INTO released_schema.share_requests OVERRIDING SYSTEM VALUE VALUES
	('6e53bcfd-8ffc-4c8b-a6be-4fa2355c49ae', 1, 'share', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'ff7ec883-33bd-4b9d-b255-530b6aee732c', '{326ca4c36202444d22b507}', '[{"id":"326ca4c36202444d22b507","name":"Lamp","deviceNames":["Reading light"]}]', 'control', NULL, 'accepted', '2025-06-02 10:00:00+00', '2025-06-09 10:00:00+00'),
	('c8d0f43c-6269-4d5d-a400-38b9774f541f', 2, 'share', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'ff7ec883-33bd-4b9d-b255-530b6aee732c', '{5ec26e90d5886b043bcd89}', '[{"id":"5ec26e90d5886b043bcd89","name":"Guest''s porch","deviceNames":["Light"]}]', 'view', '2025-07-02 10:00:00+00', 'accepted', '2025-06-02 10:00:00+00', '2025-06-09 10:00:00+00'),
	('e025f570-87ac-40f4-b8ec-fd030cf16fa5', 3, 'share', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c0ec476d-22be-4a74-98bd-84ffb9e0141a', '{326ca4c36202444d22b507}', '[{"id":"326ca4c36202444d22b507","name":"Lamp","deviceNames":["Reading light"]}]', 'control', NULL, 'declined', '2025-06-02 10:00:00+00', '2025-06-09 10:00:00+00'),
	('35d3ec2b-01ba-4b9b-b848-ffec42f96c44', 4, 'share', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c0ec476d-22be-4a74-98bd-84ffb9e0141a', '{326ca4c36202444d22b507}', '[{"id":"326ca4c36202444d22b507","name":"Lamp","deviceNames":["Reading light"]}]', 'control', NULL, 'pending', '2025-06-02 10:00:00+00', '2025-06-09 10:00:00+00'),
	('7750bc1e-6c10-4718-880e-b09290579fcb', 5, 'transfer', 'c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'c0ec476d-22be-4a74-98bd-84ffb9e0141a', '{5ec26e90d5886b043bcd89}', '[{"id":"5ec26e90d5886b043bcd89","name":"Guest''s porch","deviceNames":["Light"]}]', 'control', NULL, 'pending', '2025-06-02 10:00:00+00', '2025-06-09 10:00:00+00');
INSERT INTO released_schema.shares VALUES
	(1, 'ff7ec883-33bd-4b9d-b255-530b6aee732c', 'control', NULL),
	(2, 'ff7ec883-33bd-4b9d-b255-530b6aee732c', 'view', '2025-07-02 10:00:00+00');
INSERT INTO released_schema.users VALUES
	('c9be1fd7-8f25-48d1-bc8b-e4fbccb76b48', 'owner@example.com', '$argon2id$v=19$m=47104,t=1,p=1$9Qyi/idjTUKkxUPBvokluQ$CWNekpPUOTGWc8lp1rmBndc6l0OXPF42PGZwO9q9BGw', '2025-06-02 10:00:00+00'),
	('ff7ec883-33bd-4b9d-b255-530b6aee732c', 'guest@example.com', '$argon2id$v=19$m=47104,t=1,p=1$qBb5qvLPKBCEgJ8rsIG8Ag$qmc+QBatcx/29LPL6ZOn5uDiUW2VNRu65xoulj9i9ck', '2025-06-02 10:00:00+00'),
	('c0ec476d-22be-4a74-98bd-84ffb9e0141a', 'buyer@example.com', '$argon2id$v=19$m=47104,t=1,p=1$YHf6L42qMXDwxs0p1Xl/jg$Db0Eu3IQ1pi7y5B+SzNFyUJk3gE8bzKn3gWAp1ehhNU', '2025-06-02 10:00:00+00');
INSERT INTO released_schema.verification_codes OVERRIDING SYSTEM VALUE VALUES
	(1, 'owner@example.com', 'signUp', NULL, 1, '2025-06-02 10:00:00+00'),
	(2, 'guest@example.com', 'signUp', NULL, 1, '2025-06-02 10:00:00+00'),
	(3, 'buyer@example.com', 'signUp', NULL, 1, '2025-06-02 10:00:00+00'),
	(4, 'buyer@example.com', 'passwordReset', '\xbef0b024e06b54384acaeb7684c6ca4d303e7175511e36920f158d15f3141283', 0, '2025-06-02 10:20:00+00');
SELECT pg_catalog.setval('released_schema.activity_entry_ids', 27, true);
SELECT pg_catalog.setval('released_schema.notifications_sequence_number_seq', 14, true);
SELECT pg_catalog.setval('released_schema.ownerships_id_seq', 3, true);
SELECT pg_catalog.setval('released_schema.reported_secrets_id_seq', 1, true);
SELECT pg_catalog.setval('released_schema.share_requests_sequence_number_seq', 5, true);
SELECT pg_catalog.setval('released_schema.verification_codes_id_seq', 4, true);
ALTER TABLE ONLY released_schema.activity_entries
    ADD CONSTRAINT activity_entries_pkey PRIMARY KEY (ownership_id, id);
ALTER TABLE ONLY released_schema.alert_summaries
    ADD CONSTRAINT alert_summaries_pkey PRIMARY KEY (node_id);
ALTER TABLE ONLY released_schema.associations
    ADD CONSTRAINT associations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY released_schema.certificate_authority
    ADD CONSTRAINT certificate_authority_pkey PRIMARY KEY (is_singleton);
ALTER TABLE ONLY released_schema.history_aggregates
    ADD CONSTRAINT history_aggregates_pkey PRIMARY KEY (ownership_id, param_key, period_us, time_us);
ALTER TABLE ONLY released_schema.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (name);
ALTER TABLE ONLY released_schema.node_configs
    ADD CONSTRAINT node_configs_pkey PRIMARY KEY (node_id);
ALTER TABLE ONLY released_schema.node_identities
    ADD CONSTRAINT node_identities_certificate_fingerprint_key UNIQUE (certificate_fingerprint);
ALTER TABLE ONLY released_schema.node_identities
    ADD CONSTRAINT node_identities_claimant_user_id_mac_address_key UNIQUE (claimant_user_id, mac_address);
ALTER TABLE ONLY released_schema.node_identities
    ADD CONSTRAINT node_identities_pkey PRIMARY KEY (id);
ALTER TABLE ONLY released_schema.node_states
    ADD CONSTRAINT node_states_pkey PRIMARY KEY (node_id);
ALTER TABLE ONLY released_schema.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY released_schema.offline_alerts
    ADD CONSTRAINT offline_alerts_pkey PRIMARY KEY (ownership_id, user_id);
ALTER TABLE ONLY released_schema.ownerships
    ADD CONSTRAINT ownerships_pkey PRIMARY KEY (id);
ALTER TABLE ONLY released_schema.param_values
    ADD CONSTRAINT param_values_pkey PRIMARY KEY (node_id, param_key);
ALTER TABLE ONLY released_schema.param_writes
    ADD CONSTRAINT param_writes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY released_schema.push_tickets
    ADD CONSTRAINT push_tickets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY released_schema.reported_secrets
    ADD CONSTRAINT reported_secrets_pkey PRIMARY KEY (node_id, secret_hash);
ALTER TABLE ONLY released_schema.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY released_schema.sessions
    ADD CONSTRAINT sessions_push_token_key UNIQUE (push_token);
ALTER TABLE ONLY released_schema.sessions
    ADD CONSTRAINT sessions_refresh_token_hash_key UNIQUE (refresh_token_hash);
ALTER TABLE ONLY released_schema.share_requests
    ADD CONSTRAINT share_requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY released_schema.shares
    ADD CONSTRAINT shares_pkey PRIMARY KEY (ownership_id, user_id);
ALTER TABLE ONLY released_schema.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY released_schema.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY released_schema.verification_codes
    ADD CONSTRAINT verification_codes_pkey PRIMARY KEY (id);
CREATE INDEX activity_entries_actor_user_id_id_idx ON released_schema.activity_entries USING btree (actor_user_id, id) WHERE (actor_user_id <> primary_user_id);
CREATE INDEX activity_entries_actor_user_id_ownership_id_id_idx ON released_schema.activity_entries USING btree (actor_user_id, ownership_id, id) WHERE (actor_user_id <> primary_user_id);
CREATE INDEX activity_entries_primary_user_id_id_idx ON released_schema.activity_entries USING btree (primary_user_id, id);
CREATE INDEX associations_node_id_idx ON released_schema.associations USING btree (node_id) WHERE (status = 'pending'::text);
CREATE INDEX history_samples_ownership_id_param_key_time_us_value_idx ON released_schema.history_samples USING btree (ownership_id, param_key, time_us) INCLUDE (value);
CREATE INDEX notifications_user_id_sequence_number_idx ON released_schema.notifications USING btree (user_id, sequence_number);
CREATE INDEX offline_alerts_user_id_idx ON released_schema.offline_alerts USING btree (user_id);
CREATE INDEX offline_intervals_ownership_id_end_time_idx ON released_schema.offline_intervals USING btree (ownership_id, end_time);
CREATE UNIQUE INDEX ownerships_node_id_idx ON released_schema.ownerships USING btree (node_id) WHERE (retained_until IS NULL);
CREATE INDEX ownerships_primary_user_id_node_id_idx ON released_schema.ownerships USING btree (primary_user_id, node_id);
CREATE INDEX ownerships_retained_until_idx ON released_schema.ownerships USING btree (retained_until) WHERE (retained_until IS NOT NULL);
CREATE INDEX param_writes_created_at_idx ON released_schema.param_writes USING btree (created_at) WHERE (status = 'pending'::text);
CREATE INDEX param_writes_ownership_id_idx ON released_schema.param_writes USING btree (ownership_id);
CREATE INDEX sessions_user_id_idx ON released_schema.sessions USING btree (user_id);
CREATE INDEX share_requests_expires_at_idx ON released_schema.share_requests USING btree (expires_at) WHERE (status = 'pending'::text);
CREATE INDEX share_requests_from_user_id_idx ON released_schema.share_requests USING btree (from_user_id);
CREATE INDEX share_requests_node_ids_idx ON released_schema.share_requests USING gin (node_ids) WHERE (status = 'pending'::text);
CREATE INDEX share_requests_to_user_id_idx ON released_schema.share_requests USING btree (to_user_id);
CREATE INDEX shares_access_expires_at_idx ON released_schema.shares USING btree (access_expires_at) WHERE (access_expires_at IS NOT NULL);
CREATE INDEX shares_user_id_idx ON released_schema.shares USING btree (user_id);
CREATE INDEX verification_codes_email_purpose_idx ON released_schema.verification_codes USING btree (email, purpose);
ALTER TABLE ONLY released_schema.activity_entries
    ADD CONSTRAINT activity_entries_ownership_id_fkey FOREIGN KEY (ownership_id) REFERENCES released_schema.ownerships(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.alert_summaries
    ADD CONSTRAINT alert_summaries_node_id_fkey FOREIGN KEY (node_id) REFERENCES released_schema.node_states(node_id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.associations
    ADD CONSTRAINT associations_user_id_fkey FOREIGN KEY (user_id) REFERENCES released_schema.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.history_aggregates
    ADD CONSTRAINT history_aggregates_ownership_id_fkey FOREIGN KEY (ownership_id) REFERENCES released_schema.ownerships(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.node_configs
    ADD CONSTRAINT node_configs_node_id_fkey FOREIGN KEY (node_id) REFERENCES released_schema.node_states(node_id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.node_identities
    ADD CONSTRAINT node_identities_claimant_user_id_fkey FOREIGN KEY (claimant_user_id) REFERENCES released_schema.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY released_schema.node_states
    ADD CONSTRAINT node_states_node_id_fkey FOREIGN KEY (node_id) REFERENCES released_schema.node_identities(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES released_schema.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.offline_alerts
    ADD CONSTRAINT offline_alerts_ownership_id_fkey FOREIGN KEY (ownership_id) REFERENCES released_schema.ownerships(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.offline_alerts
    ADD CONSTRAINT offline_alerts_user_id_fkey FOREIGN KEY (user_id) REFERENCES released_schema.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.offline_intervals
    ADD CONSTRAINT offline_intervals_ownership_id_fkey FOREIGN KEY (ownership_id) REFERENCES released_schema.ownerships(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.ownerships
    ADD CONSTRAINT ownerships_node_id_fkey FOREIGN KEY (node_id) REFERENCES released_schema.node_states(node_id);
ALTER TABLE ONLY released_schema.ownerships
    ADD CONSTRAINT ownerships_primary_user_id_fkey FOREIGN KEY (primary_user_id) REFERENCES released_schema.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY released_schema.param_values
    ADD CONSTRAINT param_values_node_id_fkey FOREIGN KEY (node_id) REFERENCES released_schema.node_states(node_id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.param_writes
    ADD CONSTRAINT param_writes_ownership_id_fkey FOREIGN KEY (ownership_id) REFERENCES released_schema.ownerships(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.reported_secrets
    ADD CONSTRAINT reported_secrets_node_id_fkey FOREIGN KEY (node_id) REFERENCES released_schema.node_states(node_id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES released_schema.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.share_requests
    ADD CONSTRAINT share_requests_from_user_id_fkey FOREIGN KEY (from_user_id) REFERENCES released_schema.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.share_requests
    ADD CONSTRAINT share_requests_to_user_id_fkey FOREIGN KEY (to_user_id) REFERENCES released_schema.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.shares
    ADD CONSTRAINT shares_ownership_id_fkey FOREIGN KEY (ownership_id) REFERENCES released_schema.ownerships(id) ON DELETE CASCADE;
ALTER TABLE ONLY released_schema.shares
    ADD CONSTRAINT shares_user_id_fkey FOREIGN KEY (user_id) REFERENCES released_schema.users(id) ON DELETE CASCADE;
