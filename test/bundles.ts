import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** The production bundle that `build:web` or `build:phones` wrote. */
export function bundlePath(platform: 'web' | 'ios' | 'android') {
  const folder = join(platform === 'web' ? 'dist' : 'build/phones', '_expo/static/js', platform);
  return join(
    folder,
    readdirSync(folder).find((name) => name.startsWith('index-') && !name.endsWith('.map')) ?? 'index',
  );
}
