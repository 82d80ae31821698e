export function invoicesRoutes(): void {}
