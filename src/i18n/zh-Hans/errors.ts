import type { errorsStrings as english } from '../en/errors';
import type { Translation } from '../translation';

export const errorsStrings: Translation<typeof english> = {
  errors: {
    RECORDING_TOO_SHORT: {
      title: '录音时间太短',
      text: '至少需要 10 秒。请重新录音，等进度环走过标记再停止。',
    },
    RECORDING_SILENT: { title: '没有录到声音', text: '请确认发动机已启动，麦克风没有被遮挡。' },
    ENGINE_NOT_FOUND: {
      title: '没有听到发动机的声音',
      text: '请打开机盖，将手机靠近发动机舱，避开人声、音乐和风声。',
    },
    TREAD_NOT_FOUND: { title: '未识别到胎纹', text: '请让轮胎与路面接触的胎面填满取景框。' },
    CAR_NOT_FOUND: { title: '未识别到车身', text: '请在约一臂远的距离拍摄，让漆面占满画面。' },
    COIN_NOT_FOUND: { title: '未找到硬币', text: '请把圆点拖到硬币边缘和胎面顶部，或重新拍摄。' },
    COIN_TOO_SMALL: { title: '硬币太小', text: '请靠近一些，让硬币约占取景框的一半。' },
    COIN_VIEW_TOO_STEEP: {
      title: '拍摄角度太高',
      text: '请放低手机，从略高于胎面的位置正对硬币拍摄。',
    },
    MEDIA_UNREADABLE: { title: '无法读取文件', text: '文件已损坏，或本机不支持该格式。' },
    MEDIA_MISSING: { title: '文件已丢失', text: '本机上找不到这张照片或这段录音，请重新采集。' },
    PHOTO_TOO_LARGE: { title: '照片太大', text: '请选择不超过 2.5 亿像素的照片。' },
    PHOTO_DUPLICATE: { title: '照片重复', text: '这张照片已经用过，请换一张。' },
    MODEL_FAILED: {
      title: '分析未完成',
      text: '已保存的内容不受影响。请重试，如仍失败请重启应用。',
    },
    MICROPHONE_UNAVAILABLE: { title: '麦克风被占用', text: '请先结束通话或其他录音，然后重试。' },
    LOW_STORAGE: {
      title: '存储空间不足',
      text: '检测需要 50 MB 可用空间。请删除旧报告或其他文件后重试。',
    },
    INTERRUPTED: { title: '分析被中断', text: '应用在分析完成前被关闭，采集的内容已保存。' },
    VIN_LOOKUP_UNREACHABLE: { title: '网络不可用', text: '查询需要联网，请手动填写' },
    VIN_SERVICE_UNAVAILABLE: { title: '查询服务暂时不可用', text: '请稍后重试，或手动填写' },
    VIN_NOT_FOUND: { title: '没有查询结果', text: '未查到该车架号，请手动填写' },
    BACKUP_DAMAGED: {
      title: '备份文件已损坏',
      text: '文件可能没有传输完整，请重新传输。现有数据未改动。',
    },
    BACKUP_ENCRYPTED: {
      title: '该文件有密码保护',
      text: '请先用密码解压，再不加密码重新压缩。现有数据未改动。',
    },
    BACKUP_FOREIGN: {
      title: '这不是本应用的备份',
      text: '请选择通过“导出备份”生成的文件。现有数据未改动。',
    },
    BACKUP_NEWER_VERSION: {
      title: '备份来自更新的版本',
      text: '请先更新应用再恢复。现有数据未改动。',
    },
    BACKUP_UNSAFE_ENTRY: {
      title: '备份文件不安全',
      text: '其中有文件指向照片和录音目录之外。现有数据未改动。',
    },
    BACKUP_EXCEEDS_STORAGE: {
      title: '存储空间放不下该备份',
      text: '请清理存储空间后重试。现有数据未改动。',
    },
    DATABASE_DAMAGED: {
      title: '保存报告的文件已损坏',
      text: '恢复备份即可找回报告。损坏的文件和照片仍会保留在本机。',
    },
    DATABASE_EMPTY: {
      title: '保存报告的文件是空的',
      text: '照片和录音都还在。恢复备份即可找回对应的报告。',
    },
    DATABASE_NEWER_VERSION: {
      title: '数据来自更新的版本',
      text: '更新应用后即可打开。如果改为恢复备份，应用只会显示该备份中的内容。',
    },
    CANCELLED: { title: '已取消', text: '现有数据未改动。' },
    UNKNOWN: { title: '操作未成功', text: '请重试。如仍失败，请检查手机的可用存储空间。' },
  },
  vinMakeOnly: {
    title: '只查到了品牌',
    text: '请手动填写车型和年份。美国数据库未收录许多在其他地区销售的车辆。',
  },
  crash: {
    title: '此页面无法显示',
    message: '车辆和报告都没有丢失。如果再次出现，错误日志可以帮助我们修复问题。',
    back: '返回车库',
  },
  errorLog: {
    title: '遇到问题？',
    description: '应用会在本机保留最近的错误记录。除非你主动分享，否则不会发送到任何地方。',
    privacy: '日志不含车架号、名称、备注、照片或录音。',
    share: '分享错误日志',
    empty: '没有错误记录。',
  },
};
