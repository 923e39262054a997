import { METRES_PER_FOOT, METRES_PER_MILE, type UnitSystem } from './units';

interface ScaleStep {
  label: string;
  lengthM: number;
}

function createSteps(values: number[], unit: string, unitSizeM: number): ScaleStep[] {
  return values.map((value) => ({ label: `${value} ${unit}`, lengthM: value * unitSizeM }));
}

/** Longest first. */
const SCALE_STEPS: Record<UnitSystem, ScaleStep[]> = {
  metric: [...createSteps([20, 10, 5, 2, 1], 'km', 1000), ...createSteps([500, 250, 100, 50, 25], 'm', 1)],
  imperial: [
    ...createSteps([10, 5, 2, 1, 0.5], 'mi', METRES_PER_MILE),
    ...createSteps([1000, 500, 250, 100], 'ft', METRES_PER_FOOT),
  ],
};

/** The longest round distance that is at most maxLengthM, or the shortest there is. */
export function findScaleStep(maxLengthM: number, units: UnitSystem): ScaleStep {
  const steps = SCALE_STEPS[units];

  return steps.find((step) => step.lengthM <= maxLengthM) ?? steps[steps.length - 1];
}
