import type { Tone } from '@/components/ui/tone';
import type { Grade } from '@/domain/walks/grade';

export const GRADE_TONES: Record<Grade, Tone> = { Easy: 'success', Moderate: 'warning', Hard: 'danger' };
