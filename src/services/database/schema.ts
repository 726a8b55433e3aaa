export { checklistAnswers, inspections } from './tables/inspections';
export { engineFindings, media, paintFindings, reports, tireReadings } from './tables/reports';
export { tireChanges, tires, tireSets } from './tables/tires';
export { defectNotes, defectResolutions, vehicles } from './tables/vehicles';
