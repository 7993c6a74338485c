export const homeTab = {};

export const clientsTab = {};

export const homeScreens = {};
