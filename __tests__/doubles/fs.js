import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {fileURLToPath} from 'node:url';
import {Platform} from 'react-native';
import {nativeError, phone, phoneFolder} from './phone';

export function assertRoom() {
  if (phone.isDiskFull) {
    throw Platform.OS === 'ios'
      ? nativeError('ENSCOCOAERRORDOMAIN640', 'There isn’t enough space.')
      : nativeError('EUNSPECIFIED', 'ENOSPC (No space left on device)');
  }
}

const forever = () => new Promise(() => {});

async function download({fromUrl, toFile, headers, resumable}) {
  if (phone.hangsDownload) {
    fs.writeFileSync(toFile, 'part');
    await forever();
  }
  const response = await new Promise((resolve, reject) => {
    http.get(fromUrl, {headers, agent: false}, resolve).on('error', reject);
  });
  const {statusCode} = response;
  // A refusal resolves too, with no file written.
  if (statusCode >= 300) {
    response.resume();
    return {statusCode, bytesWritten: 0};
  }
  assertRoom();
  try {
    await pipeline(response, fs.createWriteStream(toFile));
  } catch (error) {
    if (Platform.OS === 'android') {
      throw error;
    }
    // iOS waits to be resumed, and never settles.
    resumable?.();
    await forever();
  }
  return {statusCode, bytesWritten: fs.statSync(toFile).size};
}

// As in the real library, a missing file or parent folder rejects.
const writingWith = write => async (file, text, encoding) => {
  assertRoom();
  // Android reads the path as a URI.
  const isUri = Platform.OS === 'android';
  write(isUri ? fileURLToPath(`file://${file}`) : file, text, encoding);
};

export default {
  get DocumentDirectoryPath() {
    return phoneFolder('Documents');
  },
  get CachesDirectoryPath() {
    return phoneFolder('Caches');
  },
  exists: async file => fs.existsSync(file),
  stat: async file => ({size: fs.statSync(file).size}),
  unlink: async file => fs.rmSync(file, {recursive: true}),
  mkdir: async folder => {
    fs.mkdirSync(folder, {recursive: true});
  },
  readdir: async folder => [...fs.readdirSync(folder)],
  readDir: async folder =>
    Array.from(fs.readdirSync(folder), name => ({
      name,
      path: path.join(folder, name),
    })),
  async moveFile(from, to) {
    if (Platform.OS === 'ios' && fs.existsSync(to)) {
      throw nativeError('ENSCOCOAERRORDOMAIN516', 'The item already exists.');
    }
    fs.renameSync(from, to);
  },
  async read(file, length, position, encoding) {
    const isIos = Platform.OS === 'ios';
    const end = isIos && length === 0 ? undefined : position + length;
    const bytes = fs.readFileSync(file).subarray(position, end);
    // Android can't encode the count of -1 that it gets at the end of a file.
    if (!isIos && length > 0 && bytes.length === 0) {
      throw nativeError('EUNSPECIFIED', 'length=-1');
    }
    return bytes.toString(encoding);
  },
  writeFile: writingWith(fs.writeFileSync),
  async appendFile(...args) {
    // iOS catches an exception here, and reports it in another form.
    if (phone.isDiskFull && Platform.OS === 'ios') {
      throw Object.assign(
        nativeError('ERNFS0', 'The operation couldn’t be completed.'),
        {
          userInfo: {
            ExceptionReason:
              '*** -[NSConcreteFileHandle writeData:]: No space left on device',
          },
        },
      );
    }
    return writingWith(fs.appendFileSync)(...args);
  },
  downloadFile: options => ({jobId: 1, promise: download(options)}),
  stopDownload() {},
};
