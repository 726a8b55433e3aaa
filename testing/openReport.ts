import { screen } from '@testing-library/react-native';

import { createContextWithVehicle, emitLayouts, renderAppAt } from './renderApp';

/** Adds a report with one of the functions of seed.ts, and opens it. Resolves to the context. */
export async function openReport(addTypedReport, options, details = {}) {
  const { context, vehicleId } = await createContextWithVehicle(details);
  const reportId = await addTypedReport(context, { vehicleId, ...options });
  await renderAppAt(context, { reportId });
  await screen.findByText(/For reference only/);
  await emitLayouts();
  return context;
}
