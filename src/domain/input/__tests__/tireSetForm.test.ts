import { parseTireSize } from '../tireSetForm';

describe('parseTireSize', () => {
  it.each(['205/55 R16', '205/55r16', '205 55 16', '2055516'])('normalizes %j', (text) => {
    expect(parseTireSize(text)).toEqual({ value: '205/55 R16' });
  });

  it('keeps a size of another system', () => {
    expect(parseTireSize('31x10.50R15 LT')).toEqual({ value: '31x10.50R15 LT' });
  });
});
