export const historyStrings = {
  history: {
    title: 'History',
    subtitle: 'Reports and inspections, newest first',
    type: 'Type of check',
    allTypes: 'All',
    inspections: 'Full',
    vehicle: 'Vehicle',
    allVehicles: 'All vehicles',
    emptyTitle: 'No reports yet',
    emptyMessage: 'Run a check on one of your vehicles, and its report appears here.',
    openGarage: 'Go to Garage',
    noMatchTitle: 'No matching reports',
    noMatchMessage: 'Try another vehicle or type of check.',
    clearFilters: 'Clear filters',
  },
};
