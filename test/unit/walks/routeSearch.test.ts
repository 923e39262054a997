import { FIXED_PLACES } from '@/dev/standIns/fixedPlaceSearch';
import { addMatchingRoutes } from '@/domain/walks/routeSearch';
import { createUserRoute } from '@/test/support/routes';

function getResultNames(query: string): string[] {
  return addMatchingRoutes(FIXED_PLACES, [createUserRoute({ name: 'Ridge loop' })], query).map(({ name }) => name);
}

describe('addMatchingRoutes', () => {
  it('lists a partly matching route after the best place', () => {
    expect(getResultNames('loo')).toEqual(['Castleton', 'Ridge loop', 'Edale', 'Bakewell']);
  });

  it('lists a route first when its whole name is typed', () => {
    expect(getResultNames('ridge LOOP')[0]).toBe('Ridge loop');
  });

  it.each(['idge', '?'])('does not match "%s", which starts no word of the name', (query) => {
    expect(getResultNames(query)).not.toContain('Ridge loop');
  });
});
