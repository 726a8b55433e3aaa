import type { Vehicle } from '@/domain/garage/vehicle';

export function describeModel({ year, make, model }: Vehicle): string {
  return [year, make, model].filter(Boolean).join(' ');
}
