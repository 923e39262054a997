import { createFeatures } from '@/scripts/records/featuresStage';
import { createOsmPoint } from '@/test/support/ground';

const PUB = { amenity: 'pub', name: 'The Plough' };

it.each([
  ['stile', ['stile']],
  ['gate', ['gate']],
  ['kissing_gate', ['gate']],
  ['bollard', []],
])('classifies barrier=%s as %j', (barrier, expectedKinds) => {
  expect(createFeatures([createOsmPoint({ barrier })]).map(({ kind }) => kind)).toEqual(expectedKinds);
});

it('omits a pub with no name', () => {
  expect(createFeatures([createOsmPoint({ amenity: 'pub' })])).toEqual([]);
});

it('lists once a pub that is mapped twice', () => {
  expect(createFeatures([createOsmPoint(PUB), createOsmPoint(PUB, 10)])).toMatchObject([{ name: 'The Plough' }]);
});

it('keeps distant pubs that share a name', () => {
  expect(createFeatures([createOsmPoint(PUB), createOsmPoint(PUB, 2000)])).toHaveLength(2);
});

it('keeps the gates on both sides of a lane', () => {
  expect(createFeatures([createOsmPoint({ barrier: 'gate' }), createOsmPoint({ barrier: 'gate' }, 6)])).toHaveLength(2);
});
