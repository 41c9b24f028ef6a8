/** Builds the iOS and Android bundles and checks what they hold. It needs no native SDK. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '..');
const DEV_DIRECTORY = path.join(APP_DIRECTORY, 'dev');
const PLATFORMS = ['ios', 'android'] as const;
const STAND_IN_SOURCE = /^\/(dev|test)\/|^\/(app|components|src)\/.*__tests__\//;
/** Minified code has one module a line. */
const STYLE_INJECTION = /injectData\)?\(\{.*["']rounded-card["']/;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

/** Returns the path of each platform's bundle. */
function exportBundles(projectDirectory: string, options: string[]): string[] {
  const outputDirectory = path.join(projectDirectory, 'dist/native');
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platformOptions, ...options, '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  return PLATFORMS.map((platform) => path.join(outputDirectory, fileMetadata[platform].bundle));
}

/** With a wrong Tailwind configuration the browser preview looks right, while a phone has no styles. */
function assertHasStyles(bundlePath: string): void {
  if (!STYLE_INJECTION.test(readFileSync(bundlePath, 'utf8'))) {
    throw new Error(`${bundlePath} does not pass the compiled classes to injectData`);
  }
}

function listStandIns(bundlePath: string): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return sources.filter((source) => STAND_IN_SOURCE.test(source));
}

for (const bundlePath of exportBundles(APP_DIRECTORY, ['--no-bytecode', '--source-maps'])) {
  assertHasStyles(bundlePath);
  const standIns = listStandIns(bundlePath);
  if (standIns.length > 0) throw new Error(`${bundlePath} holds ${standIns.join(', ')}`);
}
console.log('The release bundles have their styles and no stand-in.');

for (const bundlePath of exportBundles(DEV_DIRECTORY, ['--no-bytecode', '--source-maps'])) {
  assertHasStyles(bundlePath);
  // The dev bundles hold stand-ins by design, which proves that the check above can fail.
  if (listStandIns(bundlePath).length === 0)
    throw new Error(`STAND_IN_SOURCE matches nothing in ${bundlePath}`);
}
console.log('The dev bundles have their styles.');

exportBundles(APP_DIRECTORY, []).forEach((bundlePath, index) => {
  console.log(`Hermes bytecode, ${PLATFORMS[index]}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB`);
});
