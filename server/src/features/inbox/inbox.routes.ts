export function inboxRoutes(): void {}
