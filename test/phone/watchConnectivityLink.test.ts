import { watchLinkModule } from '@/modules/watch-link';
import { watchConnectivityLink } from '@/services/phone/watchConnectivityLink';
import type { WatchState } from '@/services/watchLink';

jest.mock('@/modules/watch-link', () => ({ watchLinkModule: { sendMessage: jest.fn() } }));

const sendMessage = jest.mocked(watchLinkModule.sendMessage);

const TURN_STATE: WatchState = {
  phase: 'walking',
  distanceToTurnM: 268,
  arrow: 'bear left',
  offRoute: false,
  offRouteEventId: null,
  weakSignalEventId: null,
  instruction: 'Bear left at Hollins Cross',
  distanceRemainingM: 5700,
  units: 'metric',
  timestampMs: 1000,
};

async function getSentMessage(changes: Partial<WatchState>): Promise<unknown> {
  await watchConnectivityLink.sendState({ ...TURN_STATE, ...changes });

  return JSON.parse(sendMessage.mock.calls[0][0]);
}

beforeEach(() => sendMessage.mockReset().mockResolvedValue(true));

it('sends the arrow and the distance to the next turn', async () => {
  expect(await getSentMessage({})).toMatchObject({
    symbol: 'bear left',
    title: '270 m',
    remainingText: '5.7 km to go',
  });
});

it('sends distances in the user’s units', async () => {
  expect(await getSentMessage({ units: 'imperial' })).toMatchObject({ title: '880 ft', remainingText: '3.5 mi to go' });
});

it('says "Now" at a junction, as the phone does', async () => {
  expect(await getSentMessage({ distanceToTurnM: 4 })).toMatchObject({ title: 'Now' });
});

it('counts nothing down at the finish', async () => {
  const message = await getSentMessage({ arrow: 'finish', distanceToTurnM: 0, instruction: 'You’ve arrived' });

  expect(message).toMatchObject({ title: 'You’ve arrived', detail: '' });
});

it('sends the event id and the timestamp with an off-route state', async () => {
  const message = await getSentMessage({ offRoute: true, offRouteEventId: 'departure-1' });

  expect(message).toMatchObject({
    symbol: 'offRoute',
    title: 'Off route',
    offRouteEventId: 'departure-1',
    timestampMs: 1000,
  });
});

it.each([
  ['idle', 'No walk'],
  ['paused', 'Paused'],
  ['finished', 'Walk finished'],
] as const)('words the phase %s as "%s"', async (phase, title) => {
  expect(await getSentMessage({ phase })).toMatchObject({ phase, title });
});

it.each([
  [true, 'acknowledged'],
  [false, 'queued'],
])('reports a reply of %s as %s', async (reply, expectedResult) => {
  sendMessage.mockResolvedValue(reply);

  expect(await watchConnectivityLink.sendState(TURN_STATE)).toBe(expectedResult);
});

it('reports a failure as queued, so that the phone gives the alert', async () => {
  sendMessage.mockRejectedValue(new Error('Injected failure'));

  expect(await watchConnectivityLink.sendState(TURN_STATE)).toBe('queued');
});
