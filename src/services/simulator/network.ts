export interface NetworkCheck {
  /** The system can deny an app the local network without telling it, as iOS does. */
  canDeny: boolean;
  /** The default route is known not to be Wi-Fi. The simulator may be reachable all the same. */
  offWifi: Promise<boolean>;
}

/** Called for each attempt. Nothing waits for its answer, which only words a failure. */
export type CheckNetwork = () => NetworkCheck;
