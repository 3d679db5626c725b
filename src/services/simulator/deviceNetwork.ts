import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';
import type { CheckNetwork } from './network';

async function isOffWifi() {
  const { type } = await getNetworkStateAsync();
  return type === NetworkStateType.NONE || type === NetworkStateType.CELLULAR;
}

export const checkDeviceNetwork: CheckNetwork = () => ({
  canDeny: Platform.OS === 'ios',
  offWifi: isOffWifi(),
});
