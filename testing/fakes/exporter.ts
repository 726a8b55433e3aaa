import type { SharedFileType } from '@/services/services';

import type { FakeFileStorage } from './fileStorage';

/** The content of a printed PDF is its HTML. */
export function createFakeExporter(fileStorage: FakeFileStorage) {
  const printedDocuments: string[] = [];
  const sharedFiles: { uri: string; type: SharedFileType }[] = [];

  function writeTemporaryFile(fileName: string, content: string): string {
    const uri = fileStorage.getCacheUri(fileName);
    fileStorage.files.set(uri, new Uint8Array(Buffer.from(content)));
    return uri;
  }

  return {
    printedDocuments,
    sharedFiles,

    async printPdf(html: string) {
      printedDocuments.push(html);
      return writeTemporaryFile('print.pdf', html);
    },
    captureView: async () => writeTemporaryFile('snapshot.png', 'snapshot'),
    async shareFile(uri: string, type: SharedFileType) {
      sharedFiles.push({ uri, type });
    },
  };
}
