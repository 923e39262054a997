import { Circle } from 'react-native-svg';

interface ProgressArcProps {
  /** From 0 to 1. */
  fraction: number;
  outerRadius: number;
  width: number;
  color: string;
}

/** An SVG arc around the origin, clockwise from the top. */
export function ProgressArc({ fraction, outerRadius, width, color }: ProgressArcProps) {
  if (fraction === 0) return null;

  const radius = outerRadius - width / 2;
  const circumference = 2 * Math.PI * radius;

  return (
    <Circle
      r={radius}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeDasharray={[circumference * fraction, circumference]}
      transform="rotate(-90)"
    />
  );
}

/** A square viewBox whose origin is its centre. */
export function getCenteredViewBox(radius: number): string {
  return `${-radius} ${-radius} ${2 * radius} ${2 * radius}`;
}
