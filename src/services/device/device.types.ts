import type {FileReply} from '@pumpsetu/domain';
import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {ComponentType} from 'react';
import type {FormFile, LocalFile} from './localFile';

/** Where the refresh token is kept. */
export interface Keystore {
  /** A browser has no keystore: the server keeps the token in an HttpOnly cookie. */
  usesCookie: boolean;
  read(): Promise<string | undefined>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Tells the present state and every change; gives a function that stops it. */
  watch(listener: (online: boolean) => void): () => void;
}

export type PhotoSource = 'camera' | 'library';

export interface Photos {
  sources: readonly PhotoSource[];
  /** At most `limit` compressed JPEGs; none if the user backs out. */
  pick(source: PhotoSource, limit: number): Promise<LocalFile[]>;
}

export interface Files {
  /** Undefined if the user backs out. */
  pickSpreadsheet(): Promise<LocalFile | undefined>;
  /** A new copy that survives a restart, until its keeper discards it. */
  keep(file: LocalFile): Promise<LocalFile>;
  /** Deletes a kept copy, if it is still there. */
  discard(file: LocalFile): Promise<void>;
  /** The `file` of an API call. Throws `file_missing` once the bytes are gone. */
  toFormFile(file: LocalFile): Promise<FormFile>;
  toImageUri(file: LocalFile): Promise<string>;
  /** Opens the share sheet on a phone; downloads in a browser. */
  deliver(file: FileReply): Promise<void>;
}

export type CameraProblem = 'denied' | 'missing' | 'failed';

export type CameraState =
  {status: 'starting' | CameraProblem} | {status: 'live'; hasTorch: boolean};

export interface ViewfinderProps {
  /** False while the app is in the background. */
  active: boolean;
  torch: boolean;
  /** Called again and again, with the text of every QR code in view. */
  onCodes(codes: string[]): void;
  /** Stays the same function while the viewfinder is mounted. */
  onState(state: CameraState): void;
}

export interface Camera {
  /** Asks for the camera when mounted, and fills its parent with the picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Missing in a browser, where a page cannot open them. */
  openSettings?(): Promise<void>;
}

type TabTopic = 'session' | 'outbox';

/** Coordinates browser tabs, which share one storage and one cookie. */
export interface TabCoordinator {
  /** Notifies the other tabs that the stored data of `topic` has changed. */
  publishChange(topic: TabTopic): void;
  /** Returns the unsubscribe function. */
  subscribeToChanges(topic: TabTopic, listener: () => void): () => void;
  /** Runs `task` while holding the cross-tab lock `lockName`. */
  runExclusive<Result>(
    lockName: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
}

export interface Device {
  /** Undefined on a phone, which runs a single instance of the app. */
  tabs?: TabCoordinator;
  storage: AsyncStorage;
  keystore: Keystore;
  connectivity: Connectivity;
  photos: Photos;
  files: Files;
  camera: Camera;
}
