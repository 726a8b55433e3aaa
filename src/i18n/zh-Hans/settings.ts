import type { settingsStrings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settingsStrings: Translation<typeof english> = {
  settings: {
    title: '设置',
    subtitle: '所有数据只保存在本机',
    sections: { general: '通用', alerts: '提醒', permissions: '权限', data: '数据' },
    language: '语言',
    depthUnit: '深度单位',
    depthUnits: { mm: '毫米', '32nds': '1/32 英寸' },
    threshold: '换胎提醒阈值',
    thresholdHint: '胎纹低于该值时提示“尽快更换”',
    lowerThreshold: '调低提醒阈值',
    raiseThreshold: '调高提醒阈值',
    reminders: '通知提醒',
    remindersHint: '轮胎磨损提醒和定期复查提醒',
    remindersBlocked: '系统通知权限未开启，无法收到提醒。',
    permissions: { camera: '相机', microphone: '麦克风', notifications: '通知' },
    permissionStatuses: { granted: '已允许', denied: '未允许', undetermined: '尚未请求' },
    openSystemSettings: '前往系统设置',
    deleteAll: '删除全部数据',
    deleteAllSteps: {
      first: {
        title: '删除全部数据？',
        message: '本机上的所有车辆、报告、照片、录音和设置都将被删除。',
        confirm: '继续',
      },
      second: {
        title: '此操作无法撤销',
        message: '云端没有任何副本。如果没有导出备份，数据将永久丢失。',
        confirm: '确认全部删除',
      },
    },
  },
  backup: {
    export: '导出备份',
    exportHint: '生成一个文件，用于留存或换机',
    restore: '恢复备份',
    restoreHint: '与本机现有数据合并',
    exporting: '正在生成备份',
    restoring: '正在恢复备份',
    restoredTitle: '备份已恢复',
    restoredMessage: '新增 {{vehicleCount}} 辆车、{{reportCount}} 份报告。',
  },
  recovery: {
    title: '无法打开数据',
    message:
      '数据没有被删除。请清理存储空间或重启手机后重试。重装应用会清空数据，请在已有备份时再重装。',
  },
};
