import dmSansRegular from '../../assets/fonts/DMSans-Regular.ttf';
import dmSansSemiBold from '../../assets/fonts/DMSans-SemiBold.ttf';
import ralewayBold from '../../assets/fonts/Raleway-Bold.ttf';
import ralewaySemiBold from '../../assets/fonts/Raleway-SemiBold.ttf';

export const FONT_ASSETS = {
  'DMSans-Regular': dmSansRegular,
  'DMSans-SemiBold': dmSansSemiBold,
  'Raleway-SemiBold': ralewaySemiBold,
  'Raleway-Bold': ralewayBold,
};
type FontName = keyof typeof FONT_ASSETS;

const SYSTEM_FONT_WEIGHTS = {
  'DMSans-Regular': '400',
  'DMSans-SemiBold': '600',
  'Raleway-SemiBold': '600',
  'Raleway-Bold': '700',
} as const;

/** `maxScale` limits the system text size: large type needs less enlargement to be legible. */
export const TEXT_VARIANTS = {
  timer: { font: 'DMSans-SemiBold', fontSize: 50, lineHeight: 58, maxScale: 1 },
  display: { font: 'Raleway-Bold', fontSize: 32, lineHeight: 40, maxScale: 1.3 },
  title: { font: 'Raleway-Bold', fontSize: 28, lineHeight: 36, maxScale: 1.4 },
  headline: { font: 'Raleway-Bold', fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  heading: { font: 'Raleway-SemiBold', fontSize: 20, lineHeight: 26, maxScale: 1.6 },
  figure: { font: 'DMSans-SemiBold', fontSize: 24, lineHeight: 30, maxScale: 1.4 },
  subheading: { font: 'DMSans-SemiBold', fontSize: 18, lineHeight: 24, maxScale: 1.8 },
  bodyStrong: { font: 'DMSans-SemiBold', fontSize: 16, lineHeight: 22, maxScale: 2 },
  body: { font: 'DMSans-Regular', fontSize: 16, lineHeight: 22, maxScale: 2 },
  smallStrong: { font: 'DMSans-SemiBold', fontSize: 14, lineHeight: 20, maxScale: 2 },
  small: { font: 'DMSans-Regular', fontSize: 14, lineHeight: 20, maxScale: 2 },
  captionStrong: { font: 'DMSans-SemiBold', fontSize: 12, lineHeight: 16, maxScale: 2 },
  caption: { font: 'DMSans-Regular', fontSize: 12, lineHeight: 16, maxScale: 2 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The bundled fonts have no Chinese glyphs, so Chinese uses the system font at the same weight. */
export function getFontStyle(font: FontName, language: string) {
  return language === 'zh-Hans' ? { fontWeight: SYSTEM_FONT_WEIGHTS[font] } : { fontFamily: font };
}
