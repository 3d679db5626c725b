export type RefusalReason = 'tooLarge' | 'cutOff' | 'newerFormat' | 'otherKind' | 'damaged';

/** Why a picked file cannot be restored. A damaged file names its first bad line, counting from 1. */
export class BackupRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly line?: number,
  ) {
    super(`Backup refused: ${reason}${line === undefined ? '' : ` at line ${line}`}`);
  }
}
