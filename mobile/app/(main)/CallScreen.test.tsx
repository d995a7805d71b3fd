import { availabilityApi } from '@mohar/domain/consultations/availability-contract';
import { consultationsApi } from '@mohar/domain/consultations/contract';
import { USUAL_SCHEDULE } from '@mohar/domain/consultations/hours';
import { roomApi, roomEvents } from '@mohar/domain/consultations/room-contract';
import { conflict } from '@mohar/domain/contract/refusal';
import { overviewApi } from '@mohar/domain/overview/contract';
import { say } from '@mohar/domain/wording/phrase';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { setAudioModeAsync } from 'expo-audio';
import { Linking, NativeModules, Platform } from 'react-native';
import ForegroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { goBack, navigate } from '@/lib/navigation/navigate';
import { device, fakeServer, press, renderApp, sessionOf } from '@mohar/test/screens/index';
import { sampleHome } from '@mohar/test/screens/matters';
import { phone } from '@mohar/test/screens/webrtc';

jest.mock('react-native-webrtc', () => {
  if (!jest.requireActual('react-native').NativeModules.WebRTCModule)
    throw new Error('WebRTC native module not found');
  return jest.requireActual('@mohar/test/screens/webrtc');
});
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(async () => undefined) }));
jest.mock('react-native-background-actions', () => ({ start: jest.fn() }));
jest.mock('react-native-incall-manager');
jest.mock('expo-keep-awake', () => ({ useKeepAwake: () => undefined }));

const [asha, meera] = [sessionOf('applicant').user, sessionOf('expert').user];
const expert = { id: meera.id, name: meera.name, credential: 'advocate', credentialNo: 'D/1234/2015' };
const call = {
  id: 'call-1',
  matterId: 'matter-1',
  matterTitle: 'KAVERI',
  threadId: 'thread-1',
  topic: null,
  client: { id: asha.id, name: asha.name },
  expert,
  startsAt: '2041-03-05T05:30:00.000Z',
  minutes: 30,
  status: 'booked',
  setback: null,
  roomName: 'room-1',
  roomClosesAt: '2041-03-05T05:40:00.000Z',
  otherIsInRoom: false,
};
const iceServers = [{ urls: ['turn:relay.example'], username: 'name', credential: 'password' }];

beforeEach(() => {
  phone.reset();
  NativeModules.WebRTCModule = {};
  // Three minutes before the call by the server's clock, and years before it by the phone's.
  fakeServer.on(consultationsApi.clock, { now: '2041-03-05T05:27:00.000Z' });
  fakeServer.on(consultationsApi.get, call);
  fakeServer.on(consultationsApi.list, { items: [call], next: null });
  fakeServer.on(consultationsApi.allowance, { credits: 0, matters: [] });
  fakeServer.on(roomApi.pass, { roomName: call.roomName, token: 'room-token', iceServers });
});
afterEach(() => {
  jest.useRealTimers();
});

const signalsSent = () => fakeServer.sent(roomEvents.signal).map(({ signal }) => signal);
const pictures = () => screen.UNSAFE_queryAllByType('RTCView').map(({ props }) => props.streamURL);

function expectSoundFrom(output: 'loudspeaker' | 'earpiece') {
  const isEarpiece = output === 'earpiece';
  if (Platform.OS === 'android')
    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(isEarpiece ? false : null);
  else
    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: true, shouldRouteThroughEarpiece: isEarpiece }),
    );
}

/** Answers the phone's nth request for a seat by seating both people. */
async function seatBoth(nth: number, [me, other] = [asha, meera]) {
  await waitFor(() => expect(fakeServer.sent(roomEvents.join)).toHaveLength(nth));
  const { seatId } = fakeServer.sent(roomEvents.join).at(-1);
  const seats = [
    { userId: me.id, seatId, offers: me === meera },
    { userId: other.id, seatId: 'their-seat', offers: other === meera },
  ];
  fakeServer.emit(roomEvents.seats, { roomName: call.roomName, seats, hungUp: null });
  return (signal: object) => fakeServer.emit(roomEvents.relayed, { from: 'their-seat', to: seatId, signal });
}

