import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Exporter, SharedFileType } from '../services';

const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
/** The regions whose printers use Letter paper, according to the Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
/** Only iOS reads these margins; Android reads the document's `@page` rule. */
const PAGE_MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };
/** Android's web view otherwise scales the document's text by the system font size. */
const TEXT_ZOOM_PERCENT = 100;

/** Android reads `mimeType` and iOS reads `UTI`. */
const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  wav: { mimeType: 'audio/x-wav', UTI: 'com.microsoft.waveform-audio' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const exporter: Exporter = {
  async printPdf(html) {
    const { uri } = await printToFileAsync({
      html,
      ...(LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER_SIZE_PT : A4_SIZE_PT),
      margins: PAGE_MARGINS_PT,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    return uri;
  },
  async captureView(view) {
    // view-shot resolves to a path on iOS and to a URI on Android.
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    return location.startsWith('/') ? `file://${location}` : location;
  },
  shareFile: (uri, type) => shareAsync(uri, SHARING_OPTIONS[type]),
};
