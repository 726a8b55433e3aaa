import type { tireStrings as english } from '../en/tire';
import type { Translation } from '../translation';

export const tireStrings: Translation<typeof english> = {
  tire: {
    positions: { FL: '左前', FR: '右前', RL: '左后', RR: '右后', spare: '备胎' },
    shortPositions: { FL: '左前', FR: '右前', RL: '左后', RR: '右后', spare: '备胎' },
    zones: { inner: '内侧', center: '中间', outer: '外侧' },
    safetyLevels: { good: '良好', fair: '一般', 'replace soon': '尽快更换', unsafe: '不安全' },
    allGood: '胎纹状况良好',
    verdicts: {
      uncertain_other: '{{count}} 条轮胎需实测确认',
      good_other: '{{count}} 条轮胎状况良好',
      fair_other: '{{count}} 条轮胎已有磨损',
      'replace soon_other': '{{count}} 条轮胎需尽快更换',
      unsafe_other: '{{count}} 条轮胎已不安全',
    },
    advice: {
      good: '本报告只涉及胎纹深度。还请留意裂纹和鼓包，并每月检查胎压。',
      fair: '湿地抓地力已开始下降，建议两个月后复查。',
      'replace soon': '建议几周内更换轮胎，雨天请加大跟车距离。',
      unsafe: '胎纹已低于 1.6 毫米的极限。请先换胎再上路，雨天尤其危险。',
    },
    uniformities: {
      even: '磨损均匀',
      'inner wear': '内侧偏磨',
      'outer wear': '外侧偏磨',
      'center wear': '胎冠磨损',
      'edge wear': '胎肩磨损',
    },
    wearCauses: {
      'inner wear': '内侧偏磨多与四轮定位失准或悬挂磨损有关。',
      'outer wear': '外侧偏磨多与四轮定位失准或经常急转弯有关。',
      'center wear': '中间磨损较快，多因胎压过高。',
      'edge wear': '两侧胎肩磨损较快，多因胎压不足。',
    },
    uncertainTires_other: '{{positions}}：仅凭照片无法确定，请用胎纹尺或硬币确认。',
    partialDepth: '{{depth}} (已检\u00a0{{checkedCount}}/{{totalCount}})',
    limit: '极限',
    newDepth: '新胎',
    distanceLeft: '预计还可行驶',
    aboutDistance: '约 {{distance}}',
    notEnoughHistory: '历史数据不足',
    replaceNow: '立即更换',
    interval: '估算范围（80%）',
    measuredWith: '测量方式',
    gauge: '胎纹尺',
    photo: '{{position}}胎面照片',
    gaugeRequest: '照片只是估算，这条轮胎的胎纹可能低至 {{depth}}，请实际测量确认。',
    confirmWithGauge: '用胎纹尺或硬币确认',
    correctWithGauge: '用胎纹尺读数修正',
  },
  gauge: {
    title: '{{position}}：胎纹尺读数',
    gaugeTitle: '用胎纹尺',
    gaugeSteps: '将探针插到主花纹沟底部，避开凸起的磨损标记，分别测量内侧、中间和外侧。',
    coinTitle: '用硬币',
    coinSteps:
      '把硬币竖着插入花纹沟，用指甲掐住与胎面齐平的位置，取出后用尺子量。胎面若已与磨损标记齐平，说明已到极限。',
  },
};
