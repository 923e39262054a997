import { describeAccess, describeClosestApproach, describeTrigPillar } from '@/domain/badges/ethelWording';
import type { Wording } from '@/domain/badges/types';
import type { UnitSystem } from '@/domain/format/units';
import type { Summit, SummitAccess } from '@/domain/park/types';
import type { ClosestApproach } from '@/domain/progress/types';

import type { BadgeFact } from '../BadgeSheet';

type FactStyle = Pick<BadgeFact, 'icon' | 'tone'>;

const ACCESS_STYLES: Record<SummitAccess, FactStyle> = {
  accessLand: { icon: 'leaf' },
  nearRightOfWay: { icon: 'trail-sign' },
  permissive: { icon: 'footsteps' },
  reportedPrivate: { icon: 'hand-left', tone: 'warning' },
};

/** Warnings come first, so that a small phone shows them without the sheet being opened. */
export function listSummitFacts(summit: Summit, approach: ClosestApproach | undefined, units: UnitSystem): BadgeFact[] {
  const trigPillar = describeTrigPillar(summit, units);
  const facts: BadgeFact[] = [];

  if (approach) facts.push(createFact(describeClosestApproach(approach, units), { icon: 'locate' }));
  facts.push({ icon: 'triangle', title: `Summit at ${summit.gridReference}`, subtitle: summit.summitFeature });
  facts.push(createFact(describeAccess(summit), ACCESS_STYLES[summit.access]));
  if (trigPillar) facts.push(createFact(trigPillar, { icon: 'warning', tone: 'warning' }));

  return [...facts.filter(({ tone }) => tone === 'warning'), ...facts.filter(({ tone }) => tone !== 'warning')];
}

function createFact({ title, message }: Wording, style: FactStyle): BadgeFact {
  return { ...style, title, subtitle: message };
}
