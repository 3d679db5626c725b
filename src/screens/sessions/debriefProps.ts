import type { Candidate } from '../../domain/candidate';
import type { LogEntry } from '../../domain/log';
import type { Session } from '../../domain/session';

/** What the parts of the session screen are given. */
export interface DebriefProps {
  session: Session;
  log: readonly LogEntry[];
  /** Absent once they are deleted. */
  candidate?: Candidate;
}
