/** Why an input is refused. Each code has a text, `problem.<code>`, which the other fields fill in. */
export type Problem =
  | { code: 'required' | 'offset' | 'clearTooEarly' | 'intervalRequired' }
  | { code: 'tooLong'; max: number; length: number }
  | { code: 'range'; min: number; max: number }
  | { code: 'afterEnd'; end: string }
  | { code: 'repeatAfterEnd'; last: string }
  | { code: 'overlap'; earlier: string }
  | { code: 'outsideSession'; start: string; end: string }
  | { code: 'hostScheme' | 'hostPath' | 'hostPort' | 'hostIpv6' | 'hostOctets' | 'hostZeros' | 'hostName' };

/** Form errors are strings, so a problem travels through the form as JSON and is translated when shown. */
export const toMessage = (problem: Problem) => JSON.stringify(problem);
export const fromMessage = (message: string) => JSON.parse(message) as Problem;
