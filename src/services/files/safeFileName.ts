/** At up to four bytes each, this stays within the 255 that file systems allow. */
const MAX_CHARACTERS = 60;

/** Keeps accents, and drops what a file system, a file URL or a mail attachment would take for syntax. */
export function safeFileName(name: string): string {
  const plain = name.replace(/[\p{Cc}\p{Cf}\p{Cs}\s"#%*./:<>?[\\\]^`{|}]+/gu, ' ').trim();
  return [...plain].slice(0, MAX_CHARACTERS).join('').trim() || 'SimRegia';
}
