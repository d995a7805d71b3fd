import { createHash } from 'node:crypto';
import { documentsApi } from '@mohar/domain/documents/contract';
import { VAULT_QUOTA_BYTES } from '@mohar/domain/documents/limits';
import { MIME_TYPES } from '@mohar/domain/files/file-kinds';
import { requestsApi } from '@mohar/domain/requests/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import { Platform } from 'react-native';
import { UploadCard } from '@/components/files';
import { MatterRequests } from '@/components/requests/MatterRequests';
import { online } from '@/lib/api/connectivity';
import { currentSession, expireToken } from '@/lib/api/session';
import { openFile } from '@/lib/files/linkedFiles';
import { fileStore } from '@/lib/offline/files';
import { device, fakeServer, press, renderApp, renderScreen } from '@mohar/test/screens/index';
import { disk } from '@mohar/test/screens/fileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), maybeCompleteAuthSession: jest.fn() }));
jest.mock('expo-audio', () => ({}));

const BYTES = new Uint8Array([1, 2, 3]);
const deed = {
  id: '00000000-0000-4000-8000-0000000000d1',
  name: 'Deed: M/s Rao [2].pdf',
  mime: 'application/pdf',
  sizeBytes: 3,
  folder: 'agreements',
  uploadedAt: '2027-01-05T05:00:00.000Z',
};
const cache = new Directory('cache');
const sent = () => fakeServer.requests(documentsApi.upload).map(({ query }) => query);

beforeEach(() => {
  disk.clear();
  disk.set('cache/ImagePicker/1.jpeg', BYTES).set('cache/DocumentPicker/2.pdf', BYTES);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'cache/DocumentPicker/2.pdf', name: 'SCAN.PDF' }] });
  fakeServer.on(documentsApi.list, ({ query }) => ({ items: query.sha256 ? [] : [deed], next: null }));
  fakeServer.on(documentsApi.usage, { usedBytes: 3, folders: [{ folder: 'agreements', count: 1 }] });
  fakeServer.on(documentsApi.upload, { document: deed, existing: false });
  fakeServer.on(documentsApi.get, { ...deed, addedBy: null, uses: [], keptBecause: null });
  fakeServer.on(documentsApi.link, { url: '/api/signed' });
});

test('uploads a HEIC photo as the JPEG that the picker makes of it, unless the vault is full', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'cache/ImagePicker/1.jpeg', fileName: 'IMG_0042.HEIC', mimeType: 'image/heic' }],
  });
  await renderApp({ path: '/vault?folder=evidence' });
  await press('Upload');
  await press(/Photos/);
  await waitFor(() => expect(sent()).toEqual([{ name: 'IMG_0042.HEIC', folder: 'evidence' }]));
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
  expect(fakeServer.requests(documentsApi.list).map(({ query }) => query.sha256)).toContain(
    createHash('sha256').update(BYTES).digest('hex'),
  );

  fakeServer.on(documentsApi.usage, { usedBytes: VAULT_QUOTA_BYTES, folders: [] });
  await press('Upload');
  await press(/Files/);
  expect(await screen.findByText(/does not fit in your 2 GB vault/)).toBeOnTheScreen();
  expect(sent()).toHaveLength(1);
});

test('takes the JPEG that Android makes of a WebP, but no logo whose content turns out to be a PDF', async () => {
  disk.set('cache/ImagePicker/3.webp', BYTES);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'cache/ImagePicker/3.webp', fileName: 'logo.webp', mimeType: 'image/webp' }],
  });
  const onChange = jest.fn();
  await renderScreen(<UploadCard label="Logo" kinds={['jpg', 'png']} value={null} onChange={onChange} />);
  await press('Upload Logo');
  await press(/Photos/);
  expect(await screen.findByText('This is not a JPG or PNG file')).toBeOnTheScreen();
  expect(sent()).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  expect(onChange).not.toHaveBeenCalled();
});

