export type TireRoutes = {
  TireChange: { vehicleId: string };
};
