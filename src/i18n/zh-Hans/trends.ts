import type { trendsStrings as english } from '../en/trends';
import type { Translation } from '../translation';

export const trendsStrings: Translation<typeof english> = {
  trends: {
    title: '趋势',
    period: '时间范围',
    periods: { halfYear: '近半年', year: '近一年', all: '全部' },
    charts: { tire: '胎纹深度', engine: '发动机异响程度', paint: '车漆损伤数量' },
    empty: '再检测一次即可查看趋势',
    latest: '最近一次',
    alertLine: '提醒线 {{depth}}',
    limitLine: '极限 {{depth}}',
    replaced: '已换下',
    hint: '点按数据点可查看对应报告',
    seriesSummary: '{{name}}：{{firstDate}}为 {{firstValue}}，{{lastDate}}为 {{lastValue}}',
  },
};
