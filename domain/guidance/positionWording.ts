import { formatCount } from '@/domain/format/text';
import { formatHoursAndMinutes } from '@/domain/format/time';
import type { Coordinate } from '@/domain/geo/types';

const JUST_NOW_MS = 5000;

const DIGIT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

const LETTER_WORDS = (
  'Alpha Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliet Kilo Lima Mike ' +
  'November Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu'
).split(' ');

function spellCharacter(character: string): string {
  return LETTER_WORDS.find((word) => word.startsWith(character)) ?? DIGIT_WORDS[Number(character)];
}

/** "SK 127 836" is "Sierra Kilo, one two seven, eight three six". */
export function spellGridReference(gridReference: string): string {
  return gridReference
    .split(' ')
    .map((group) => group.split('').map(spellCharacter).join(' '))
    .join(', ');
}

/** "53.34890° N, 1.80980° W" */
export function formatLatitudeLongitude([longitude, latitude]: Coordinate): string {
  const latitudeText = `${Math.abs(latitude).toFixed(5)}° ${latitude < 0 ? 'S' : 'N'}`;

  return `${latitudeText}, ${Math.abs(longitude).toFixed(5)}° ${longitude < 0 ? 'W' : 'E'}`;
}

/** "just now", "40 seconds ago" or "12 min ago" */
export function formatFixAge(ageMs: number): string {
  if (ageMs < JUST_NOW_MS) return 'just now';

  const ageS = Math.floor(ageMs / 1000);
  return `${ageS < 60 ? formatCount(ageS, 'second') : formatHoursAndMinutes(ageS)} ago`;
}
