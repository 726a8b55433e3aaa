export const trendsStrings = {
  trends: {
    title: 'Trends',
    period: 'Period',
    periods: { halfYear: '6 months', year: '1 year', all: 'All' },
    charts: { tire: 'Tread depth', engine: 'Engine severity', paint: 'Paint findings' },
    empty: 'Run another check to see a trend',
    latest: 'Latest',
    alertLine: 'Alert {{depth}}',
    limitLine: 'Limit {{depth}}',
    replaced: 'replaced',
    hint: 'Tap a point to open its report',
    seriesSummary: '{{name}}: {{firstValue}} on {{firstDate}}, {{lastValue}} on {{lastDate}}',
  },
};
