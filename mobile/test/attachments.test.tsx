import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { useState } from 'react';
import { AppState, Platform } from 'react-native';

import { AttachmentField } from '@/components/attachments/attachment-field';
import { AttachmentList } from '@/components/attachments/attachment-list';
import { useUploadQueue } from '@/hooks/use-upload-queue';
import { setTokenSource } from '@/lib/api';
import '@/lib/i18n';
import { signOut, useSessionStore } from '@/stores/session-store';

const mockDisk = new Map();

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-image-viewing', () => 'ImageViewing');
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    inside = () => [...mockDisk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    get exists() {
      return this.inside().length > 0;
    }
    get contentUri() {
      return this.uri.replace('file:///', 'content://');
    }
    get size() {
      return mockDisk.get(this.uri)?.length;
    }
    create = () => mockDisk.set(this.uri, new Uint8Array());
    write = (bytes: Uint8Array) => mockDisk.set(this.uri, bytes);
    delete = () => this.inside().forEach((uri) => mockDisk.delete(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

let requests: any[];
let sent: jest.Mock;

class StandInRequest {
  headers: Record<string, string> = {};
  upload: any = {};
  [other: string]: any;
  open = (method: string, url: string) => Object.assign(this, { method, url });
  setRequestHeader = (name: string, value: string) => (this.headers[name] = value);
  send = (body: unknown) => requests.push(Object.assign(this, { body }));
  abort = jest.fn(() => this.onabort());
  answer = (status: number, body: unknown) =>
    act(async () => {
      Object.assign(this, { status, response: new TextEncoder().encode(JSON.stringify(body)).buffer }).onload();
    });
}

const permission = (status: string) =>
  ({ status, granted: status === 'granted', canAskAgain: status !== 'denied' }) as never;
const button = (name: string | RegExp) => screen.getByRole('button', { name });
const press = (name: string | RegExp) => act(async () => void fireEvent.press(button(name)));
const report = {
  uri: 'file:///cache/DocumentPicker/1.pdf',
  name: 'İş göremezlik.pdf',
  mimeType: 'application/pdf',
  size: 900,
};
const stored = { id: 'a1', formId: 'f1', name: report.name, mimeType: report.mimeType, sizeBytes: 7 };

function Editor() {
  const [uploads, queue] = useUploadQueue();
  const [saving, setSaving] = useState(false);
  async function send() {
    setSaving(true);
    sent(await queue.send({ id: 'f1', version: 3 }));
    setSaving(false);
  }
  return <AttachmentField form={undefined} uploads={uploads} queue={queue} saving={saving} onSend={send} />;
}

async function openSheet() {
  render(<Editor />);
  await press('Add a file');
}

async function pickReport(asset = report) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] } as never);
  await openSheet();
  await press(/Files/);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockDisk.clear();
  requests = [];
  sent = jest.fn();
  Object.assign(globalThis, {
    XMLHttpRequest: StandInRequest,
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  });
  setTokenSource({ current: async () => 'first', replace: async () => 'second' });
  useSessionStore.setState({ status: 'signed-in', owner: 'org:deniz' });
  jest.mocked(ImagePicker.getCameraPermissionsAsync).mockResolvedValue(permission('undetermined'));
  jest.mocked(ImagePicker.getMediaLibraryPermissionsAsync).mockResolvedValue(permission('undetermined'));
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(permission('granted'));
});

