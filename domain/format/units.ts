export type UnitSystem = 'metric' | 'imperial';

/** A figure and its unit, kept apart so that they can be set in different sizes. */
interface Measurement {
  value: string;
  unit: string;
}

export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;

const LENGTH_UNITS = { metric: { unit: 'km', sizeM: 1000 }, imperial: { unit: 'mi', sizeM: METRES_PER_MILE } };
const HEIGHT_UNITS = { metric: { unit: 'm', sizeM: 1 }, imperial: { unit: 'ft', sizeM: METRES_PER_FOOT } };

/** "2,481" */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Kilometres or miles: "12.9 km", and from 100 up "2,481 km". */
export function getLengthMeasurement(lengthM: number, units: UnitSystem): Measurement {
  const { unit, sizeM } = LENGTH_UNITS[units];
  const length = lengthM / sizeM;

  return { value: length < 99.95 ? length.toFixed(1) : formatInteger(length), unit };
}

/** Whole metres or feet: "517 m". */
export function getHeightMeasurement(heightM: number, units: UnitSystem): Measurement {
  const { unit, sizeM } = HEIGHT_UNITS[units];

  return { value: formatInteger(heightM / sizeM), unit };
}

/** A distance to something: "45 m", "270 m", then "1.2 km". It is rounded to what GPS can resolve. */
export function getDistanceMeasurement(distanceM: number, units: UnitSystem): Measurement {
  const { unit, sizeM } = HEIGHT_UNITS[units];
  const distance = distanceM / sizeM;
  const step = distance < 100 ? 5 : 10;
  const roundedDistance = Math.round(distance / step) * step;

  return roundedDistance < 1000 ? { value: String(roundedDistance), unit } : getLengthMeasurement(distanceM, units);
}

function formatMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}

export function formatLength(lengthM: number, units: UnitSystem): string {
  return formatMeasurement(getLengthMeasurement(lengthM, units));
}

export function formatHeight(heightM: number, units: UnitSystem): string {
  return formatMeasurement(getHeightMeasurement(heightM, units));
}

export function formatDistance(distanceM: number, units: UnitSystem): string {
  return formatMeasurement(getDistanceMeasurement(distanceM, units));
}
