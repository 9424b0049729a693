import { File } from 'expo-file-system';

import { joinTracks, ticksOf, type AudioTrack } from './m4a/audioTrack';
import { readM4a } from './m4a/readM4a';
import { writeM4a } from './m4a/writeM4a';
import { recordFile, type FileRecording } from './microphone';
import type { CreateTakeRecorder, RecordedFile, RecoverFiles } from './takeRecorderPort';
import { discardTemporary } from '../files/temporaryFiles';

const secondsOf = (parts: readonly RecordedFile[]): number =>
  parts.reduce((sum, { seconds }) => sum + seconds, 0);

const trackIn = async (uri: string): Promise<AudioTrack> => readM4a(await new File(uri).bytes());

/** Gives the parts back as they are where they cannot be joined, as on a full disk. */
async function join(parts: RecordedFile[]): Promise<RecordedFile[]> {
  const [first, second] = parts;
  if (!first || !second) return parts;
  const uri = first.uri.replace(/\.\w+$/, '-joined$&');
  try {
    const tracks = await Promise.all(parts.map((part) => trackIn(part.uri)));
    await new File(uri).write(writeM4a(joinTracks(tracks)));
  } catch {
    discardTemporary(uri);
    return parts;
  }
  for (const part of parts) discardTemporary(part.uri);
  return [{ uri, seconds: secondsOf(parts) }];
}

/**
 * A pause closes the file, and resuming starts another. A recorder that is only paused resumes by itself after a
 * call, may then overwrite its file on iOS, and leaves nothing playable if the app is killed meanwhile.
 */
export const createTakeRecorder: CreateTakeRecorder = (limitSeconds, onFiles) => {
  const parts: RecordedFile[] = [];
  let open: FileRecording | null = null;

  const noteFiles = (files: readonly { uri: string | null }[]): void =>
    onFiles(files.flatMap(({ uri }) => uri ?? []));

  async function closePart(): Promise<void> {
    if (!open) return;
    const closing = open;
    const { seconds } = closing.read();
    open = null;
    const uri = await closing.finish();
    if (uri) parts.push({ uri, seconds });
  }

  return {
    async record() {
      open = await recordFile(limitSeconds - secondsOf(parts));
      noteFiles([...parts, open]);
    },
    read() {
      const reading = open?.read() ?? { running: false, seconds: 0, decibels: -Infinity };
      return { ...reading, seconds: secondsOf(parts) + reading.seconds };
    },
    async pause() {
      await closePart();
      noteFiles(parts);
    },
    async finish() {
      await closePart();
      const files = await join(parts);
      if (files !== parts) noteFiles(files);
      return files;
    },
  };
};

export const recoverFiles: RecoverFiles = async (uris) => {
  const parts: RecordedFile[] = [];
  for (const uri of uris) {
    const track = await trackIn(uri).catch(() => null);
    if (track) parts.push({ uri, seconds: ticksOf(track) / track.timescale });
    else discardTemporary(uri);
  }
  return { files: await join(parts), complete: parts.length === uris.length };
};
