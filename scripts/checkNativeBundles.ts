/** Fails unless both native bundles exist and contain nothing from dev/, test/ or scripts/. */

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORY = 'dist/native/_expo/static/js';
const FORBIDDEN_SOURCE = /^\/?(?:dev|test|scripts)\//;

function listBundledSources(platform: string): string[] {
  const directory = join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as {
        sources: string[];
      };
      return sourceMap.sources.map((source) => source.replace(process.cwd(), ''));
    });
}

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /app/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or scripts/`);
}
