import type { sharingStrings as english } from '../en/sharing';
import type { Translation } from '../translation';

export const sharingStrings: Translation<typeof english> = {
  sharing: { title: '分享报告', pdf: '分享 PDF', image: '分享图片', preview: '摘要图片预览' },
};
