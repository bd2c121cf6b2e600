import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Metafile } from 'esbuild';

type Dependencies = Record<string, string>;

interface Manifest {
  name: string;
  version: string;
  description: string;
  engines: Record<string, string>;
  scripts: Record<string, string>;
  overrides: Dependencies;
}

interface LockedPackage {
  version: string;
  dependencies?: Dependencies;
  optionalDependencies?: Dependencies;
  peerDependencies?: Dependencies;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

type PackagesByPath = Record<string, LockedPackage>;

async function readJson<Content>(path: string): Promise<Content> {
  return JSON.parse(await readFile(path, 'utf8')) as Content;
}

/** Finds the package that `require(name)` loads in the package at `importerPath`. */
function resolvePackage(packages: PackagesByPath, importerPath: string, name: string) {
  const segments = importerPath.split('/');
  for (let length = segments.length; length >= 0; length--) {
    const path = [...segments.slice(0, length), 'node_modules', name].join('/');
    const lockedPackage = packages[path];
    if (lockedPackage) return { path, lockedPackage };
  }
  throw new Error(`Lockfile lacks a package: name=${name}, importerPath=${importerPath}`);
}

function listRequiredNames(lockedPackage: LockedPackage): string[] {
  const { dependencies, optionalDependencies, peerDependencies = {} } = lockedPackage;
  const peerNames = Object.keys(peerDependencies).filter(
    (name) => !lockedPackage.peerDependenciesMeta?.[name]?.optional,
  );
  return [...Object.keys({ ...dependencies, ...optionalDependencies }), ...peerNames];
}

/** Selects the server's dependencies in `names`, and all that they need. */
function selectPackages(packages: PackagesByPath, names: string[]) {
  const selectedPackages: PackagesByPath = {};
  function addPackage(importerPath: string, name: string): string {
    const { path, lockedPackage } = resolvePackage(packages, importerPath, name);
    if (!path.startsWith('node_modules/')) throw new Error(`Package is not hoisted: path=${path}`);
    if (!(path in selectedPackages)) {
      selectedPackages[path] = lockedPackage;
      for (const requiredName of listRequiredNames(lockedPackage)) addPackage(path, requiredName);
    }
    return lockedPackage.version;
  }
  const dependencies = Object.fromEntries(
    names.map((name) => [name, addPackage('apps/server', name)]),
  );
  return { dependencies, selectedPackages };
}

/**
 * Builds the archive's package.json and lockfile. They hold the packages that the server's bundle
 * imports, in the versions of the project's lockfile, so packaging needs no registry.
 */
export async function buildRuntimeManifest(projectDirectory: string, metafilePath: string) {
  const { name, version, description, engines, scripts, overrides } = await readJson<Manifest>(
    join(projectDirectory, 'package.json'),
  );
  const { packages } = await readJson<{ packages: PackagesByPath }>(
    join(projectDirectory, 'package-lock.json'),
  );
  const externalPaths = Object.values((await readJson<Metafile>(metafilePath)).outputs)
    .flatMap(({ imports }) => imports)
    .filter(({ external }) => external)
    .map(({ path }) => `${path}/`);
  // The other external paths are Node's modules and the optional addons of bundled packages.
  const names = Object.keys(packages['apps/server']?.dependencies ?? {}).filter((packageName) =>
    externalPaths.some((path) => path.startsWith(`${packageName}/`)),
  );
  const { dependencies, selectedPackages } = selectPackages(packages, names);
  return {
    manifest: {
      name,
      version,
      description,
      private: true,
      type: 'module',
      engines,
      scripts: {
        start: scripts.start,
        cli: 'node apps/server/dist/cli.js',
        connector: scripts.connector,
      },
      dependencies,
      overrides,
    },
    lockfile: {
      name,
      version,
      lockfileVersion: 3,
      requires: true,
      packages: { '': { name, version, dependencies, engines }, ...selectedPackages },
    },
  };
}
