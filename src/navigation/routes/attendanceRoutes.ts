export const checkInTab = {};
