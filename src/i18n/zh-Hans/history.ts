import type { historyStrings as english } from '../en/history';
import type { Translation } from '../translation';

export const historyStrings: Translation<typeof english> = {
  history: {
    title: '历史记录',
    subtitle: '报告与全车检测，按时间倒序',
    type: '检测类型',
    allTypes: '全部',
    inspections: '全车',
    vehicle: '车辆',
    allVehicles: '全部车辆',
    emptyTitle: '暂无报告',
    emptyMessage: '完成一次检测后，报告会显示在这里。',
    openGarage: '前往车库',
    noMatchTitle: '没有符合条件的报告',
    noMatchMessage: '换一辆车或换一种检测类型试试。',
    clearFilters: '清除筛选',
  },
};
