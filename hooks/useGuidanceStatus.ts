import type { IconName } from '@/components/ui/Icon';
import type { BannerTone } from '@/constants/bannerColors';
import { isRecording } from '@/domain/guidance/guidance';
import type { TurnArrow } from '@/domain/guidance/indexedRoute';
import type { Instruction } from '@/domain/guidance/instruction';
import { getInstructionWording, type Wording } from '@/domain/guidance/instructionWording';
import type { LocationPermission } from '@/services/locationProvider';

import { useActiveWalk } from './useActiveWalk';
import { useAppStore } from './useAppStore';
import { useUnits } from './useUnits';

type LocationProblem = Exclude<LocationPermission, 'granted'> | 'trackingFailed';

export type StatusKind = Instruction['kind'] | LocationProblem;

/** What the banner and the active walk bar show. Every field is a primitive, so it compares shallowly. */
export interface GuidanceStatus extends Wording {
  kind: StatusKind;
  tone: BannerTone;
  icon: IconName;
  /** Shown in place of icon. */
  arrow: TurnArrow | null;
}

const APPEARANCES: Record<StatusKind, Pick<GuidanceStatus, 'tone' | 'icon'>> = {
  turn: { tone: 'route', icon: 'navigate' },
  locating: { tone: 'neutral', icon: 'locate' },
  paused: { tone: 'neutral', icon: 'pause' },
  notJoined: { tone: 'neutral', icon: 'walk' },
  joinedAtFinish: { tone: 'neutral', icon: 'flag' },
  offRoute: { tone: 'danger', icon: 'warning' },
  weakSignal: { tone: 'warning', icon: 'radio' },
  wrongWay: { tone: 'warning', icon: 'arrow-undo' },
  arrived: { tone: 'success', icon: 'flag' },
  ended: { tone: 'success', icon: 'checkmark' },
  undetermined: { tone: 'danger', icon: 'location' },
  denied: { tone: 'danger', icon: 'location' },
  imprecise: { tone: 'danger', icon: 'location' },
  trackingFailed: { tone: 'danger', icon: 'location' },
};

const LOCATION_PROBLEM_WORDING: Record<LocationProblem, Wording> = {
  undetermined: { title: 'Location is needed', body: 'Allow it again to carry on with this walk' },
  denied: { title: 'Location is off', body: 'You can’t be guided or warned until it’s back on' },
  imprecise: { title: 'Precise Location is off', body: 'You can’t be guided or warned until it’s back on' },
  trackingFailed: { title: 'GPS didn’t start', body: 'Check that Location Services are on' },
};

/** The current instruction, unless a problem with location outranks it. null when no walk is in progress. */
export function useGuidanceStatus(): GuidanceStatus | null {
  const units = useUnits();
  const permissionProblem = useAppStore('position', ({ permission }) => (permission === 'granted' ? null : permission));
  const hasTrackingFailed = useAppStore('session', (state) => state.hasTrackingFailed);
  const problem = permissionProblem ?? (hasTrackingFailed ? 'trackingFailed' : null);

  return useActiveWalk(({ guidance, instruction }): GuidanceStatus => {
    if (problem && isRecording(guidance)) {
      return { kind: problem, arrow: null, ...APPEARANCES[problem], ...LOCATION_PROBLEM_WORDING[problem] };
    }

    const { kind } = instruction;
    const arrow = kind === 'turn' ? instruction.turn.arrow : null;
    return { kind, arrow, ...APPEARANCES[kind], ...getInstructionWording(instruction, units) };
  });
}
