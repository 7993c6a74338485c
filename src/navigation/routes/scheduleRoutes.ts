export const scheduleTab = {};

export const scheduleScreens = {};
