import type { ComponentType, Ref, RefObject } from 'react';
import type { View } from 'react-native';

import type { AudioChunk } from '@/analysis/engine/audioChunk';
import type { DecodeOptions, RgbaImage } from '@/analysis/image/types';
import type { Model } from '@/analysis/model';
import type { ModelName } from '@/analysis/modelNames';
import type { Size } from '@/domain/common/geometry';
import type { Powertrain } from '@/domain/garage/vehicle';

import type { DatabaseServices } from './database/connection';

export interface RecordingListener {
  onChunk: (chunk: AudioChunk) => void;
  /** Called once, after the recorder has stopped itself: a call, backgrounding or a stalled stream. */
  onInterruption: () => void;
}

export interface AudioRecorder {
  /** Keeps the screen awake until the recording ends. Rejects with `MICROPHONE_UNAVAILABLE`. */
  start(listener: RecordingListener): Promise<{ stop(): void }>;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  positionS: number;
}

export interface Playback {
  /** Restarts from 0 s when the previous playback reached the end. */
  play(): Promise<void>;
  pause(): void;
  seek(positionS: number): Promise<void>;
  release(): void;
}

export interface AudioPlayer {
  load(uri: string, onStatus: (status: PlaybackStatus) => void): Playback;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

/** The preview fills its parent and crops the sensor image like `resizeMode: 'cover'`. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  subject: 'tire' | 'coin' | 'paint';
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface PickedPhoto {
  /** A temporary copy. */
  uri: string;
  /** The name in the photo library; null when the system gives none. */
  fileName: string | null;
  /** Epoch milliseconds from EXIF; null when the file has no date. */
  takenAt: number | null;
}

export interface FilePicker {
  /** Resolves to an empty array when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /**
   * Opens the system camera; resolves to null when the user cancels. Requests the camera
   * permission, and rejects when it is denied.
   */
  takePhoto(): Promise<PickedPhoto | null>;
  /** Resolves, once, to the photos of a pick during which Android restarted the app. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
  /** Resolves to a URI that `FileStorage.openReader` accepts; null when the user cancels. */
  pickArchive(): Promise<string | null>;
}

/** Processes one photo at a time and applies EXIF rotation. Rejects with `MEDIA_UNREADABLE`. */
export interface ImageDecoder {
  /** Reads the upright size without decoding the pixels. */
  readSize(uri: string): Promise<Size>;
  decodePixels(uri: string, options: DecodeOptions): Promise<RgbaImage>;
  /** Resolves to a base64 JPEG data URI without metadata. */
  encodeDataUri(uri: string, options: DecodeOptions): Promise<string>;
}

export interface FileReader {
  sizeBytes: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileWriter {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Writing and moving create parent directories and replace an existing file. */
export interface FileStorage {
  getDocumentUri(relativePath: string): string;
  getCacheUri(relativePath: string): string;
  hasFile(uri: string): Promise<boolean>;
  openReader(uri: string): Promise<FileReader>;
  openWriter(uri: string): Promise<FileWriter>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Resolves to an empty array when the directory does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  /** Deletes exports, temporary photos and the image caches. */
  clearCache(): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ModelRuntime {
  /** Loads a new instance on every call. Rejects with `MODEL_FAILED`. */
  loadModel(modelName: ModelName): Promise<Model>;
}

export type NotificationTarget = { reportId: string } | { vehicleId: string };

export interface LocalNotification {
  /** Scheduling an existing `id` replaces that notification. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** Epoch milliseconds; null delivers immediately. */
  deliverAt: number | null;
}

export interface NotificationScheduler {
  /** Creates or renames the Android channel. Must precede the permission request. */
  setChannelName(name: string): Promise<void>;
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether scheduled or delivered. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

export type PermissionName = 'camera' | 'microphone' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export type SharedFileType = 'pdf' | 'png' | 'txt' | 'wav' | 'zip';

export interface Exporter {
  /** Prints `html` on the region's paper size and resolves to the URI of a temporary PDF. */
  printPdf(html: string): Promise<string>;
  /** Resolves to the URI of a temporary PNG. */
  captureView(view: RefObject<View | null>): Promise<string>;
  /** May never settle when the user cancels the share sheet: do not block the UI on it. */
  shareFile(uri: string, type: SharedFileType): Promise<void>;
}

export interface VinRecord {
  make: string | null;
  model: string | null;
  year: number | null;
  engine: string | null;
  powertrain: Powertrain | null;
}

export interface VinLookup {
  /** Rejects with `VIN_LOOKUP_UNREACHABLE`, `VIN_SERVICE_UNAVAILABLE` or `VIN_NOT_FOUND`. */
  lookup(vin: string): Promise<VinRecord>;
}

/** The device capabilities that an entry passes to `App`. */
export interface Services extends DatabaseServices {
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  CameraPreview: ComponentType<CameraPreviewProps>;
  exporter: Exporter;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  generateId: () => string;
  imageDecoder: ImageDecoder;
  keyValueStorage: KeyValueStorage;
  modelRuntime: ModelRuntime;
  notificationScheduler: NotificationScheduler;
  permissions: Permissions;
  vinLookup: VinLookup;
}
