import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { getErrorMessage } from '../../platform/errors';
import { CommandError } from '../command-context';

interface Part {
  manifest: string;
  labelSheet: string;
}

function getPartPaths(directory: string, partNumber: number): Part {
  const suffix = partNumber === 1 ? '' : `-${partNumber}`;
  return {
    manifest: join(directory, `manifest${suffix}.csv`),
    labelSheet: join(directory, `labels${suffix}.html`),
  };
}

/** Flushed, because after a power loss a renamed file could otherwise be empty. */
function writePrivateFile(path: string, content: string | Buffer): Promise<void> {
  return writeFile(path, content, { mode: 0o600, flush: true });
}

/** Returns false if `path` exists. */
function reservePath(path: string): boolean {
  try {
    writeFileSync(path, '', { flag: 'wx' });
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') return false;
    throw error;
  }
}

/** Like `Promise.all`, but rejects only when no write is left to race with the cleanup. */
export async function settleAll<Result>(promises: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

/** Collects a run's files in a hidden directory, so that only complete ones get their names. */
export class StagedOutput {
  private partCount = 0;

  private constructor(
    private readonly outputDirectory: string,
    readonly stagingDirectory: string,
  ) {}

  static async createInDirectory(outputDirectory: string): Promise<StagedOutput> {
    try {
      await mkdir(outputDirectory, { recursive: true });
      const stagingDirectory = await mkdtemp(resolve(outputDirectory, '.incomplete-'));
      return new StagedOutput(resolve(outputDirectory), stagingDirectory);
    } catch (error) {
      throw new CommandError(`--output-directory is not writable: ${getErrorMessage(error)}`);
    }
  }

  async stageNode(nodeId: string, files: Record<string, string | Buffer>): Promise<void> {
    const directory = join(this.stagingDirectory, nodeId);
    await mkdir(directory, { mode: 0o700 });
    await settleAll(
      Object.entries(files).map(([name, data]) => writePrivateFile(join(directory, name), data)),
    );
  }

  async stagePart({ manifest, labelSheet }: Part): Promise<void> {
    this.partCount += 1;
    const paths = getPartPaths(this.stagingDirectory, this.partCount);
    await writePrivateFile(paths.manifest, manifest);
    await writePrivateFile(paths.labelSheet, labelSheet);
  }

  /** Returns the node's directory. */
  publishNode(nodeId: string): string {
    const directory = join(this.outputDirectory, nodeId);
    renameSync(join(this.stagingDirectory, nodeId), directory);
    return directory;
  }

  /** Gives each part a number that no earlier or concurrent run has, and returns the paths. */
  publishParts(): Part[] {
    return Array.from({ length: this.partCount }, (_value, index) => {
      const source = getPartPaths(this.stagingDirectory, index + 1);
      const target = this.reservePartPaths();
      renameSync(source.labelSheet, target.labelSheet);
      renameSync(source.manifest, target.manifest);
      return target;
    });
  }

  removeStagingDirectory(): Promise<void> {
    return rm(this.stagingDirectory, { recursive: true, force: true });
  }

  private reservePartPaths(): Part {
    for (let partNumber = 1; ; partNumber += 1) {
      const paths = getPartPaths(this.outputDirectory, partNumber);
      if (!existsSync(paths.manifest) && reservePath(paths.labelSheet)) return paths;
    }
  }
}
