// Bugsnag's Expo library runs only on phones, and the web app talks to its own server alone.

export function startCrashReports(_settings: unknown): void {}

export function reportError(_error: unknown): void {}
