import type { inspectionStrings as english } from '../en/inspection';
import type { Translation } from '../translation';

export const inspectionStrings: Translation<typeof english> = {
  inspection: {
    title: '全车检测',
    resume: '继续全车检测',
    latest: '上次全车检测',
    introTitle: '一次看完全车',
    intro: '大约需要十分钟。可以跳过某一项，也可以中途退出、稍后继续。',
    start: '开始检测',
    stepHints: {
      engine: '打开机盖，怠速录音 15 秒',
      paint: '绕车一周拍摄漆面',
      tire: '每条轮胎拍一张胎面特写',
    },
    progress: '已完成 {{doneCount}}/{{total}} 项',
    nextStep: '下一项：{{check}}',
    preparations: {
      engine: '先热车并保持怠速，打开机盖，请周围的人暂时保持安静。',
      paint: '阴凉处或阴天最容易看出损伤。请先擦掉泥污和水渍，以免遮住划痕。',
      tire: '把方向盘打向一侧，露出前轮胎面。蹲到车轮旁之前请先熄火。',
    },
    skip: '跳过此项',
    skipped: '已跳过',
    finish: '查看检测总结',
    summaryTitle: '检测总结',
    sharePdf: '分享完整 PDF 报告',
  },
};
