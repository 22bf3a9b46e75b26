import { get } from 'node:http';
import { File } from 'expo-file-system';
import { FileSystemDownloadTask } from '../../node_modules/expo-file-system/mocks/FileSystem';

/**
 * Stands in for the native half of expo-file-system's download task, over real HTTP. As in the
 * Kotlin, Android writes as bytes come and a cancelled task may never settle. As in the Swift,
 * iOS delivers the file only when it is whole. Both tell a status only in an error's words.
 */
export function standInForNativeDownload(system) {
  const task = FileSystemDownloadTask.prototype;
  const isAndroid = system === 'android';

  async function receive(response, destination, onProgress) {
    const { statusCode, headers } = response;
    if (statusCode >= 300)
      throw new Error(`${isAndroid ? '' : 'server returned '}HTTP ${statusCode}`);
    let body = new Uint8Array(0);
    for await (const chunk of response) {
      body = Uint8Array.from([...body, ...chunk]);
      if (isAndroid) destination.write(body);
      onProgress({ bytesWritten: body.length, totalBytes: Number(headers['content-length']) });
    }
    destination.write(body);
    return destination.uri;
  }

  jest.spyOn(task, 'cancel').mockImplementation(function () {
    this.isCancelled = true;
    this.request.destroy();
  });
  return jest.spyOn(task, 'start').mockImplementation(function (url, { uri }, { headers }) {
    return new Promise((resolve, reject) => {
      const fail = (error) => (isAndroid && this.isCancelled) || reject(error);
      const onProgress = (progress) => this.emit('progress', progress);
      this.request = get(url, { headers }, (response) =>
        receive(response, new File(uri), onProgress).then(resolve, fail),
      ).on('error', fail);
    });
  });
}
