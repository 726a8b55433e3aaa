import type { captureStrings as english } from '../en/capture';
import type { Translation } from '../translation';

export const captureStrings: Translation<typeof english> = {
  capture: {
    analyze: '开始分析',
    takePhoto: '拍照',
    importPhoto: '从相册导入',
    library: '相册',
    torchOn: '打开补光灯',
    torchOff: '关闭补光灯',
    retake: '重拍',
    useAnyway: '仍然使用',
    checkStorage: '重新检查',
    cameraDeniedTitle: '未开启相机权限',
    cameraDeniedMessage: '请在系统设置中开启，或从相册导入照片。',
    cameraFailedTitle: '相机启动失败',
    cameraFailedMessage: '请重试，或从相册导入照片。',
    quality: {
      blurry: {
        title: '照片模糊，请重拍',
        tire: '请退到约 20 厘米处以便对焦，并拿稳手机。',
        paint: '请拿稳手机，等相机对焦。模糊的照片可能漏掉细小划痕。',
      },
      dark: {
        title: '照片太暗，请重拍',
        tire: '请打开补光灯，照亮花纹沟底部。',
        paint: '请到光线充足处拍摄或打开补光灯。太暗的照片可能漏掉损伤。',
      },
    },
    oldImport: {
      title: '按哪个日期记录？',
      onePhoto: '这张照片拍摄于{{date}}，车况此后可能已有变化。',
      severalPhotos: '有 {{count}} 张照片拍摄于一周以前，最早的是{{date}}，车况此后可能已有变化。',
      useDate: '记为{{date}}',
      useOwnDates: '按各自的拍摄日期',
      useToday: '记为今天',
    },
    notAdded_other: '{{count}} 张照片未能添加',
    unnamedFile: '所选的第 {{number}} 张照片',
    dismiss: '知道了',
    removal: {
      action: '移除',
      title: '移除这张照片？',
      message: 'Tappet 会删除它保存的副本，报告的其余内容不受影响。',
      confirm: '移除照片',
    },
    importing: '正在添加照片…',
    leaveTitle: '退出本次检测？',
    leaveMessage: '已采集的内容还没有分析。',
    keepDraft: '保留，稍后继续',
  },
  paintCapture: {
    title: '车漆检测',
    hint: '漆面保持干净干燥，在阴凉处距离约 1 米逐块拍摄',
    zone: '车身区域',
    zoneCount: '{{zone}}：{{photoCount}}/{{maxCount}} 张',
    zoneFull: '该区域已拍满，请换一个区域或删除照片。',
    retaking: '下一张照片将替换所选照片',
    photo: '{{zone}}，第 {{number}} 张',
    analyze_other: '分析 {{count}} 张照片',
  },
};
