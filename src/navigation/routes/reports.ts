import type { PaintDetection } from '@/domain/paint/paint';
import type { PaintPhoto } from '@/domain/reports/report';

export type ReportRoutes = {
  Report: { reportId: string };
  MarkDamage: {
    photo: PaintPhoto;
    /** An earlier finding that the user says is still there. */
    initialMark?: Pick<PaintDetection, 'kind' | 'box' | 'depthClass'>;
  };
  Trends: { vehicleId: string };
};
