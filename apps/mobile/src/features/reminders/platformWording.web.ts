export const HOW_TO_ALLOW = 'Allow notifications for this site in your browser’s settings.';

export const WHEN_THEY_RING = 'In a browser they ring only while this page is open.';
