export const applicationsTab = {};

export const applicationScreens = {};