test('in Expo Go a call can be booked, and its screen says that joining needs a development build', async () => {
  NativeModules.WebRTCModule = null;
  const days = [{ day: '2041-03-05', slots: [call.startsAt] }];
  fakeServer.on(consultationsApi.slots, {
    matterTitle: 'KAVERI',
    expert,
    obstacle: null,
    upcomingId: null,
    days,
  });
  fakeServer.on(consultationsApi.book, call);
  await renderApp({ path: '/book-call?matterId=matter-1' });
  await press('11:00 am', 'radio');
  expect(await screen.findByText(/less than 2 hours away/)).toBeOnTheScreen();
  await press('Book Tue 5 Mar, 11:00 am IST');

  expect(await screen.findByText('Calls need a development build')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
  expect(fakeServer.requests(consultationsApi.book)[0].body).toEqual({
    matterId: 'matter-1',
    startsAt: call.startsAt,
  });
});

test('a phone with the mic denied answers, draws both pictures, and lets go of the camera', async () => {
  phone.denied = ['audio'];
  await renderApp({ path: '/calls' });
  await press('Join');
  const receive = await seatBoth(1);
  const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };
  receive({ description: { type: 'offer', sdp: 'offer' }, sending: { audio: true, video: true } });
  receive({ candidate });
  const [connection] = phone.connections;
  await waitFor(() => expect(connection.candidates).toEqual([candidate]));
  expect(signalsSent()).toEqual([
    { sending: { audio: false, video: true } },
    { description: { type: 'answer', sdp: 'answer from the phone' } },
  ]);
  expect(connection.configuration).toMatchObject({ iceServers });

  act(() => connection.become('connected'));
  expect(pictures()).toEqual(['stream:remote', 'stream:user']);
  expect(fakeServer.sent(roomEvents.connected)).toHaveLength(1);
  expectSoundFrom('loudspeaker');
  // Android closes an app that starts a microphone service without that permission.
  expect(ForegroundService.start).not.toHaveBeenCalled();
  expect(screen.getByText('Enable camera/mic in Settings')).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.denied = [];
  await press('Turn on mic');
  await press('Flip camera');
  await waitFor(() =>
    expect(connection.getTransceivers()).toMatchObject([
      { direction: 'sendrecv', sender: { track: { facingMode: 'environment' } } },
      { direction: 'sendrecv', sender: { track: { kind: 'audio', enabled: true } } },
    ]),
  );

  const held = () =>
    phone.captured.filter(({ isStopped, isReleased }) => !isStopped || !isReleased).map(({ kind }) => kind);
  for (const [state, kinds] of Object.entries({ background: ['audio'], active: ['audio', 'video'] })) {
    await device.moveApp(state);
    await waitFor(() =>
      expect(signalsSent().at(-1)).toEqual({ sending: { audio: true, video: state === 'active' } }),
    );
    expect(held()).toEqual(kinds);
  }
  await press('Use earpiece');
  expectSoundFrom('earpiece');
  const services = new Set(jest.mocked(ForegroundService.start).mock.calls.map(([task]) => task));
  services.forEach((task) => task().then(() => services.delete(task)));

  act(() => navigate('Calls'));
  await waitFor(() => expect(held()).toEqual(['audio']));
  act(goBack);
  expect(services.size).toBe(Platform.OS === 'android' ? 1 : 0);
  await press('Hang up');
  await waitFor(() => expect(services.size).toBe(0));
  expect(held()).toEqual([]);
  expect(connection.connectionState).toBe('closed');
  expect(fakeServer.sent(roomEvents.leave)).toHaveLength(1);
});

