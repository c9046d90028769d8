import { EventEmitter } from 'node:events';
import { createLocalDatabase } from '../../../client/src/db/local-database';
import { MIGRATIONS } from '../../../client/src/db/migrations';
import { createRideSync } from '../../../client/src/features/sync/ride-sync';
import { openNodeSqlite } from '../node-sqlite';
import { createAppProcess } from './app-process';

/** The app's ride store, upload queue and downloader on real SQLite, on a phone that can restart. */
export class SyncPhone {
  connection = openNodeSqlite();
  fileNames = new Set();
  crashReports = [];
  completedJobs = [];
  session = null;
  isOnline = true;
  events = new EventEmitter();
  appProcess = createAppProcess();
  rideStore;
  uploadQueue;
  rideDownloader;

  files = {
    copyFile: async (_sourceUri, name) => void this.fileNames.add(name),
    getFileUri: async (name) => `file:///${name}`,
    listFileNames: async () => [...this.fileNames],
    deleteFile: async (name) => void this.fileNames.delete(name),
    createJpegUploadPart: async () => new Blob([this.jpeg]),
  };

  /** `createApi` takes a token and an `onUnauthorized` callback. `jpeg` is the content of every photo file. */
  constructor(
    private readonly createApi,
    private readonly jpeg = new Uint8Array(),
  ) {
    this.startApp();
  }

  private startApp() {
    const { guardMethods } = this.appProcess;
    const handleUnauthorized = (token) => this.session?.token === token && this.setSession(null);
    const rideSync = createRideSync({
      database: createLocalDatabase(async () => guardMethods(this.connection), MIGRATIONS),
      files: guardMethods(this.files),
      createApi: (token) => guardMethods(this.createApi(token, handleUnauthorized)),
      getSession: () => this.session,
      watchSession: (listener) => this.events.on('session', listener),
      network: { watchConnectivity: (listener) => this.events.on('connectivity', listener) },
      system: { watchForeground: (listener) => this.events.on('foreground', listener) },
      crashReporter: { reportError: (error, operation) => this.crashReports.push({ error, operation }) },
      onJobCompleted: (job) => this.completedJobs.push(job),
    });
    Object.assign(this, rideSync);
    this.setOnline(this.isOnline);
    this.setSession(this.session);
  }

  async restartApp() {
    this.appProcess.killNow();
    // SQLite rolls back the open transaction of a killed process; the statement fails if there is none.
    await Promise.allSettled([this.connection.execAsync('ROLLBACK')]);
    this.events.removeAllListeners();
    this.appProcess = createAppProcess();
    this.startApp();
  }

  setSession(session) {
    this.session = session;
    this.events.emit('session');
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.events.emit('connectivity', isOnline);
  }

  async countRows(table) {
    return (await this.connection.getAllAsync(`SELECT 1 FROM ${table}`, [])).length;
  }

  closePhone() {
    this.appProcess.killNow();
    this.connection.close();
  }
}
