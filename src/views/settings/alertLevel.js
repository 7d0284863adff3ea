/** Returns 'on', 'limited' or 'off' for the problems that the notifications service reports. */
export const getAlertLevel = alertProblems => {
  if (alertProblems.includes('notificationsDenied')) {
    return 'off';
  }
  return alertProblems.length > 0 ? 'limited' : 'on';
};