test('a call that cannot get through says so, keeps trying, and ends when another device joins', async () => {
  phone.denied = ['audio', 'video'];
  // React schedules its work with these, and never recovers from losing one.
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate', 'performance', 'Date'] });
  await renderApp({ path: '/calls/call-1', role: 'expert' });
  await screen.findByText('You can join until 11:10 am');
  await press('Join');
  await seatBoth(1, [meera, asha]);
  await waitFor(() =>
    expect(signalsSent()).toContainEqual({ description: { type: 'offer', sdp: 'offer from the phone' } }),
  );
  expect(screen.getByText(/You have joined as a listener/)).toBeOnTheScreen();
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(screen.getByText('Connect to continue')).toBeOnTheScreen();
  await seatBoth(2, [meera, asha]);
  act(() => phone.connections[1].become('connected'));
  expect(screen.getByText('Connected')).toBeOnTheScreen();

  act(() => phone.connections[1].become('disconnected'));
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await seatBoth(3, [meera, asha]);
  expect(new Set(fakeServer.sent(roomEvents.join).map(({ seatId }) => seatId)).size).toBe(3);

  const seats = [{ userId: meera.id, seatId: 'her-tablet', offers: true }];
  fakeServer.emit(roomEvents.seats, { roomName: call.roomName, seats, hungUp: null });
  expect(await screen.findByText('You joined this call on another device.')).toBeOnTheScreen();
  expect(phone.connections.map(({ connectionState }) => connectionState)).toEqual([
    'closed',
    'closed',
    'closed',
  ]);
});

test('an expert is asked before a day off cancels calls', async () => {
  const availability = { ...USUAL_SCHEDULE, isOwn: false, daysOff: [], callsOutsideHours: 0 };
  fakeServer.on(availabilityApi.get, availability);
  fakeServer.on(availabilityApi.addDaysOff, ({ body }) => {
    if (!body.cancelCalls) throw conflict('calls_booked', 'You have 1 call booked then.');
    availability.daysOff = [{ id: 'leave-1', firstDay: body.firstDay, lastDay: body.firstDay }];
  });
  await renderApp({ path: '/console/hours', role: 'expert' });
  await press('Add days off');
  fireEvent.changeText(await screen.findByLabelText('First day'), '5/3/2041');
  await press('Save days off');
  await press('Cancel calls');
  expect(await screen.findByText('Tue 5 Mar 2041')).toBeOnTheScreen();
});

describe('choosing a time', () => {
  const [three, four] = ['2041-03-06T09:30:00.000Z', '2041-03-06T10:30:00.000Z'];
  const offering = (...slots) => ({ obstacle: null, days: [{ day: '2041-03-06', slots }] });

  test('a bought call whose booking got no reply is opened, not offered for sale again', async () => {
    fakeServer.on(consultationsApi.slots, offering(three));
    fakeServer.on(consultationsApi.book, () => {
      fakeServer.on(consultationsApi.slots, { ...offering(four), obstacle: 'no_credit' });
      fakeServer.on(consultationsApi.list, { items: [{ ...call, startsAt: three }], next: null });
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    });
    await renderApp({ path: '/book-call' });
    await press('3:00 pm', 'radio');
    await press(/^Book Wed 6 Mar/);
    expect(await screen.findByText('Chat with expert')).toBeOnTheScreen();
  });

  test('moving a call says that a time has gone, until another is chosen', async () => {
    fakeServer.on(consultationsApi.clock, { now: '2041-03-04T05:27:00.000Z' });
    fakeServer.on(consultationsApi.otherSlots, offering(three, four));
    fakeServer.on(consultationsApi.move, ({ body }) => {
      fakeServer.on(consultationsApi.otherSlots, offering(four));
      if (body.startsAt === three) throw conflict('slot_taken', say('calls.slotTaken'));
      fakeServer.on(consultationsApi.get, { ...call, ...body });
    });
    const nextCall = { id: call.id, startsAt: call.startsAt, expertName: 'Meera', expertIsInRoom: false };
    fakeServer.on(overviewApi.home, sampleHome({ nextCall }));
    await renderApp();
    await press(/Your call with Meera/);
    await press(/Change the time/);
    await press('3:00 pm', 'radio');
    await press(/^Move to Wed 6 Mar, 3:00 pm/);
    expect(await screen.findByText(say('calls.slotTaken'))).toBeOnTheScreen();
    await press('4:00 pm', 'radio');
    await waitFor(() => expect(screen.queryByText(say('calls.slotTaken'))).toBeNull());
    await press(/^Move to Wed 6 Mar, 4:00 pm/);
    expect(await screen.findByText('4:00 pm – 4:30 pm')).toBeOnTheScreen();
  });
});
