import escapeHtml from 'escape-html';

export interface Markup {
  source: string;
}

type Part = string | number | false | undefined | Markup | Part[];

function render(part: Part): string {
  if (part === false || part === undefined) return '';
  if (Array.isArray(part)) return part.map(render).join('');
  return typeof part === 'object' ? part.source : escapeHtml(String(part));
}

/** A template whose every value is escaped unless it is markup itself, so users' text can only be text. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Markup => ({
  source: strings.map((text, index) => text + render(parts[index])).join(''),
});
