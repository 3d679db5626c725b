import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { bundlePath } from '../bundles';

for (const platform of ['web', 'ios', 'android'] as const) {
  test(`the ${platform} bundle holds the app, and no stand-in or sample`, () => {
    const { sources } = JSON.parse(readFileSync(`${bundlePath(platform)}.map`, 'utf8')) as {
      sources: string[];
    };
    expect(sources).toContain('/src/services/deviceServices.ts');
    expect(sources.filter((source) => /^\/(test|dev)\/|^\/src\/.*__tests__/.test(source))).toEqual([]);
  });
}
