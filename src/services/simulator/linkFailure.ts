/** Why a simulator could not be used. Each has a text that names the next step. */
export type LinkFailure =
  | 'busy'
  | 'refused'
  | 'timedOut'
  | 'unknownHost'
  | 'notASimulator'
  | 'noWifi'
  | 'maybeDenied'
  | 'badAddress'
  | 'unreachable'
  | 'dropped'
  | 'startFailed';
