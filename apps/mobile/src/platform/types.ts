import type { ReactNode, Ref } from "react";
import type { StyleProp, TextInput, TextInputProps, TextStyle, ViewStyle } from "react-native";

export type Unsubscribe = () => void;

export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface PagerProps {
  index: number;
  /** Called when the user swipes to another page, never for a change of `index`. */
  onIndexChange: (index: number) => void;
  scrollEnabled?: boolean;
  /** One keyed element per page. Every page stays mounted. */
  children: ReactNode;
}

export interface TextSpan {
  text: string;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

/** A multiline input that grows with its text, and styles parts of it. */
export interface SpanInputProps extends Omit<
  TextInputProps,
  "value" | "children" | "multiline" | "submitBehavior" | "onSubmitEditing"
> {
  /** Their concatenated text is the input's value. */
  spans: TextSpan[];
  /** Called by the return key, which adds no line and keeps the focus. */
  onSubmitEditing: () => void;
  ref?: Ref<TextInput>;
}

export interface DateTimeOptions {
  /** In "date" mode the result keeps the time of day of `value`, and in "time" mode its day. */
  mode: "date" | "time" | "datetime";
  value: Date;
}

export interface InlinePickerProps extends DateTimeOptions {
  label: string;
  colorScheme: "light" | "dark";
  accentColor: string;
  onChange: (value: Date) => void;
}

export type InlinePicker = (props: InlinePickerProps) => ReactNode;

/** An inline picker needs a container such as a sheet; a dialog picker does not. */
export type DateTimePicker =
  | { presentation: "inline"; Picker: InlinePicker }
  | { presentation: "dialog"; pickDate: (options: DateTimeOptions) => Promise<Date | null> };

export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface LocalImage extends LocalFile, ImageSize {
  /** The upright size of the image that this one was prepared from. */
  originalSize: ImageSize;
}

export interface CameraHandle {
  takePhoto: () => Promise<LocalFile>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  facing: "back" | "front";
  flash?: "off" | "on" | "auto";
  /** `takePhoto` is valid only after this call. */
  onReady: () => void;
  onError?: (message: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Media {
  /** Offers every type of file, and several by default. Resolves to an empty array on cancellation. */
  pickDocuments: (options?: { isMultiple?: boolean }) => Promise<LocalFile[]>;
  /** Needs no permission. Resolves to an empty array on cancellation. */
  pickPhotos: (options: { limit: number }) => Promise<LocalFile[]>;
  requestCameraPermission: () => Promise<PermissionStatus>;
  /**
   * Returns an upright copy of at most 2048 px without location data; a GIF is unchanged.
   * Rejects if the image cannot be decoded.
   */
  prepareImage: (file: LocalFile) => Promise<LocalImage>;
}

export interface UploadRequest {
  /** The id that was passed to `Uploads.saveFile`. */
  id: string;
  url: string;
  method?: "POST" | "PUT";
  token: string;
  mime: string;
  /**
   * Text fields sent beside the multipart field `file`. That part's file name is restricted to
   * what a file system accepts, so send the exact name as a field.
   */
  fields?: Record<string, string>;
  /** Receives a value from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Files are addressed by id because a stored URI does not survive an iOS app update. */
export interface Uploads {
  /** Copies `file` to storage that survives a restart. */
  saveFile: (id: string, file: LocalFile) => Promise<void>;
  /** Resolves to a URI for previews, or to null if no file has this id. */
  getFileUri: (id: string) => Promise<string | null>;
  /** Resolves for any HTTP status. Rejects on a network error, a missing file or an abort. */
  sendFile: (request: UploadRequest) => Promise<UploadResponse>;
  removeFile: (id: string) => Promise<void>;
}

export interface SessionScope {
  userId: string;
  sessionId: string;
}

export interface DownloadRequest extends SessionScope {
  fileId: string;
  url: string;
  token: string;
  name: string;
  mime: string;
  /** Receives a value from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface ExportRequest extends Omit<
  DownloadRequest,
  "fileId" | "sessionId" | "onProgress"
> {
  /** Undefined for the user's own data. */
  sessionId?: string;
  onBytesReceived: (byteCount: number) => void;
}

export interface Downloads {
  /** Resolves to the cached copy if one exists. Rejects on a status other than 2xx. */
  downloadFile: (request: DownloadRequest) => Promise<LocalFile>;
  /**
   * Always downloads, and replaces the previous export of the same session. Rejects with an
   * `ApiError` on a status other than 2xx.
   */
  downloadExport: (request: ExportRequest) => Promise<LocalFile>;
  /** Opens the file in another app. Undefined where the share sheet does that, as on iOS. */
  viewFile?: (file: LocalFile) => Promise<void>;
  /** Shows the system sheet that saves or shares the file. */
  shareFile: (file: LocalFile) => Promise<void>;
  /** Removes the session's downloads and every cached image. */
  clearSessionCache: (scope: SessionScope) => Promise<void>;
  clearAllCaches: () => Promise<void>;
}

export interface Push {
  id: string;
  title: string;
  body: string;
  /** The `threadwork://` link that a tap opens. */
  url: string;
}

export interface PushGateway {
  getPermission: () => Promise<PermissionStatus>;
  /** Requests permission if it is undetermined and, once granted, schedules background polling. */
  registerDevice: () => Promise<PermissionStatus>;
  /** Stops background polling, and clears the presented pushes and the badge. */
  unregisterDevice: () => Promise<void>;
  /** Does nothing without permission. A push replaces an earlier one with the same id. */
  presentPush: (push: Push) => Promise<void>;
  /** The OS presents `push` at `date`, which must be in the future. It replaces one with its id. */
  schedulePush: (push: Push, date: Date) => Promise<void>;
  /**
   * Opens the system setting without which a scheduled push can be an hour late, and resolves when
   * the user returns. It applies to pushes scheduled afterwards. Undefined where none is needed.
   */
  openExactAlarmSettings?: () => Promise<void>;
  /** The scheduled pushes that have not fired yet. */
  listScheduledIds: () => Promise<string[]>;
  /** Cancels a scheduled push. A presented one stays in the tray. */
  cancelPush: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** The pushes in the tray. */
  listPresentedIds: () => Promise<string[]>;
  dismissPush: (id: string) => Promise<void>;
  /** `handler` runs for each push that is presented while the app is in the foreground. */
  onReceive: (handler: (push: Push) => void) => Unsubscribe;
  /** `handler` runs exactly once per tap, including a tap that preceded the subscription. */
  onOpen: (handler: (push: Push) => void) => Unsubscribe;
  setBadgeCount: (count: number) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Call while the entry module loads: a background launch mounts no component. */
  setPollHandler: (handler: () => Promise<void>) => void;
}

export interface Links {
  /** Resolves to the link that launched the app on the first call, and to null afterwards. */
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
  openUrl: (url: string) => Promise<void>;
  /** Searches for `query`, an address or the name of a place, in the maps app. */
  openMap: (query: string) => Promise<void>;
  openSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export interface DeviceEvent {
  title: string;
  notes: string;
  location: string;
  url: string;
  /** `start` and `end` are then local midnights. */
  isAllDay: boolean;
  start: Date;
  /** Exclusive. */
  end: Date;
  /** From `start`, so negative before it. Android's form takes no alarm. */
  alarmOffsetMinutes: number | null;
  /** An RFC 5545 RRULE. */
  rule: string | null;
  /** The zone in which `rule` keeps the time of day. */
  timeZone: string | null;
}

/** "closed" is also the result where the system does not tell whether the user saved. */
export type EventFormResult = "saved" | "closed" | "denied";

export interface DeviceCalendar {
  /** Shows the system's form for a new event. Rejects if no app has one. */
  showEventForm: (event: DeviceEvent) => Promise<EventFormResult>;
}

export interface NetworkState {
  isOnline: boolean;
  /** Such as "wifi" or "cellular". Undefined until it is determined. */
  type?: string;
}

export interface Connectivity {
  /** `listener` receives the current state and each change. One subscription at a time. */
  subscribe: (serverUrl: string, listener: (state: NetworkState) => void) => Unsubscribe;
}

export interface Runtime {
  /** Whether `Date` still uses a time zone that the device has left. A reload corrects it. */
  hasStaleTimeZone: () => boolean;
  reloadApp: () => Promise<void>;
}
