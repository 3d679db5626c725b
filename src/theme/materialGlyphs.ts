import carBrakeAlert from '@iconify-icons/mdi/car-brake-alert';
import carBrakeWornLinings from '@iconify-icons/mdi/car-brake-worn-linings';
import carTireAlert from '@iconify-icons/mdi/car-tire-alert';
import coolantTemperature from '@iconify-icons/mdi/coolant-temperature';
import engine from '@iconify-icons/mdi/engine';
import weatherSunsetDown from '@iconify-icons/mdi/weather-sunset-down';
import weatherSunsetUp from '@iconify-icons/mdi/weather-sunset-up';
import whiteBalanceSunny from '@iconify-icons/mdi/white-balance-sunny';

/** The symbols that FontAwesome5 lacks, taken one by one: their font and its table of names weigh 1.5 MB. */
export const MATERIAL_GLYPHS = {
  'car-brake-alert': carBrakeAlert,
  'car-brake-worn-linings': carBrakeWornLinings,
  'car-tire-alert': carTireAlert,
  'coolant-temperature': coolantTemperature,
  engine,
  'weather-sunset-down': weatherSunsetDown,
  'weather-sunset-up': weatherSunsetUp,
  'white-balance-sunny': whiteBalanceSunny,
};

export type MaterialGlyph = keyof typeof MATERIAL_GLYPHS;

export const isMaterial = (name: string): name is MaterialGlyph => name in MATERIAL_GLYPHS;
