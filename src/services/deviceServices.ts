import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from './clock';
import { systemFiles } from './files/systemFiles';
import type { Services } from './services';
import { checkDeviceNetwork } from './simulator/deviceNetwork';
import { webSocketClients } from './simulator/webSocketClient';
import { createRepository } from './storage/createRepository';

export const createDeviceServices = (): Services => ({
  repository: createRepository(AsyncStorage),
  createClient: webSocketClients(WebSocket, systemClock),
  checkNetwork: checkDeviceNetwork,
  files: systemFiles,
  clock: systemClock,
});
