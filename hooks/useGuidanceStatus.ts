import type { IconName } from '@/components/ui/Icon';
import type { BannerTone } from '@/constants/bannerColors';
import type { TurnArrow } from '@/domain/guidance/indexedRoute';
import { getInstructionArrow, type Instruction } from '@/domain/guidance/instruction';
import { findJumpWording, getInstructionWording, type Wording } from '@/domain/guidance/instructionWording';

import { useActiveWalk } from './useActiveWalk';
import { useLocationProblem, type LocationProblem } from './useLocationProblem';
import { useUnits } from './useUnits';

/** What the banner and the active walk bar show. Every field is a primitive, so it compares shallowly. */
export interface GuidanceStatus extends Wording {
  kind: Instruction['kind'] | LocationProblem['kind'];
  tone: BannerTone;
  /** A status has either an icon or an arrow. */
  icon?: IconName;
  arrow: TurnArrow | null;
  jumpNotice: string | null;
}

const APPEARANCES: Record<Instruction['kind'], Pick<GuidanceStatus, 'tone' | 'icon'>> = {
  turn: { tone: 'route' },
  locating: { tone: 'neutral', icon: 'locate' },
  paused: { tone: 'neutral', icon: 'pause' },
  notJoined: { tone: 'neutral', icon: 'walk' },
  joinedAtFinish: { tone: 'neutral' },
  offRoute: { tone: 'danger', icon: 'warning' },
  weakSignal: { tone: 'warning', icon: 'radio' },
  wrongWay: { tone: 'warning' },
  arrived: { tone: 'success' },
  ended: { tone: 'success', icon: 'checkmark' },
};

/** The current instruction, unless a problem with location outranks it. null when no walk is in progress. */
export function useGuidanceStatus(): GuidanceStatus | null {
  const units = useUnits();
  const problem = useLocationProblem();

  return useActiveWalk(({ instruction }): GuidanceStatus => {
    if (problem) return { ...problem, tone: 'danger', icon: 'location', arrow: null, jumpNotice: null };

    return {
      kind: instruction.kind,
      ...APPEARANCES[instruction.kind],
      ...getInstructionWording(instruction, units),
      arrow: getInstructionArrow(instruction),
      jumpNotice: findJumpWording(instruction, units)?.title ?? null,
    };
  });
}
