import type { MicrophoneReading } from './microphone';

/** A temporary file. */
export interface RecordedFile {
  uri: string;
  seconds: number;
}

/** Records one take, across its pauses. Await each call before the next. */
export interface TakeRecorder {
  /** Starts, or resumes after a pause. */
  record(): Promise<void>;
  /** `seconds` counts the whole take. */
  read(): MicrophoneReading;
  pause(): Promise<void>;
  /** One file; none where the device failed to write it; several where its parts could not be joined. */
  finish(): Promise<RecordedFile[]>;
}

/** `onFiles` is told of the take's temporary files whenever they change, so that they can be found after a kill. */
export type CreateTakeRecorder = (limitSeconds: number, onFiles: (uris: string[]) => void) => TakeRecorder;

/** What can be played of the files that a killed take left. It deletes the others. */
export type RecoverFiles = (uris: readonly string[]) => Promise<{ files: RecordedFile[]; complete: boolean }>;
