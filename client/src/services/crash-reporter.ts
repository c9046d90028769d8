export interface CrashReporter {
  /** Records a non-fatal error. `operation` is a constant label such as "upload-ride". */
  reportError(error: unknown, operation: string): void;
}
