import type { commonStrings as english } from '../en/common';
import type { Translation } from '../translation';

export const commonStrings: Translation<typeof english> = {
  common: {
    back: '返回',
    close: '关闭',
    cancel: '取消',
    save: '保存',
    delete: '删除',
    discard: '放弃',
    retry: '重试',
    loading: '加载中',
    today: '今天',
    yesterday: '昨天',
    openSettings: '打开系统设置',
    loadFailedTitle: '加载失败',
    loadFailedMessage: '数据仍保存在本机，请重试。',
    deletedTitle: '内容已不存在',
    deletedMessage: '该内容已被删除，请返回查看其他车辆和报告。',
    discardChangesTitle: '放弃修改？',
    discardChangesMessage: '填写的内容尚未保存。',
    appName: 'Tappet 车检',
    disclaimer: '检测结果仅供参考，不能替代专业技师的检查。',
    shortDisclaimer: '结果仅供参考，不能替代专业技师的检查。',
  },
  checks: { engine: '发动机', paint: '车漆', tire: '轮胎' },
  // U+2060 prevents a line break inside a distance unit.
  units: { km: '公\u2060里', mi: '英\u2060里', mm: '毫米', '32nds': '/32 英寸' },
  formats: {
    date: 'yyyy年M月d日',
    dayAndMonth: 'M月d日',
    monthAndYear: 'yyyy年M月',
    shortMonthAndYear: 'yy年M月',
    time: 'HH:mm',
    distance: '{{value}}\u00a0{{unit}}',
    depth: { mm: '{{value}}\u00a0毫米', '32nds': '{{value}}/32\u00a0英寸' },
    hertz: '{{value}} Hz',
    kilohertz: '{{value}} kHz',
    labelAndText: '{{label}}：{{text}}',
    listSeparator: '、',
  },
  onboarding: {
    tagline: '进修理厂之前，先了解车况',
    accept: '我已了解',
    features: {
      engine: { title: '听发动机异响', text: '录音 15 秒，排查五种常见故障' },
      paint: { title: '看车漆损伤', text: '划痕、凹陷、掉漆和老化' },
      tire: { title: '测胎纹深度', text: '内侧、中间、外侧分别估算' },
      privacy: { title: '隐私有保障', text: '所有数据只保存在本机' },
    },
  },
};
