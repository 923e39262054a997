import type { Coordinate } from '@/domain/geo/types';

export interface OperatedCarPark {
  name: string;
  operator: 'NT' | 'NP';
  /** From OpenStreetMap. */
  point: Coordinate;
  /** 'published' where a public web page names the operator. A model-labelled operator is unverified. */
  evidence: 'published' | 'model-labelled';
}

/** National Park (NP) and National Trust (NT) car parks, for sources that have no operator tag. */
export const OPERATED_CAR_PARKS: OperatedCarPark[] = [
  { name: 'Alsop Station', operator: 'NP', point: [-1.768527, 53.09109], evidence: 'model-labelled' },
  { name: 'Alstonefield', operator: 'NP', point: [-1.806492, 53.097769], evidence: 'published' },
  { name: 'Bakewell Station', operator: 'NP', point: [-1.668361, 53.217411], evidence: 'model-labelled' },
  { name: 'Barber Booth', operator: 'NP', point: [-1.839652, 53.359312], evidence: 'model-labelled' },
  { name: 'Blore Pastures', operator: 'NP', point: [-1.798817, 53.045124], evidence: 'published' },
  { name: 'Dennis Knoll', operator: 'NP', point: [-1.659375, 53.355587], evidence: 'published' },
  { name: 'Derbyshire Bridge', operator: 'NP', point: [-1.973379, 53.24104], evidence: 'model-labelled' },
  { name: 'Derwent Overlook', operator: 'NP', point: [-1.740522, 53.397036], evidence: 'published' },
  { name: 'Friden', operator: 'NP', point: [-1.744329, 53.143639], evidence: 'published' },
  { name: 'Hartington Station', operator: 'NP', point: [-1.777501, 53.146473], evidence: 'model-labelled' },
  { name: 'Hollin Bank', operator: 'NP', point: [-1.644969, 53.350449], evidence: 'published' },
  { name: 'Hooks Carr', operator: 'NP', point: [-1.634153, 53.342869], evidence: 'published' },
  { name: 'Hurdlow', operator: 'NP', point: [-1.809833, 53.190183], evidence: 'model-labelled' },
  { name: 'Hurst Clough', operator: 'NP', point: [-1.720219, 53.38512], evidence: 'model-labelled' },
  { name: 'Mapleton Lane', operator: 'NP', point: [-1.739606, 53.019333], evidence: 'model-labelled' },
  { name: 'Milldale', operator: 'NP', point: [-1.798443, 53.090076], evidence: 'published' },
  { name: 'Miller’s Dale', operator: 'NP', point: [-1.794749, 53.256208], evidence: 'model-labelled' },
  { name: 'Minninglow', operator: 'NP', point: [-1.710506, 53.120165], evidence: 'published' },
  { name: 'Moor Lane', operator: 'NP', point: [-1.7109, 53.176825], evidence: 'model-labelled' },
  { name: 'Narlows Lane', operator: 'NP', point: [-1.757254, 53.0513], evidence: 'published' },
  { name: 'Parsley Hay', operator: 'NP', point: [-1.78228, 53.170461], evidence: 'model-labelled' },
  { name: 'Surprise View', operator: 'NP', point: [-1.623567, 53.317207], evidence: 'model-labelled' },
  { name: 'Thornhill', operator: 'NP', point: [-1.704666, 53.351886], evidence: 'model-labelled' },
  { name: 'Thorpe Station', operator: 'NP', point: [-1.754377, 53.049566], evidence: 'published' },
  { name: 'Tideswell Dale', operator: 'NP', point: [-1.770872, 53.264526], evidence: 'model-labelled' },
  { name: 'Tissington Station', operator: 'NP', point: [-1.736055, 53.065558], evidence: 'model-labelled' },
  { name: 'Upper Burbage', operator: 'NP', point: [-1.610524, 53.343082], evidence: 'published' },
  { name: 'Waterhouses', operator: 'NP', point: [-1.874457, 53.048491], evidence: 'model-labelled' },
  { name: 'White Lodge', operator: 'NP', point: [-1.74611, 53.232048], evidence: 'model-labelled' },
  { name: 'Birchen Edge', operator: 'NT', point: [-1.581411, 53.24544], evidence: 'model-labelled' },
  { name: 'Curbar Gap', operator: 'NT', point: [-1.608111, 53.26888], evidence: 'model-labelled' },
  { name: 'Dovedale', operator: 'NT', point: [-1.782925, 53.055043], evidence: 'model-labelled' },
  { name: 'Hay Wood', operator: 'NT', point: [-1.618103, 53.295725], evidence: 'published' },
  { name: 'Ilam Park', operator: 'NT', point: [-1.806119, 53.053508], evidence: 'published' },
  { name: 'Ilam Park overflow', operator: 'NT', point: [-1.806608, 53.054114], evidence: 'model-labelled' },
  { name: 'Longshaw', operator: 'NT', point: [-1.601581, 53.316737], evidence: 'published' },
  { name: 'Lyme', operator: 'NT', point: [-2.057277, 53.338012], evidence: 'published' },
  { name: 'Mam Nick', operator: 'NT', point: [-1.815333, 53.345883], evidence: 'published' },
  { name: 'Shillito Wood', operator: 'NT', point: [-1.558959, 53.270855], evidence: 'model-labelled' },
  { name: 'Wooden Pole', operator: 'NT', point: [-1.601456, 53.307491], evidence: 'published' },
];
