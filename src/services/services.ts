import type { ReminderNotifier } from './reminder-notifier';

export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeSql: (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
};

export type Databases = {
  openDatabase: (name: string) => Promise<SqlConnection>;
  /** The database must be closed. A missing one is not an error, so that an interrupted wipe can run again. */
  deleteDatabase: (name: string) => Promise<void>;
};

export type TokenKey = 'session' | 'inactiveAccounts';

export type TokenStorage = {
  readValue: (key: TokenKey) => Promise<string | null>;
  writeValue: (key: TokenKey, value: string) => Promise<void>;
  deleteValue: (key: TokenKey) => Promise<void>;
};

/** A photo's `name` is `<account id>/<file name>`, because a phone can hold the photos of several accounts. */
export type Files = {
  /** Copies a JPEG out of the purgeable cache, under a name that stays valid across app updates. */
  savePhoto: (name: string, sourceUri: string) => Promise<void>;
  getPhotoUri: (name: string) => Promise<string>;
  /** Returns a multipart body with the photo in the field `file`. */
  createPhotoForm: (name: string) => Promise<FormData>;
  deletePhoto: (name: string) => Promise<void>;
  /** Downloads a public image into the disk cache, unless it is there already. Resolves to whether it is cached. */
  cacheImage: (url: string) => Promise<boolean>;
  readText: (uri: string) => Promise<string>;
  /** Deletes the photos of `accountId`, and every export, picker copy and cached image. */
  deleteAccountFiles: (accountId: string) => Promise<void>;
};

export type SharedFile = { name: string; mimeType: string; content: string };

export type Sharing = {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
};

/** What differs between a phone, the browser preview and a test. Each entry constructs it. */
export type Services = {
  apiUrl: string;
  databases: Databases;
  tokenStorage: TokenStorage;
  reminderNotifier: ReminderNotifier;
  files: Files;
  sharing: Sharing;
};
