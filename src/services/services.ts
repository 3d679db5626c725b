import type { Clock } from './clock';
import type { DeviceFiles } from './files/deviceFiles';
import type { CheckNetwork } from './simulator/network';
import type { CreateSimulatorClient } from './simulator/simulatorClient';
import type { Repository } from './storage/repository';

/** Everything outside the app. An entry point builds these and hands them to `App`. */
export interface Services {
  repository: Repository;
  createClient: CreateSimulatorClient;
  checkNetwork: CheckNetwork;
  files: DeviceFiles;
  clock: Clock;
}
