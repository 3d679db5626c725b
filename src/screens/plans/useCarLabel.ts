import { findCar } from '../../domain/simulator';
import { useSimulators } from '../../hooks/useStores';
import { allCars } from '../../store/selectors';

/** A car that no saved simulator lists goes by its code, which is empty for "choose at start". */
export const useCarLabel = (code: string) =>
  useSimulators((state) => findCar(allCars(state), code)?.label ?? code);
