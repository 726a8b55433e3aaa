import { captureRef } from 'react-native-view-shot';

import type { Exporter } from '@/services/services';

import { fetchBlob } from './fetchBlob';
import { createTemporaryFile, readBlob } from './fileStorage';

/** html2canvas draws a copy of the page, which the file service worker does not serve. */
async function inlineImages(element: HTMLElement): Promise<void> {
  for (const image of element.querySelectorAll('img')) {
    if (image.src.startsWith('http')) image.src = URL.createObjectURL(await fetchBlob(image.src));
    await image.decode();
  }
}

/** Shares a file as a download. A page cannot write a PDF, so it downloads the HTML to print. */
export const exporter: Exporter = {
  printPdf: (html) => createTemporaryFile(new Blob([html], { type: 'text/html' }), 'pdf'),
  async captureView(view) {
    await inlineImages(view.current as unknown as HTMLElement);
    const dataUri = await captureRef(view, { format: 'png', result: 'data-uri' });
    return createTemporaryFile(await fetchBlob(dataUri), 'png');
  },
  async shareFile(uri) {
    const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await readBlob(uri));
    link.download = fileName.replace(/\.pdf$/, '.html');
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
