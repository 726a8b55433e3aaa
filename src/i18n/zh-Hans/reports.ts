import type { reportsStrings as english } from '../en/reports';
import type { Translation } from '../translation';

export const reportsStrings: Translation<typeof english> = {
  report: {
    titles: { engine: '发动机报告', paint: '车漆报告', tire: '轮胎报告' },
    analyzingTitle: '正在分析',
    analyzingMessage: '分析在本机进行，请稍候。',
    stillAnalyzingTitle: '仍在分析',
    stillAnalyzingMessage: '这次耗时较长。你可以先离开，稍后在历史记录中查看报告。',
    whatToDo: '处理建议',
    note: '备注',
    addNote: '添加备注',
    editNote: '编辑备注',
    noteHint: '记下你的发现或技师的意见',
    delete: '删除报告',
    deleteTitle: '删除这份报告？',
    deleteMessage: '报告中的照片或录音将一并删除，且无法恢复。',
  },
  changes: {
    title: '与 {{date}}相比',
    none: '没有新增或加重的问题。',
    engine: {
      new: '新出现{{issue}}',
      worse: '{{issue}}加重',
      better: '{{issue}}减轻',
      gone: '未再听到{{issue}}',
    },
    paint: {
      first: '{{damage}}（该部位首次检测）',
      new: '{{damage}}（新增）',
      worse: '{{damage}}（加重）',
      dismissedBefore: '{{damage}}（你之前排除过）',
    },
    treadLost: '{{position}}磨损了 {{depth}}',
    treadGained: '{{position}}比上次深 {{depth}}。如已换位或换胎，请添加换胎记录。',
  },
};
