import type { buyerStrings as english } from '../en/buyer';
import type { Translation } from '../translation';

export const buyerStrings: Translation<typeof english> = {
  compare: {
    title: '车辆对比',
    choose: '请选择两到三辆车',
    chooseMessage: '它们的最新检测结果将并排显示。',
    latestResults: '最新结果',
    lowestTread: '最浅胎纹',
    tiresToReplace: '需更换的轮胎',
    wornCount: '已检 {{checkedCount}} 条，需换 {{wornCount}} 条',
    uncheckedTires_other: '{{count}} 条未检测',
    noEngine: '无发动机',
    runCheck: {
      engine: '检测“{{nickname}}”的发动机',
      paint: '检测“{{nickname}}”的车漆',
      tire: '检测“{{nickname}}”的轮胎',
    },
  },
  seller: {
    title: '问问“{{nickname}}”的卖家',
    questions: {
      knock: '发动机疑似敲缸。有没有缺过机油？成交前能让我的技师检查一下吗？',
      belt: '附件皮带和张紧轮上次是什么时候换的？',
      bearing: '发电机、水泵或惰轮换过吗？',
      valve: '疑似有气门异响。能看一下换机油的保养记录吗？',
      misfire: '发动机故障灯亮过吗？火花塞和点火线圈是什么时候换的？',
      wornTires: '有轮胎需要更换。能换上新胎，或从车价里扣掉这笔费用吗？',
      oldTires: '轮胎已用满六年。能换新胎，或从车价里扣掉这笔费用吗？',
      checklistProblem: '你知道这个问题吗？请技师看过吗？',
      alignment: '有轮胎偏磨。上次做四轮定位是什么时候？悬挂修过吗？',
      pressure: '从磨损看胎压可能长期不对。有没有轮胎慢撒气？',
      scratch: '报价里考虑划痕了吗？',
      deepScratch: '有划痕已露底漆。是什么时候刮的？生锈了吗？',
      dent: '凹陷是怎么造成的？这辆车有事故或出险记录吗？',
      chip: '掉漆的地方补过吗？下面有没有生锈？',
      aging: '这辆车平时停在露天吗？有没有做过钣金喷漆？',
    },
  },
};
