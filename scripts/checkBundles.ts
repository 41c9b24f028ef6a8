/** Builds the iOS and Android bundles and checks what they hold. It needs no native SDK. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'] as const;
const STAND_IN_SOURCE = /^\/?(dev|test)\/|^(?!.*node_modules).*\/__tests__\//;

type PlatformName = (typeof PLATFORMS)[number];

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

interface Bundle extends SourceMap {
  platform: PlatformName;
  sizeBytes: number;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function exportBundles(projectDirectory: string): Bundle[] {
  const outputDirectory = path.join(projectDirectory, 'dist/native');
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const { fileMetadata } = readJson<{ fileMetadata: Record<PlatformName, { bundle: string }> }>(
    path.join(outputDirectory, 'metadata.json'),
  );
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    return { platform, sizeBytes: statSync(bundlePath).size, ...readJson<SourceMap>(`${bundlePath}.map`) };
  });
}

/** With a wrong Tailwind configuration the browser preview looks right, while a phone has no styles. */
function assertHasStyles({ platform, sourcesContent }: Bundle): void {
  if (
    !sourcesContent.some((source) => source?.includes('injectData(') && source.includes('"rounded-card"'))
  ) {
    throw new Error(`the ${platform} bundle does not pass the compiled classes to injectData`);
  }
}

function assertHasNoStandIns({ platform, sources }: Bundle): void {
  const standIns = sources.filter((source) => STAND_IN_SOURCE.test(source));
  if (standIns.length > 0) throw new Error(`the ${platform} bundle holds ${standIns.join(', ')}`);
}

/** The dev bundle holds stand-ins by design, so it proves that `STAND_IN_SOURCE` can match. */
function assertHasStandIns({ platform, sources }: Bundle): void {
  if (!sources.some((source) => STAND_IN_SOURCE.test(source))) {
    throw new Error(`STAND_IN_SOURCE matches no source of the ${platform} dev bundle`);
  }
}

for (const bundle of exportBundles(ROOT_DIRECTORY)) {
  assertHasStyles(bundle);
  assertHasNoStandIns(bundle);
  console.log(
    `${bundle.platform} release bundle: ${(bundle.sizeBytes / 1e6).toFixed(2)} MB, styled, no stand-ins`,
  );
}
for (const bundle of exportBundles(path.join(ROOT_DIRECTORY, 'dev'))) {
  assertHasStyles(bundle);
  assertHasStandIns(bundle);
  console.log(`${bundle.platform} dev bundle: styled`);
}
