import type { Box } from '@/domain/common/geometry';
import type { PaintDetection } from '@/domain/paint/paint';
import type { PaintPhoto } from '@/domain/reports/report';

export type ReportRoutes = {
  Report: { reportId: string };
  MarkDamage: {
    photo: PaintPhoto;
    /** The part of `photo` that the user has zoomed in on. */
    visibleBox?: Box;
    /** An earlier finding that the user says is still there. */
    initialMark?: Pick<PaintDetection, 'kind' | 'box' | 'depthClass'>;
  };
  Trends: { vehicleId: string };
};
