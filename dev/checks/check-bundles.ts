import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const CLIENT_DIRECTORY = fileURLToPath(new URL('../../client', import.meta.url));
const OUTPUT_DIRECTORY = join(CLIENT_DIRECTORY, 'dist');
const MAX_ANDROID_BUNDLE_BYTES = 5_500_000;
const UNSHIPPED_SOURCE = /^\/(dev|test|bench|server)\/|\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

function checkBundle(platform: string, bundlePath: string) {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/client/index.ts'))
    throw new Error(`The ${platform} source map does not list /client/index.ts`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unshippedSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);

  const { size } = statSync(join(OUTPUT_DIRECTORY, bundlePath));
  console.log(`${platform}: ${size} bytes from ${sources.length} sources, none from dev/`);
  if (platform === 'android' && size > MAX_ANDROID_BUNDLE_BYTES)
    throw new Error(`The android bundle exceeds ${MAX_ANDROID_BUNDLE_BYTES} bytes`);
}

// The Hermes compiler has no Linux build for Arm.
const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync('npx', ['expo', 'export', '-p', 'android', '-p', 'ios', '--source-maps', ...bytecodeArgs], {
  cwd: CLIENT_DIRECTORY,
  stdio: ['ignore', 'ignore', 'inherit'],
});
for (const [platform, { bundle }] of Object.entries(readJson<ExportMetadata>('metadata.json').fileMetadata))
  checkBundle(platform, bundle);
