import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** The parts of an entry in `react-native config` that the checks read. */
interface LinkedLibrary {
  name: string;
  root: string;
  platforms: {
    android: { sourceDir: string; packageInstance: string } | null;
    ios: { podspecPath: string } | null;
  };
}

/** Returns the command's standard output, and throws if it fails. */
export function runReactNativeCli(...cliArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js'), ...cliArguments],
    // Jest sets NODE_ENV to "test", which a real build never has.
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, NODE_ENV: undefined },
    },
  );
}

export function listLinkedLibraries(): LinkedLibrary[] {
  return Object.values(JSON.parse(runReactNativeCli('config')).dependencies);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

/** Returns an empty directory under build/phone, which stays for inspection after the run. */
export function createOutputDirectory(name: string): string {
  const directory = path.join(PROJECT_ROOT, 'build/phone', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}
