import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const PAGE = path.join(__dirname, 'page');
const ICON_FONT =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

interface PageFile {
  type: string;
  body: string | Buffer;
}

const asIs = (type: string, file: string): PageFile => ({
  type,
  body: readFileSync(path.resolve(PAGE, file)),
});

function asModule(file: string): PageFile {
  const { outputText } = ts.transpileModule(readFileSync(path.join(PAGE, file), 'utf8'), {
    compilerOptions: { module: ts.ModuleKind.ES2022, target: ts.ScriptTarget.ES2022 },
  });
  return { type: 'text/javascript', body: outputText };
}

/** All that the page loads, by URL. Nothing is bundled, so its scripts import only types from outside `page/`. */
export function readPageFiles(): Map<string, PageFile> {
  const scripts = readdirSync(PAGE).filter((file) => file.endsWith('.ts'));
  return new Map([
    ['/', asIs('text/html', 'index.html')],
    ['/page.css', asIs('text/css', 'page.css')],
    ['/hazards.css', asIs('text/css', 'hazards.css')],
    ['/icon.svg', asIs('image/svg+xml', '../../../assets/icon.svg')],
    ['/icons.ttf', asIs('font/ttf', require.resolve(ICON_FONT))],
    ...scripts.map((file) => [`/${path.basename(file, '.ts')}`, asModule(file)] as const),
  ]);
}
