export function getTireAlertId(reportId: string): string {
  return `tire-alert-${reportId}`;
}

export function getReminderId(vehicleId: string): string {
  return `reminder-${vehicleId}`;
}
