export const messagesTab = {};

export const chatScreens = {};
