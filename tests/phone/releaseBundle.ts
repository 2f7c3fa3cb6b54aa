import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createOutputDirectory, PROJECT_ROOT, runReactNativeCli } from './reactNativeCli';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface ReleaseBundle {
  filePath: string;
  /** `path` is relative to the project root, with forward slashes. */
  modules: { path: string; source: string }[];
}

/** Runs Metro with the options that Gradle and Xcode pass for a Hermes release build. */
export function buildReleaseBundle(platform: string): ReleaseBundle {
  const filePath = path.join(createOutputDirectory(platform), 'index.bundle');
  const sourceMapPath = `${filePath}.map`;
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${filePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  const { sources, sourcesContent } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modules = sources.map((sourcePath: string, index: number) => ({
    path: path.relative(PROJECT_ROOT, sourcePath).replaceAll(path.sep, '/'),
    source: sourcesContent[index],
  }));
  return { filePath, modules };
}

/** Returns the path of the bytecode file, and throws if the compiler rejects the bundle. */
export function compileBytecode(bundle: ReleaseBundle): string {
  const bytecodePath = `${bundle.filePath}.hbc`;
  execFileSync(
    path.join(
      PROJECT_ROOT,
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform]!,
    ),
    ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundle.filePath],
  );
  return bytecodePath;
}
