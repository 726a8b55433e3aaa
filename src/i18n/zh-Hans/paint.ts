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
    aging: '漆面老化',
    agingScore: '{{score}}/100',
    agingLevels: { slight: '不明显', moderate: '已有老化', severe: '老化严重' },
    progress_other: '已分析 {{finishedCount}}/{{count}} 张照片',
    photoNumber: '第 {{number}}/{{total}} 张',
    zoomOut: '查看完整照片',
    photos: '照片',
    estimatedDepth: '{{label}}（估计）：{{text}}',
    unknownDepth: {
      blurry: '照片模糊，无法判断深浅，请用指甲试一试',
      dark: '照片太暗，无法判断深浅，请用指甲试一试',
    },
    caveats: {
      blurry: '{{areas}}：照片模糊，结果不确定。',
      dark: '{{areas}}：照片太暗，结果不确定。',
    },
    suggestion: {
      title: '请凑近看看',
      kinds: { scratch: '可能是划痕', dent: '可能是凹陷', chip: '可能是掉漆', aging: '可能是老化' },
      confirm: '是损伤',
      reject: '不是损伤',
      closeUp: '拍一张特写',
    },
    comparison: {
      title: '{{area}}：前后对比',
      earlier: '之前 · {{date}}',
      later: '之后 · {{date}}',
    },
    removal: {
      open: '移除这张照片',
      title: '移除这张照片？',
      message: '照片上的损伤记录将一并移除，且无法恢复。',
      lastMessage: '这是唯一的照片，报告也将一并删除，且无法恢复。',
      confirm: '移除',
    },
    openDamage: '之前发现且尚未处理：{{damage}}',
    showMore: '显示更多（{{hiddenCount}}）',
    correct: '修改或排除第 {{number}} 处',
    dismiss: '排除：不是损伤',
    dismissed: '已排除',
    restore: '恢复',
  },
  markDamage: {
    title: '标记损伤',
    hint: '在损伤处拖动画框，或点按移动方框。',
    kind: '损伤类型',
    depth: '划痕有多深？',
    fingernailTest: '用指甲横着轻轻划过划痕。',
    zoomIn: '放大',
    zoomOut: '缩小',
    save: '添加到报告',
  },
};
