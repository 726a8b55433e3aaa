export const CHECK_TYPES = ['engine', 'paint', 'tire'] as const;
export type CheckType = (typeof CHECK_TYPES)[number];
export type PhotoCheckType = Exclude<CheckType, 'engine'>;
