import type { paintStrings as english } from '../en/paint';
import type { Translation } from '../translation';

export const paintStrings: Translation<typeof english> = {
  paint: {
    zones: { front: '车头', hood: '机盖', left: '左侧', rear: '车尾', right: '右侧', roof: '车顶' },
    sides: {
      left: {
        whole: '左侧',
        frontFender: '左前翼子板',
        frontDoor: '左前门',
        rearDoor: '左后门',
        rearQuarter: '左后翼子板',
      },
      right: {
        whole: '右侧',
        frontFender: '右前翼子板',
        frontDoor: '右前门',
        rearDoor: '右后门',
        rearQuarter: '右后翼子板',
      },
    },
    kinds: { scratch: '划痕', dent: '凹陷', chip: '掉漆', aging: '老化' },
    counts: {
      scratch_other: '{{count}} 处划痕',
      dent_other: '{{count}} 处凹陷',
      chip_other: '{{count}} 处掉漆',
      aging_other: '{{count}} 处老化',
    },
    findingCount_other: '{{count}} 处损伤',
    noDamage: '未发现损伤',
    noDamageShort: '未见损伤',
    noDamageAdvice:
      '未发现不代表没有损伤，细小划痕和浅凹陷常会漏检。请侧着光贴近漆面再看一遍，发现损伤可手动标记。',
    depthClasses: {
      'clear-coat': { name: '清漆层', repair: '抛光一般可去除', test: '指甲划过没有阻滞感' },
      'base-coat': { name: '色漆层', repair: '需要补漆', test: '指甲能卡住，但没有露出其他颜色' },
      'primer/metal': {
        name: '底漆或金属层',
        repair: '请尽快喷漆以防生锈',
        test: '露出灰色底漆或金属',
      },
    },
    repairs: {
      scratch: '可请钣喷店判断深浅',
      dent: '若漆面完好，可考虑免喷漆修复',
      chip: '请用补漆笔封住，以防生锈',
      aging: '褪色可尝试抛光，起皮则需重新喷漆',
    },
    confidence: '置信度 {{percent}}',
    markedByUser: '手动标记',
    aging: '漆面老化',
    agingScore: '{{score}}/100',
    agingLevels: { slight: '不明显', moderate: '已有老化', severe: '老化严重' },
    photoNumber: '第 {{number}}/{{total}} 张',
    previousPhoto: '上一张',
    nextPhoto: '下一张',
    zoomOut: '查看完整照片',
    dismiss: '排除第 {{number}} 处',
    dismissed: '已排除',
    restore: '恢复',
    markMissed: '标记遗漏的损伤',
  },
  markDamage: {
    title: '标记损伤',
    hint: '在损伤处拖动画框，或点按移动方框。',
    kind: '损伤类型',
    depth: '划痕有多深？',
    save: '添加到报告',
  },
};
