import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Usage: tsx check-bundles.ts DIRECTORY, on the output of `expo export --source-maps`.

const PRODUCT_SOURCE_PATTERN = /node_modules\/|apps\/mobile\/|packages\/core\/|^\0|^__prelude__$/;

function listSources(directory) {
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => {
      const sourceMap = JSON.parse(readFileSync(join(directory, name), 'utf8'));
      return sourceMap.sources ?? sourceMap.sections.flatMap(({ map }) => map.sources);
    });
}

for (const platform of ['ios', 'android', 'web']) {
  const sources = listSources(join(process.argv[2], '_expo/static/js', platform));
  assert(
    sources.some((source) => source.endsWith('http-services.ts')),
    `The ${platform} bundle lacks the HTTP services`,
  );
  assert.deepEqual(
    sources.filter((source) => !PRODUCT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
