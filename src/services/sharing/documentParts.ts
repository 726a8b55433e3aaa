import { getPhotosWithoutResult, type PhotoReport } from '@/domain/reports/report';
import { describePhotoError } from '@/i18n/errorText';
import type { Localizer } from '@/i18n/localizer';
import { TONE_FILLS, type StatusText, type Tone } from '@/theme/tones';

import { markup, type Markup } from './markup';

const TONE_SYMBOLS: Record<Tone, string> = {
  ok: '✓',
  fair: '●',
  partial: '◐',
  outdated: '↻',
  uncertain: '?',
  attention: '!',
  urgent: '▲',
  neutral: '○',
};

export interface DocumentContext {
  localizer: Localizer;
  alertThresholdMm: number;
  /** Maps the id of each readable photo to a downsized data URI. */
  photoUris: ReadonlyMap<string, Markup>;
}

export function renderStatus({ text, tone }: StatusText): Markup {
  return markup`<span class="status ${tone}">${TONE_SYMBOLS[tone]} ${text}</span>`;
}

export function renderCard(title: string, body: Markup | Markup[]): Markup {
  return markup`<section class="card"><h2>${title}</h2>${body}</section>`;
}

export function renderParagraph(text: string): Markup {
  return markup`<p>${text}</p>`;
}

export function renderNotice(text: string): Markup {
  return markup`<p class="card notice">${text}</p>`;
}

export function renderBar(fraction: number, tone: Tone): Markup {
  const style = `width: ${fraction * 100}%; background: ${TONE_FILLS[tone]}`;
  return markup`<div class="track"><div style="${style}"></div></div>`;
}

export function renderPhotoErrors(localizer: Localizer, report: PhotoReport): Markup[] {
  return getPhotosWithoutResult(report).map((photo) =>
    renderNotice(describePhotoError(localizer, report, photo).title),
  );
}
