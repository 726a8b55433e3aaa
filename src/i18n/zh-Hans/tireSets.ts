import type { tireSetsStrings as english } from '../en/tireSets';
import type { Translation } from '../translation';

export const tireSetsStrings: Translation<typeof english> = {
  tireChange: {
    title: '换胎记录',
    subtitle: '四轮换位、更换新胎或换季换胎',
    intro: '记录换胎后，磨损估算会跟随每条轮胎。',
    kind: '换胎类型',
    kinds: { rotation: '四轮换位', replacement: '更换新胎', swap: '换季换胎' },
    pattern: '换位方式',
    patterns: {
      frontToRear: { name: '前后对调', description: '同侧前后轮互换' },
      forwardCross: { name: '后轮交叉换前', description: '前轮同侧换到后面，后轮交叉换到前面' },
      rearwardCross: { name: '前轮交叉换后', description: '后轮同侧换到前面，前轮交叉换到后面' },
      cross: { name: '对角互换', description: '四条轮胎均换到对角位置' },
    },
    choosePositions: '哪些位置换了新胎？',
    firstSwap: '车上的四条轮胎入库存放，换上另一套轮胎。',
    laterSwap: '存放的轮胎按原位置装回，车上的四条轮胎入库存放。',
    odometer: '换胎时的里程',
    beforeLastCheck: '在上次检测之前换的',
    lastCheck: '上次轮胎检测：{{date}}',
    save: '保存换胎记录',
    saved: '换胎记录已保存',
    earlier: '以往记录',
    undo: '撤销',
    undoTitle: '撤销这次换胎记录？',
    undoMessage: '磨损估算将按未换胎处理。',
  },
};
