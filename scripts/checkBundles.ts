// Exports the release bundles, and checks what went into them.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { before, test } from 'node:test';
import { expo } from './run';

const OUTPUT = '.cache/export';
const IOS_LIMIT_BYTES = 5_000_000;

function exported(platform: string, ending: string): string {
  const folder = `${OUTPUT}/_expo/static/js/${platform}`;
  return `${folder}/${readdirSync(folder).find((name) => name.endsWith(ending))}`;
}

before(() => expo(`export --platform ios --platform android --source-maps --output-dir ${OUTPUT}`));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the app and nothing from dev/`, () => {
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(exported(platform, '.map'), 'utf8'),
    );
    const own = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(own.some((source) => source.endsWith('/TodayTab.tsx')));
    assert.deepEqual(
      own.filter((source) => /^\/?dev\/|__tests__/.test(source)),
      [],
    );
  });
}

test('the iOS bundle is at most 5.0 MB', (context) => {
  const { size } = statSync(exported('ios', '.hbc'));
  context.diagnostic(`${(size / 1e6).toFixed(2)} MB`);
  assert.ok(size <= IOS_LIMIT_BYTES);
});
