// Everything that the app takes from its platform. An entry point hands it in.
import type { ComponentType } from 'react';
import type { Day } from '../../domain/calendar';
import type { Coordinates, PositionFix } from '../../domain/position';
import type { Role } from '../../domain/scope';
import type { Backend, Unsubscribe } from './backend';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceIdentity {
  deviceId: string;
  deviceSecret: string;
  deviceLabel: string;
}

export interface DeviceService {
  getIdentity(): Promise<DeviceIdentity>;
  getLanguageTag(): string;
  /** Calls `listener` with the current state, then on each change. */
  watchConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  copyText(text: string): Promise<void>;
}

export interface CrashReporter {
  setContext(context: { role: Role; workspaceId: string } | null): void;
  reportError(error: unknown): void;
}

export interface DatePickerProps {
  label: string;
  value: Day;
  minimum?: Day;
  maximum?: Day;
  onSelect(day: Day): void;
  onDismiss(): void;
}

/** What the app and the console both need. */
export interface CoreServices {
  backend: Backend;
  storage: KeyValueStore;
  secureStorage: KeyValueStore;
  device: DeviceService;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  crashReporter?: CrashReporter;
}

export interface Geolocator {
  /** Asks for while-in-use access unless it is decided; true if it is granted. */
  requestPermission(): Promise<boolean>;
  /** Takes one fresh foreground fix; null if there is none within `timeoutMs`. */
  getFix(timeoutMs: number): Promise<PositionFix | null>;
  openSettings(): Promise<void>;
}

export interface PositionMapProps extends Coordinates {
  label: string;
}

export interface LocalDocument {
  uri: string;
  fileName: string;
}

export interface DocumentStore {
  /** Rejects with a Refusal unless the server answers 200. */
  downloadPdf(url: string, fileName: string): Promise<LocalDocument>;
  /** Resolves whether the member shares or cancels. */
  shareDocument(document: LocalDocument): Promise<void>;
  /** Copies it to where the member keeps files; false if they cancel. */
  saveDocument(document: LocalDocument): Promise<boolean>;
  /** Deletes every download. Saved copies are the member's, and stay. */
  deleteDownloads(): Promise<void>;
}

export interface PdfViewProps {
  document: LocalDocument;
  onError(error: unknown): void;
}

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  register(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface Notifier {
  requestPermission(): Promise<boolean>;
  showNotification(message: PushMessage): Promise<void>;
}

export interface AppServices extends CoreServices {
  /** Resolves whether the member shares or cancels. */
  shareText(text: string): Promise<void>;
  geolocator: Geolocator;
  /** A view-only map that fills its parent. */
  PositionMap: ComponentType<PositionMapProps>;
  documents: DocumentStore;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  notifier: Notifier;
  /** Without it, the app never asks for the notification permission. */
  push?: PushService;
}
