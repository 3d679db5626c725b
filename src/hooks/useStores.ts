import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { provided } from '../components/provided';
import type { Stores } from '../store/stores';

export const StoresContext = createContext<Stores | null>(null);

export const useStores = () => provided(useContext(StoresContext));

function hookFor<State>(pick: (stores: Stores) => StoreApi<State>) {
  return function useSlice<Slice>(selector: (state: State) => Slice): Slice {
    return useStore(pick(useStores()), selector);
  };
}

export const useSettings = hookFor((stores) => stores.settings);
export const useCandidates = hookFor((stores) => stores.candidates);
export const usePlans = hookFor((stores) => stores.plans);
export const useSimulators = hookFor((stores) => stores.simulators);
export const useHistory = hookFor((stores) => stores.history);
export const useSession = hookFor((stores) => stores.session);
export const useStatus = hookFor((stores) => stores.status);
export const useToasts = hookFor((stores) => stores.toasts);