describe('permissions', () => {
  it('greys out denied sources, links to the settings, and looks again on return', async () => {
    jest.mocked(ImagePicker.getCameraPermissionsAsync).mockResolvedValue(permission('denied'));
    jest.mocked(ImagePicker.getMediaLibraryPermissionsAsync).mockResolvedValue(permission('denied'));
    await openSheet();
    expect(button(/Camera/)).toBeDisabled();
    expect(button(/Photo library/)).toBeDisabled();
    expect(button(/Files/)).toBeEnabled();
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();

    jest.mocked(ImagePicker.getCameraPermissionsAsync).mockResolvedValue(permission('granted'));
    await act(async () =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
    );
    expect(button(/Camera/)).toBeEnabled();
    expect(button(/Photo library/)).toBeDisabled();
  });

  it('does not open the camera when the person refuses it', async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(permission('denied'));
    await openSheet();
    await press(/Camera/);
    expect(button(/Camera/)).toBeDisabled();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe('pickers', () => {
  it('shrinks a photo by its upright sides, and lowers the quality until it is small', async () => {
    // The picker gives the sides as stored, before the turn.
    const asset = {
      uri: 'file:///IMG_1.HEIC',
      fileName: 'IMG_1.HEIC',
      mimeType: 'image/heic',
      width: 4032,
      height: 3024,
    };
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    mockDisk.set('file:///0.82', { length: 1_000_000 }).set('file:///0.68', { length: 600_000 });
    const image = {
      width: 3024,
      height: 4032,
      release() {},
      saveAsync: async ({ compress }: any) => ({ uri: `file:///${compress}` }),
    };
    const editor: any = { resize: jest.fn(() => editor), renderAsync: async () => image, release() {} };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(editor);

    await openSheet();
    await press(/Photo library/);
    expect(editor.resize).toHaveBeenCalledWith({ height: 1600 });
    expect(requests[0].body.getAll('file')).toEqual([{ uri: 'file:///0.68', name: 'IMG_1.jpg', type: 'image/jpeg' }]);
  });

  it('sends nothing when the camera is cancelled, and says so when it cannot open', async () => {
    jest
      .mocked(ImagePicker.launchCameraAsync)
      .mockResolvedValueOnce({ canceled: true, assets: null })
      .mockRejectedValueOnce(new Error('No camera'));
    await openSheet();
    await press(/Camera/);
    expect(screen.queryByText(/could not be opened/)).toBeNull();
    await press(/Camera/);
    expect(screen.getByText(/could not be opened/)).toBeVisible();
    expect(requests).toEqual([]);
  });

  it('refuses a file over 10 MB without sending it', async () => {
    await pickReport({ ...report, size: 10 * 1024 * 1024 + 1 });
    expect(screen.getByText('The file is larger than 10 MB.')).toBeVisible();
    expect(requests).toEqual([]);
  });
});

describe('uploading', () => {
  it('shows progress, and retries with the same key and a renewed token', async () => {
    await pickReport();
    expect(requests[0]).toMatchObject({ method: 'POST', url: 'https://hr.test/forms/f1/attachments' });
    expect(requests[0].body.getAll('name')).toEqual([report.name]);
    await act(async () => requests[0].upload.onprogress({ loaded: 400, total: 1000 }));
    expect(screen.getByRole('progressbar', { name: `Uploading ${report.name}` })).toHaveAccessibilityValue({ now: 40 });

    await act(async () => requests[0].onerror());
    expect(sent).toHaveBeenLastCalledWith(null);
    await press(`Retry ${report.name}`);
    await requests[1].answer(401, { status: 401, code: 'unauthenticated', detail: '' });
    await requests[2].answer(201, { ...stored, formVersion: 4 });

    expect(requests[2].headers).toEqual({ ...requests[0].headers, Authorization: 'Bearer second' });
    expect(requests[2].headers['Idempotency-Key']).toHaveLength(36);
    expect(sent).toHaveBeenLastCalledWith(4);
    expect(screen.queryByText(report.name)).toBeNull();
  });

  it('keeps the version that was seen when the form has also changed elsewhere', async () => {
    await pickReport();
    await requests[0].answer(201, { ...stored, formVersion: 5 });
    expect(sent).toHaveBeenLastCalledWith(3);
  });

  it('stops a file that is removed', async () => {
    await pickReport();
    await press(`Remove ${report.name}`);
    expect(requests[0].abort).toHaveBeenCalled();
    expect(sent).toHaveBeenLastCalledWith(3);
  });
});

describe('opening', () => {
  const viewer = jest.mocked(Platform.OS === 'android' ? startActivityAsync : shareAsync);
  const showList = (attachment: object) =>
    render(<AttachmentList form={{ attachments: [attachment as never], allowedActions: [] }} />);

  it("hands a PDF to the device's viewer, and erases it at sign-out", async () => {
    mockDisk.set(report.uri, 'picked earlier');
    showList(stored);
    await press(`Open ${report.name}`);
    await requests[0].answer(200, 'bytes');
    await press(`Open ${report.name}`);

    expect(requests).toHaveLength(1);
    const path = `cache/downloads/a1/${report.name}`;
    expect(viewer.mock.calls[1]).toEqual(
      Platform.OS === 'android'
        ? ['android.intent.action.VIEW', { data: `content://${path}`, type: 'application/pdf', flags: 1 }]
        : [`file:///${path}`, { mimeType: 'application/pdf', dialogTitle: report.name }],
    );
    expect(mockDisk.size).toBe(2);
    await act(signOut);
    expect(mockDisk.size).toBe(0);
  });

  it('offers a file to other apps when none can show it', async () => {
    if (Platform.OS === 'android') viewer.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    showList(stored);
    await press(`Open ${report.name}`);
    await requests[0].answer(200, 'bytes');
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('keeps the menu under the share sheet until that has closed', async () => {
    const shareSheet = { close() {} };
    viewer.mockReturnValueOnce(new Promise((resolve) => (shareSheet.close = resolve)));
    showList(stored);
    await press(`Options for ${report.name}`);
    await press('Open');
    await requests[0].answer(200, 'bytes');
    expect(viewer).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('button', { name: 'Open' })).not.toBeNull();
    await act(async () => shareSheet.close());
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('drops a download that arrives after sign-out', async () => {
    showList(stored);
    await press(`Open ${report.name}`);
    await act(signOut);
    await requests[0].answer(200, 'bytes');
    expect(mockDisk.size).toBe(0);
    expect(viewer).not.toHaveBeenCalled();
  });

  it('shows HEIC in its own viewer only where the system can decode it', async () => {
    showList({ ...stored, name: 'a.heic', mimeType: 'image/heic' });
    await press('Open a.heic');
    await requests[0].answer(200, 'bytes');
    const viewers = () => screen.UNSAFE_queryAllByType('ImageViewing' as never).length;
    await waitFor(() => expect([viewers(), viewer.mock.calls.length]).toEqual(Platform.OS === 'ios' ? [1, 0] : [0, 1]));
  });
});
