import { readdirSync, readFileSync } from 'node:fs';

const RELEASES_URL = new URL('releases/', import.meta.url);

export function listReleaseVersions() {
  return readdirSync(RELEASES_URL);
}

export function readReleaseFile(version: string, name: 'dump.sql' | 'recording.json') {
  return readFileSync(new URL(`${version}/${name}`, RELEASES_URL), 'utf8');
}
