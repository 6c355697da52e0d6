// Bugsnag's Expo library does not load in a browser, so the web build reports nothing.
export function startCrashReports(): void {}

export function setCrashReportUser(): void {}

export function reportCrash(): void {}
