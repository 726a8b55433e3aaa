import type { engineStrings as english } from '../en/engine';
import type { Translation } from '../translation';

export const engineStrings: Translation<typeof english> = {
  engine: {
    verdicts: {
      none: '未听到异常',
      low: '可能有{{issue}}',
      medium: '疑似{{issue}}',
      high: '高度疑似{{issue}}',
    },
    severities: { none: '无', low: '低', medium: '中', high: '高' },
    issues: {
      knock: {
        name: '敲缸',
        sound: '低沉而有规律的敲击声，节奏与转速同步。',
        meaning: '连杆轴瓦或活塞磨损，常见于缺机油之后。',
        action: '今天就检查机油液位，轻踩油门，几天内到店检修。',
        urgentAction: '请熄火并检查机油，联系技师后再开车。',
      },
      belt: {
        name: '皮带异响',
        sound: '尖锐的啸叫，或时有时无的“吱吱”声。',
        meaning: '附件皮带松动、沾水或老化，也可能是张紧轮失效。',
        action: '建议几周内请技师检查皮带和张紧轮。',
        urgentAction: '请在一两天内检查皮带。皮带断裂可能导致无法发电和散热。',
      },
      bearing: {
        name: '轴承磨损',
        sound: '持续的“嗡嗡”声或摩擦声。',
        meaning: '发电机、水泵或惰轮的轴承可能损坏。',
        action: '建议一两周内查明声音来源，跑长途前务必检查。',
        urgentAction: '请在一两天内到店检修。轴承卡死可能导致皮带脱落。',
      },
      valve: {
        name: '气门异响',
        sound: '发动机上部传出清脆急促的“哒哒”声。',
        meaning: '机油不足或变质、挺柱磨损，或气门间隙需要调整。',
        action: '先检查机油液位。若热车后仍有异响，请在本月内保养检查。',
        urgentAction: '请立即检查机油液位，并在几天内到店检修。',
      },
      misfire: {
        name: '缺缸',
        sound: '怠速不稳，伴有间断的“突突”声。',
        meaning: '火花塞、点火线圈或喷油嘴可能有故障。',
        action: '建议本周内读取故障码。缺缸可能损坏三元催化器。',
        urgentAction: '除了去修理厂请不要行驶。若发动机故障灯闪烁，请立即停车。',
      },
    },
    soundLabel: '声音特征',
    meaningLabel: '可能原因',
    faintAction: '迹象不明显。请检查机油液位，热车后再录一次。如果再次出现，请咨询技师。',
    noFaultAdvice:
      '这段录音中没有听出这五种故障。检测可能漏报，不少问题在怠速时也没有声音。如有异响、故障灯亮起、漏油或驾驶感受变化，请找技师检查。',
    dieselCaveat:
      '柴油机有一定的“哒哒”声属于正常现象，可能被识别为敲缸或气门异响。可与以往录音或同款车对比。',
    clippingCaveat: '这段录音有失真，可能漏报或误报。请把手机拿远一些重新录音。',
    rpm: '约 {{rpm}} 转/分',
    spectrogram: '录音频谱图：横轴为时间，纵轴为频率，越亮表示声音越大',
    seconds: '{{value}} 秒',
    play: '播放录音',
    pause: '暂停播放',
  },
};
