// Exports the production entry for both phone platforms and fails if a bundle holds development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /client\/(dev|tests)\/|node_modules\/(maplibre-gl|html-to-image|react-native-web)\//;
/** Its absence would mean that source paths have a form which `FORBIDDEN_SOURCE` cannot match. */
const REQUIRED_SOURCE = 'client/src/adapters/nativePorts.ts';

const clientDirectory = path.dirname(import.meta.dirname);

function listBundleSources(platform) {
  const bundleDirectory = path.join(clientDirectory, 'dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

const exportFlags = ['--source-maps', ...PLATFORMS.map((platform) => `--platform=${platform}`)];
// The Hermes compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') exportFlags.push('--no-bytecode');
execFileSync('npx', ['expo', 'export', ...exportFlags], { cwd: clientDirectory, stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.some((source) => source.endsWith(REQUIRED_SOURCE))) {
    throw new Error(`${platform} bundle lacks ${REQUIRED_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${platform} bundle holds development code:\n${forbiddenSources.join('\n')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
