import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // Each trigger writes only the columns of its own table, so concurrent changes cannot undo each
  // other. The deferred ones run after that of the identity, which inserts the row. The search texts
  // are a table of their own to keep presence changes out of the GIN index, and pg_trgm is avoided
  // because not every role may create an extension.
  await sql`
    create table fleet_nodes (
      node_id text collate "C" primary key references node_identities on delete cascade,
      mac_address text,
      has_certificate boolean not null,
      is_revoked boolean not null,
      owner_email text,
      given_name text,
      given_device_names jsonb,
      is_online boolean not null default false,
      online_changed_at timestamptz,
      is_config_copied boolean not null default true,
      default_name text,
      only_device_name text,
      model text not null default '',
      fw_version text not null default '',
      name text not null generated always as
        (coalesce(given_name, given_device_names ->> only_device_name, default_name, '')) stored,
      sort_key text collate "C" not null generated always as
        (lower(coalesce(given_name, given_device_names ->> only_device_name, default_name, '~'))) stored
    );
    create index on fleet_nodes (sort_key, node_id);
    create index on fleet_nodes (is_online, sort_key, node_id);
    create index on fleet_nodes (model, sort_key, node_id);
    create index on fleet_nodes (fw_version, sort_key, node_id);
    create index on fleet_nodes (node_id) where not is_config_copied;

    create function list_trigrams(source text) returns integer[]
    language plpgsql immutable strict parallel safe cost 200 as $$
    declare trigrams integer[] := '{}';
    begin
      for start_index in 1 .. length(source) - 2 loop
        trigrams[start_index] := hashtext(substr(source, start_index, 3));
      end loop;
      return trigrams;
    end $$;

    create table fleet_search_texts (
      node_id text collate "C" references fleet_nodes on delete cascade,
      search_text text not null,
      primary key (node_id) include (search_text)
    );

    create function copy_fleet_search_text() returns trigger language plpgsql as $$
    begin
      insert into fleet_search_texts as texts values (new.node_id, lower(concat_ws(
        ' ', new.name, new.owner_email, new.mac_address, new.node_id collate "default")))
      on conflict (node_id) do update set search_text = excluded.search_text
      where texts.search_text <> excluded.search_text;
      return null;
    end $$;
    create trigger copy_search_text
    after insert or update of owner_email, given_name, given_device_names, default_name on fleet_nodes
    for each row execute function copy_fleet_search_text();

    create function copy_fleet_identity() returns trigger language plpgsql as $$
    begin
      insert into fleet_nodes (node_id, mac_address, has_certificate, is_revoked)
      values (new.id, new.mac_address, new.certificate_pem is not null, new.revoked_at is not null)
      on conflict (node_id) do update
      set has_certificate = excluded.has_certificate, is_revoked = excluded.is_revoked;
      return null;
    end $$;
    create trigger copy_to_fleet after insert or update of certificate_pem, revoked_at on node_identities
    for each row execute function copy_fleet_identity();

    create function copy_fleet_ownership() returns trigger language plpgsql as $$
    begin
      update fleet_nodes set (owner_email, given_name, given_device_names) = (
        select email, ownerships.name, (
          -- A device's name can hold a NUL or a lone surrogate, which text and jsonb cannot.
          select jsonb_object_agg(pair ->> 0, pair ->> 1) from json_array_elements(
            regexp_replace(device_names::text, '\\\\u(0000|d[89a-f]..)', '\\\\ufffd', 'g')::json
          ) as pair
        )
        from ownerships join users on users.id = primary_user_id
        where ownerships.node_id = new.node_id and retained_until is null
      ) where node_id = new.node_id;
      return null;
    end $$;
    create constraint trigger copy_to_fleet
    after insert or update of primary_user_id, name, device_names, retained_until on ownerships
    initially deferred for each row execute function copy_fleet_ownership();

    create function copy_fleet_presence() returns trigger language plpgsql as $$
    begin
      update fleet_nodes set is_online = new.is_online, online_changed_at = new.online_changed_at
      where node_id = new.node_id;
      return null;
    end $$;
    create constraint trigger copy_to_fleet
    after insert or update of is_online, online_changed_at on node_states
    initially deferred for each row execute function copy_fleet_presence();

    set constraints all immediate;
    update node_identities set revoked_at = revoked_at;
    update ownerships set name = name where retained_until is null;
    update node_states set is_online = is_online;
    update fleet_nodes set is_config_copied = false where node_id in (select node_id from node_configs);

    create index fleet_search_trigrams on fleet_search_texts
    using gin (list_trigrams(search_text)) with (gin_pending_list_limit = 256);
  `.execute(database);
}
