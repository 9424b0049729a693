import type { CloudFile } from '@journal/sync';
import { groupBy } from 'es-toolkit/array/groupBy';
import { orderBy } from 'es-toolkit/array/orderBy';

// The Drive requests that react-native-cloud-storage does not offer.

interface About {
  user: { permissionId: string };
  /** An unlimited account has no `limit`. */
  storageQuota: { limit?: string; usage: string };
}

interface FilePage {
  files: { id: string; name: string; size?: string }[];
  nextPageToken?: string;
}

interface DriveFile {
  id: string;
  name: string;
  bytes: number;
}

const API = 'https://www.googleapis.com/drive/v3';
const ABOUT = '/about?fields=user(permissionId),storageQuota(limit,usage)';
const FILES = '/files?spaces=appDataFolder&pageSize=1000&fields=nextPageToken,files(id,name,size)';

async function request(token: string, method: 'GET' | 'DELETE', path: string): Promise<Response> {
  const response = await fetch(API + path, { method, headers: { Authorization: `Bearer ${token}` } });
  const alreadyDeleted = method === 'DELETE' && response.status === 404;
  if (response.ok || alreadyDeleted) return response;
  throw Object.assign(new Error('Drive refused'), { status: response.status });
}

async function get<Answer>(token: string, path: string): Promise<Answer> {
  return (await (await request(token, 'GET', path)).json()) as Answer;
}

export function fetchAbout(token: string): Promise<About> {
  return get<About>(token, ABOUT);
}

async function fetchFiles(token: string): Promise<DriveFile[]> {
  const files: DriveFile[] = [];
  let next = '';
  do {
    const page = await get<FilePage>(token, FILES + next);
    for (const { id, name, size } of page.files) files.push({ id, name, bytes: Number(size ?? 0) });
    next = page.nextPageToken ? `&pageToken=${encodeURIComponent(page.nextPageToken)}` : '';
  } while (next);
  return files;
}

/**
 * Lists one file for each name, with its size, which alone tells a whole upload from one that was cut short.
 * A retried upload can leave two files of one name, and the library reads whichever comes first. A name fixes its
 * content, so the largest is kept and the others are deleted. Ties go by id, so every device keeps the same one.
 */
export async function listUniqueFiles(token: string): Promise<CloudFile[]> {
  const listing: CloudFile[] = [];
  for (const sameName of Object.values(groupBy(await fetchFiles(token), ({ name }) => name))) {
    const [kept, ...duplicates] = orderBy(sameName, ['bytes', 'id'], ['desc', 'asc']);
    if (!kept) continue;
    // The library creates a file empty and then fills it, so an upload may still be writing to any of them.
    const surplus = kept.bytes > 0 ? duplicates : [];
    // One that stays is tried again at the next listing. Meanwhile only reads of its own name can fail.
    for (const { id } of surplus) await request(token, 'DELETE', `/files/${id}`).catch(() => undefined);
    listing.push({ name: kept.name, bytes: kept.bytes, state: 'stored' });
  }
  return listing;
}
