// Stand-ins for what lies under react-native-cloud-storage: its native modules, written from their Swift and
// Kotlin, and Drive's REST API, written from the library's requests. No request leaves the process.

const refusal = (code, message = code) => Promise.reject(Object.assign(new Error(message), { code }));
const sizeOf = (text) => Buffer.byteLength(text);

/**
 * `disk` is the phone's files, and `files` is the cloud's by name. Drive allows several files of one
 * name: the later ones have keys such as `name#2`.
 */
const phone = {};

function resetNatives() {
  Object.assign(phone, { files: new Map(), signedIn: true, online: true, full: false });
  Object.assign(phone, { distant: new Set(), playServices: true, token: 'fresh' });
  phone.listeners = new Set();
}

const local = {
  has: (path) => phone.disk.isFile(`file://${path}`),
  get: (path) => phone.disk.read(`file://${path}`),
  set: (path, content) => phone.disk.write(`file://${path}`, new Uint8Array(Buffer.from(content))),
};

const inContainer =
  (call) =>
  (name, ...rest) => {
    if (!phone.signedIn) return refusal('ERR_DIRECTORY_NOT_FOUND');
    if (phone.distant.has(name)) throw new Error('This would block until the download ends');
    return call(name, ...rest);
  };

const cloudKit = {
  isCloudAvailable: () => phone.signedIn,
  fileExists: (name) => phone.files.has(name) && !phone.distant.has(name),
  readFile: inContainer((name) => phone.files.get(name) ?? refusal('ERR_FILE_NOT_FOUND')),
  createFile: inContainer((name, text, scope) => scope === 'app_data' && phone.files.set(name, text)),
  deleteFile: inContainer((name) => phone.files.delete(name) || refusal('ERR_DELETE_ERROR')),
  uploadFile: inContainer((name, path) =>
    local.has(path) ? phone.files.set(name, local.get(path)) : refusal('ERR_FILE_NOT_FOUND'),
  ),
  downloadFile: inContainer((name, path) => {
    if (!phone.files.has(name)) return refusal('ERR_FILE_NOT_FOUND');
    return local.has(path) ? refusal('ERR_FILE_EXISTS') : local.set(path, phone.files.get(name));
  }),
};

// A file's id is its key in hex. Pages hold two files.
const idOf = (name) => Buffer.from(name).toString('hex');
const nameIn = (url) => Buffer.from(url.pathname.split('/files/')[1] ?? '', 'hex').toString();

function listDrive({ searchParams }) {
  const wanted = /^name = '(.*?)' and 'appDataFolder' in parents/.exec(searchParams.get('q'))?.[1];
  const nameOf = (key) => key.split('#')[0];
  const found = [...phone.files].filter(([key]) => !wanted || nameOf(key) === wanted);
  const from = Number(searchParams.get('pageToken'));
  const files = found.map(([key, text]) => ({
    id: idOf(key),
    name: nameOf(key),
    size: String(sizeOf(text)),
  }));
  return { files: files.slice(from, from + 2), nextPageToken: files[from + 2] && String(from + 2) };
}

function answerDrive(address, { method = 'GET', headers, body }) {
  const url = new URL(address);
  const name = nameIn(url);
  if (!phone.online) throw new TypeError('Network request failed');
  if (headers.Authorization !== 'Bearer fresh') return [401, { error: { status: 'UNAUTHENTICATED' } }];
  if (url.pathname.endsWith('/about')) {
    const storageQuota = { limit: '15000000000', usage: phone.full ? '15000000000' : '5' };
    return [200, { user: { permissionId: 'someone' }, storageQuota }];
  }
  if (name && !phone.files.has(name)) return [404, {}];
  if (method === 'DELETE') return [phone.files.delete(name) && 204];
  if (method === 'GET' && name) return [200, phone.files.get(name)];
  if (method === 'GET')
    return url.searchParams.get('spaces') === 'appDataFolder' ? [200, listDrive(url)] : [403, {}];
  if (phone.full && url.pathname.startsWith('/upload'))
    return [403, { error: { message: 'Quota exceeded' } }];
  if (method === 'PATCH') return [phone.files.set(name, body) && 200, {}];

  const sections = body.split(/(?:^|\r\n)--foo_bar_baz/).slice(1, -1);
  const [metadata = body, content = ''] = sections.map((section) => section.split('\r\n\r\n')[1]);
  const created = JSON.parse(metadata);
  if (created.parents[0] !== 'appDataFolder') return [403, {}];
  phone.files.set(created.name, content);
  return [200, { id: idOf(created.name) }];
}

async function fetchDrive(address, options) {
  const [status, answer] = answerDrive(address, options);
  return { ok: status < 300, status, json: async () => answer, text: async () => answer };
}

const httpFailure = (status) => refusal('ERR_NETWORK_ERROR', `Transfer error: HTTP ${status}: `);

const transfers = {
  uploadFile(path, address, options) {
    const [status] = answerDrive(address, { ...options, body: local.get(path) });
    return status === 200 || httpFailure(status);
  },
  downloadFile(address, path, options) {
    const [status, content] = answerDrive(address, options);
    return status === 200 ? local.set(path, content) : httpFailure(status);
  },
};

/** Our own module. */
const cloudAccess = {
  account: async () => (phone.signedIn ? 'someone' : null),
  addListener(event, listener) {
    if (event === 'onChange') phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
  listItems: async () =>
    [...phone.files].map(([name, text]) => ({
      name,
      bytes: sizeOf(text),
      downloaded: !phone.distant.has(name),
      uploaded: phone.online && !phone.full,
      overQuota: phone.full,
    })),
  hasPlayServices: async () => phone.playServices,
  driveToken: async (ask) => ((phone.signedIn ||= ask) ? phone.token : null),
  forgetToken: async () => void (phone.token = 'fresh'),
};

module.exports = { cloudAccess, cloudKit, fetchDrive, phone, resetNatives, transfers };
