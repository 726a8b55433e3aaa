import { randomUUID } from 'node:crypto';

import { createFakeModelRuntime } from '../fakes/modelRuntime';

export const DOCUMENT_URI = 'file:///app/documents/';
export const CACHE_URI = 'file:///app/cache/';
export const DATABASE_URI = `${DOCUMENT_URI}SQLite/tappet.db`;

function createPhoneState() {
  return {
    /** The content of each file, by URI. */
    files: new Map<string, Uint8Array>(),
    keyValues: new Map<string, string>(),
    permissions: {
      camera: 'undetermined',
      microphone: 'undetermined',
      notifications: 'undetermined',
    },
    /** How the user answers a permission prompt. */
    promptAnswer: 'granted' as 'granted' | 'denied',
    isSettingsOpen: false,
    /** The URIs that the user selects in the photo picker and the document picker. */
    selectedUris: [] as string[],
    sharedFiles: [] as { uri: string; mimeType: string }[],
    /** The requests that were scheduled or delivered, by identifier. */
    notifications: new Map<string, { content: { title: string; data: object } }>(),
    lastNotificationResponse: null as object | null,
    /** The started `AudioStream`. */
    audioStream: null as { deliverSamples(samples: Float32Array): void } | null,
    /** Supplies the output tensors. */
    models: createFakeModelRuntime(),
  };
}

/** What the operating system and the user hold outside the app. It survives a relaunch. */
export const phone = createPhoneState();

export function resetPhone(): void {
  Object.assign(phone, createPhoneState());
}

export function readFile(uri: string): Uint8Array {
  const bytes = phone.files.get(uri);
  if (!bytes) throw new Error(`no such file: ${uri}`);
  return bytes;
}

export function readTextFile(uri: string): string {
  return Buffer.from(readFile(uri)).toString();
}

/** Writes to the cache subdirectory that a library uses for its output, and returns the URI. */
export function writeCacheFile(directory: string, extension: string, content: Uint8Array | string) {
  const uri = `${CACHE_URI}${directory}/${randomUUID()}.${extension}`;
  phone.files.set(uri, new Uint8Array(Buffer.from(content)));
  return uri;
}

export function createPermissionMethods(name: keyof typeof phone.permissions) {
  async function getPermission() {
    const status = phone.permissions[name];
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  }
  async function requestPermission() {
    if (phone.permissions[name] === 'undetermined') phone.permissions[name] = phone.promptAnswer;
    return getPermission();
  }
  return [getPermission, requestPermission];
}

/** Like Expo's `SharedObject`, it throws on use after `release`. */
export class SharedObject {
  private isReleased = false;

  release(): void {
    this.isReleased = true;
  }

  assertNotReleased(): void {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }
}
