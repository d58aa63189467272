export const HOW_TO_ALLOW = 'Allow notifications for Steadwell in your phone’s settings.';

export const WHEN_THEY_RING = 'They need no connection, and the app can be closed.';
