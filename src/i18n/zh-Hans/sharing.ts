import type { sharingStrings as english } from '../en/sharing';
import type { Translation } from '../translation';

export const sharingStrings: Translation<typeof english> = {
  sharing: {
    more: '另有 {{hiddenCount}} 项',
    title: '分享报告',
    pdf: '分享 PDF',
    image: '分享图片',
    preview: '摘要图片预览',
  },
  conditionReport: {
    title: '车况报告',
    share: '分享车况报告',
    rowHint: '以 PDF 或图片分享当前车况',
    includeHistory: '附上历史记录',
    includeHistoryHint: '检测、修理和换胎记录，便于卖车',
    history: '历史记录',
    historyLimit: '仅列出最近 {{limit}} 次检测。',
    tireChanges: { rotation: '四轮换位', replacement: '更换新胎', swap: '换装另一套轮胎' },
    checklist: '检查清单',
    fineCount: '{{answerCount}} 项中 {{fineCount}} 项没问题',
    noQuote: '无报价',
    quoteTotal: '已有报价合计',
    askingPrice: '卖家要价',
    total: '车价加维修报价',
    questions: '问问卖家',
    damage: '车漆损伤',
    cleanPhotos: '未见损伤的照片',
    quality: { blurry: '照片模糊', dark: '照片太暗' },
    engineLimit: '怠速录音可能漏掉故障，许多问题也不会发出声音。',
  },
};
