import { expect, type Page } from '@playwright/test';

declare const window: Window & typeof globalThis & { connections: RTCPeerConnection[] };

/** Lets a test read the page's connections. `relay` stands for a network that allows no direct path. */
export function watchConnections(page: Page, iceTransportPolicy: RTCIceTransportPolicy = 'all') {
  return page.evaluate((iceTransportPolicy) => {
    // A small picture proves as much, and costs far less to encode and draw.
    const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = ({ audio, video } = {}) =>
      capture({ audio, video: video && { ...(video as object), width: 160, height: 90 } });
    window.connections = [];
    window.RTCPeerConnection = class extends window.RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, iceTransportPolicy });
        window.connections.push(this);
      }
    };
  }, iceTransportPolicy);
}

/** What the newest connection has received, by which path, and whether the page is playing its sound. */
export function readMedia(page: Page) {
  return page.evaluate(async () => {
    const connection = window.connections.at(-1);
    const stats: any[] = [];
    (await connection?.getStats())?.forEach((entry) => stats.push(entry));
    const byId = Object.fromEntries(stats.map((entry) => [entry.id, entry]));
    const inbound = stats.filter(({ type }) => type === 'inbound-rtp');
    const pair = byId[stats.find(({ type }) => type === 'transport')?.selectedCandidatePairId];
    const sound = connection?.getReceivers().find(({ track }) => track.kind === 'audio')?.track;
    return {
      connections: window.connections.length,
      frames: inbound.find(({ kind }) => kind === 'video')?.framesDecoded ?? 0,
      energy: inbound.find(({ kind }) => kind === 'audio')?.totalAudioEnergy ?? 0,
      seconds: inbound.find(({ kind }) => kind === 'audio')?.totalSamplesDuration ?? 0,
      path: [pair?.localCandidateId, pair?.remoteCandidateId].map((id) => byId[id]?.candidateType),
      isAudible: Array.from(document.querySelectorAll('video')).some(
        (element) =>
          !element.paused && !element.muted && (element.srcObject as MediaStream).getTracks()[0] === sound,
      ),
    };
  });
}

const OFTEN = { intervals: [100] };
// Between silence and one beep of Chromium's fake microphone.
const AUDIBLE_ENERGY = 0.001;

export async function expectToSee(page: Page, name: string) {
  const picture = page.getByRole('img', { name: `${name} on camera` }).locator('video');
  const framesShown = () =>
    picture.evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
  const shown = await framesShown();
  const { frames } = await readMedia(page);
  await expect.poll(async () => (await readMedia(page)).frames, OFTEN).toBeGreaterThan(frames + 3);
  await expect.poll(framesShown, OFTEN).toBeGreaterThan(shown);
}

export async function expectToHear(page: Page) {
  const { energy } = await readMedia(page);
  await expect
    .poll(async () => (await readMedia(page)).energy, OFTEN)
    .toBeGreaterThan(energy + AUDIBLE_ENERGY);
  expect((await readMedia(page)).isAudible).toBe(true);
}

/** Waits for a stretch of silence longer than the gap between two beeps. */
export async function expectSilence(page: Page) {
  let lastSound = await readMedia(page);
  const silentSeconds = async () => {
    const media = await readMedia(page);
    if (media.energy > lastSound.energy + AUDIBLE_ENERGY) lastSound = media;
    return media.seconds - lastSound.seconds;
  };
  await expect.poll(silentSeconds, OFTEN).toBeGreaterThan(1.5);
}

/** How many relay addresses these credentials are given. */
export function countRelayCandidates(page: Page, iceServer: RTCIceServer) {
  return page.evaluate(async (iceServer) => {
    const connection = new RTCPeerConnection({ iceServers: [iceServer], iceTransportPolicy: 'relay' });
    let count = 0;
    const gathered = new Promise((resolve) => {
      connection.onicecandidate = ({ candidate }) => (candidate ? (count += 1) : resolve(count));
    });
    connection.addTransceiver('audio');
    await connection.setLocalDescription();
    await gathered;
    connection.close();
    return count;
  }, iceServer);
}
