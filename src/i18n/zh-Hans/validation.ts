import type { validationStrings as english } from '../en/validation';
import type { Translation } from '../translation';

export const validationStrings: Translation<typeof english> = {
  validation: {
    nicknameRequired: '请给这辆车起个名字',
    nameTooLong: '最多 {{maxNameLength}} 个字符',
    noteTooLong: '最多 {{maxNoteLength}} 个字符',
    yearOutOfRange: '请输入 {{minYear}} 至 {{maxYear}} 之间的年份',
    vinForbiddenLetter: '车架号不含字母 I、O、Q，请核对是否为数字 1 或 0',
    vinInvalidCharacter: '车架号只包含字母和数字',
    vinLength: '车架号应为 17 位',
    odometerRequired: '请填写里程',
    odometerNotNumber: '请输入数字，例如 84200',
    odometerAmbiguous: '无法确定是否为小数，请输入整数，例如 84200',
    odometerOutOfRange: '里程应在 0 至 2,000,000 之间',
    depthRequired: '请填写深度',
    depthNotNumber: '请输入数字，例如 4.5',
    depthOutOfRange: '数值过大，最多 20 毫米（25/32 英寸）',
    coinDiameterOutOfRange: '请输入 15 至 40 毫米之间的直径',
    dotCodeWithoutDate: '编码应以四位数字结尾，请查看轮胎另一侧',
    dotCodeThreeDigits: '只有三位数字。如果胎侧确实如此，说明生产于 2000 年以前，请更换',
    dotWeekOutOfRange: '四位数字的前两位是周数，应在 01 至 53 之间',
    dotDateInFuture: '该日期尚未到来。前两位是周数，后两位是年份',
    amountNotNumber: '请输入金额，例如 14900',
    amountAmbiguous: '该金额有两种读法，请去掉分隔符再输入',
    amountOutOfRange: '金额过大',
    unitMismatch: '输入的单位与所选单位不符，请按所示单位填写',
  },
};
