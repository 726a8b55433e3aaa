export const CHANGE_ICONS = {
  rotation: 'sync-outline',
  replacement: 'sparkles-outline',
  swap: 'swap-horizontal-outline',
} as const;
