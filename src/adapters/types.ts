import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { PushData, PushPlatform } from '../services/generated';
import type { Settings } from '../stores/settingsStore';
import type { Position } from '../utils/distance';

export type Unsubscribe = () => void;

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface LocationProvider {
  /** Asks for permission if needed. Resolves to null when it is denied or no position is available. */
  getCurrentPosition(): Promise<Position | null>;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
  /** True when the user tapped the push, including the tap that launched the app. */
  wasOpened: boolean;
}

export interface PushGateway {
  readonly platform: PushPlatform;
  /** Asks for permission if needed. Resolves to the device token, or null when refused. */
  register(): Promise<string | null>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Reads the permission without asking for it. */
  getPermission(): Promise<PushPermission>;
}

export interface LinkOpener {
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  /** The label of the destructive action. */
  confirmLabel: string;
  cancelLabel: string;
}

export interface PickedPhoto {
  uri: string;
}

export interface PhotoPicker {
  /** Resolves to an empty list when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Shrinks the photo and returns it as a JPEG upload body. */
  prepareUpload(photo: PickedPhoto): Promise<Blob>;
}

export interface MapPin extends Position {
  id: string;
  name: string;
}

export interface ShopMapProps {
  center: Position;
  /** Draws the search radius as a ring around `center`. */
  radiusKm?: number;
  pins: MapPin[];
  selectedPinId?: string;
  /** False for a still preview inside a scroll view. */
  isInteractive: boolean;
  onPressPin?: (pinId: string) => void;
  onPressMap?: (position: Position) => void;
}

export interface HtmlViewProps {
  /** A complete HTML document. Its scripts never run. */
  html: string;
  title: string;
  onPressLink: (url: string) => void;
}

/** Everything that the app takes from the device. An entry point hands it to `App`. */
export interface Adapters {
  getCurrentTime(): Date;
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
  /** Applies the setting to alerts, pickers and system bars. Omitted where there are none. */
  setNativeAppearance?(appearance: Settings['appearance']): void;
  tokenStorage: TokenStorage;
  locationProvider: LocationProvider;
  pushGateway: PushGateway;
  linkOpener: LinkOpener;
  photoPicker: PhotoPicker;
  ShopMap: ComponentType<ShopMapProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