test('photographs an answer page by page, and sends nothing while a page is missing', async () => {
  const page = (id) => ({ document: { ...deed, id, mime: 'image/jpeg' }, existing: false });
  fakeServer.on(
    documentsApi.upload,
    jest
      .fn()
      .mockResolvedValueOnce(page('front'))
      .mockRejectedValueOnce(new Error('The signal dropped'))
      .mockResolvedValue(page('back')),
  );
  fakeServer.on(requestsApi.answer, {});
  requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'cache/ImagePicker/1.jpeg', fileName: '1.jpeg' }] });
  const open = [{ id: 'r1', label: 'PAN card', raisedAt: deed.uploadedAt }];
  await renderScreen(<MatterRequests matter={{ id: 'm1', status: 'info_needed', requests: { open } }} />);
  await press('Upload PAN card');
  await press(/Camera/);
  expect(await screen.findByText('Enable the camera in Settings')).toBeOnTheScreen();
  await press(/Camera/);
  await press('Take the next page');
  await screen.findByText('Page 2 taken');
  await press('That is all');
  await screen.findByRole('button', { name: /^Retry/ });
  expect(screen.getByRole('button', { name: 'Send this page' })).toBeDisabled();
  await press(/^Retry/);
  fireEvent.press(await screen.findByRole('button', { name: 'Send 2 pages', disabled: false }));
  await waitFor(() =>
    expect(fakeServer.requests(requestsApi.answer)).toMatchObject([
      { params: { requestId: 'r1' }, body: { documentId: 'front', furtherPageIds: ['back'] } },
    ]),
  );
  expect(sent()[0].name).toMatch(/^Photo \d/);
});

if (Platform.OS === 'android') {
  test('pages outlive the app being ended behind the camera, and Back leaves a folder before the vault', async () => {
    const photograph = (uri, bytes) => new File(uri).write(new Uint8Array(bytes));
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync
      .mockImplementationOnce(async () => {
        photograph('cache/ImagePicker/first.jpeg', [4]);
        return { assets: [{ uri: 'cache/ImagePicker/first.jpeg' }] };
      })
      .mockImplementationOnce(() => new Promise(() => photograph('cache/ImagePicker/second.jpeg', [5])));
    await renderApp({ path: '/vault?folder=evidence' });
    await press('Upload');
    await press(/Camera/);
    await press('Take the next page');
    await waitFor(() => expect(disk.has('cache/ImagePicker/second.jpeg')).toBe(true));
    screen.unmount();

    await renderApp({ path: '/more' });
    expect(await screen.findByText('Your photo is safe')).toBeOnTheScreen();
    await press('Upload');
    await press(/Use the 2 photos you just took/);
    await waitFor(() => expect(sent()).toMatchObject([{ folder: 'evidence' }, { folder: 'evidence' }]));

    await device.pressBack();
    expect(screen.getByLabelText('Search your vault')).toBeOnTheScreen();
  });
}

test("opens a PDF in the phone's viewer, shares it under its own name, and erases every copy when the session ends", async () => {
  await renderApp({ path: `/documents/${deed.id}` });
  await press('Open PDF');
  const copy = expect.stringMatching(/\/Deed_ M_s Rao \(2\)\.pdf$/);
  await waitFor(() =>
    Platform.OS === 'ios'
      ? expect(openBrowserAsync).toHaveBeenCalledWith('http://mohar.test/api/signed', expect.anything())
      : expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
          data: copy,
          type: deed.mime,
          flags: 1,
        }),
  );
  await press('Share');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(copy, expect.objectContaining({ mimeType: deed.mime })),
  );
  await act(() => expireToken(currentSession.get().token));
  expect(cache.list()).toEqual([]);
});

test('a Word file goes to another app, never to the browser', async () => {
  await openFile({ name: 'Reply.docx', mime: MIME_TYPES.docx, getLink: async () => ({ url: '/api/reply' }) });
  const opened =
    Platform.OS === 'ios' ? shareAsync.mock.lastCall[0] : startActivityAsync.mock.lastCall[1].data;
  expect(opened).toMatch(/\/Reply\.docx$/);
});

test('a file picked offline outlasts a restart and an emptied cache, then uploads by itself', async () => {
  let draft = null;
  function Field() {
    const [value, setValue] = useState(draft);
    return (
      <UploadCard keepOffline label="Work" value={value} onChange={(choice) => setValue(save(choice))} />
    );
  }
  const save = (choice) => (draft = JSON.parse(JSON.stringify(choice)));

  fakeServer.setReachable(false);
  await renderScreen(<Field />);
  await press('Upload Work');
  await press(/Files/);
  expect(await screen.findByText(/Saved on this device/)).toBeOnTheScreen();
  const { keptId } = draft;
  screen.unmount();
  cache.delete();

  fakeServer.setReachable(true);
  online.set(true);
  let sending;
  fakeServer.on(documentsApi.upload, () => {
    sending = cache.list().map(({ uri }) => [...disk.get(uri)]);
    return { document: deed, existing: false };
  });
  await renderScreen(<Field />);
  expect(await screen.findByText(deed.name)).toBeOnTheScreen();
  expect([sending, cache.list()]).toEqual([[[...BYTES]], []]);
  await waitFor(async () => expect(await fileStore.get(keptId)).toBeNull());
});
