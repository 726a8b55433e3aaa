import type { aboutStrings as english } from '../en/about';
import type { Translation } from '../translation';

export const aboutStrings: Translation<typeof english> = {
  about: {
    title: '关于',
    subtitle: '准确度、局限与致谢',
    version: '版本 {{version}}',
    accuracyTitle: '准确度如何？',
    method:
      '车漆的数据来自未参与训练的公开照片。发动机和轮胎测试的是只用部分公开数据训练的试验版本，应用内的版本则用全部数据训练。手机、车型和光线不同，结果可能有差异。',
    figures: {
      faultRecall: '故障发动机被正确指出故障',
      unseenSourceFaultRecall: '同上，但录音来自陌生来源',
      healthySpecificity: '正常发动机没有被误报',
      damageRecall: '有损伤的照片被检出',
      boxPrecision: '这些照片上的标记正确',
      cleanFalsePositiveRate: '无损伤的照片被误报',
      depthError: '胎纹深度的平均误差',
      unsafeRecall: '不安全的轮胎被提示更换',
      wornAsOkRate: '已磨损的轮胎被误显示为正常',
    },
    figureDetail: '测试 {{sampleCount}} 例 · 95% 置信区间 {{range}}',
    limits: {
      engine:
        '用你的手机录音时，请以较低的检出率为参考，敲缸在陌生来源的录音中尤其容易漏检。无法确定测试录音中的故障是否经技师确认。气门异响和缺缸的录音太少，还不能判断这两项的准确度。',
      paint:
        '细小划痕和浅凹陷常会漏检。石子崩掉的漆点常会漏检，或被显示为其他损伤。反光可能被误判为损伤。掉漆、划痕深度和老化评分基本只用模拟损伤验证过。',
      tire: '为安全起见，即使胎纹较深，拍照检测也常会请你再测量一次。带实测深度的测试照片都经过了对比度增强。普通照片估算的深度以及偏磨的方向，尚未用胎纹尺核对过。硬币测量只用电脑绘制的图片评估过。拿不准时请用胎纹尺测量。',
    },
    creditsTitle: '致谢',
    unstatedLicence: '未声明许可',
    creditTopics: {
      engine: '发动机录音',
      paint: '车漆照片',
      tire: '轮胎照片',
      models: '图像模型的初始权重',
      software: '软件与字体',
    },
  },
};
