import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement, Suspense, use } from 'react';
import App from '../App';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';
import { memoryClients } from '../test/standins/simulator/memoryClient';
import { StandInSimulator } from '../test/standins/simulator/standInSimulator';
import { IN_MEMORY_HOST } from './sampleSchool/sampleSchool';
import { storeSampleSchool } from './sampleSchool/storeSampleSchool';

const device = createDeviceServices();
const createMemoryClient = memoryClients(new StandInSimulator(device.clock), device.clock);

const services: Services = {
  ...device,
  createClient: (address) =>
    (address.host === IN_MEMORY_HOST ? createMemoryClient : device.createClient)(address),
};

const seeding = storeSampleSchool(device.repository, device.clock.now()).catch((error: unknown) =>
  console.warn('The sample school was not stored.', error),
);

function SeededApp() {
  use(seeding);
  return createElement(App, { services });
}

registerRootComponent(() => createElement(Suspense, null, createElement(SeededApp)));
