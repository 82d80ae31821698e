export function reportsRoutes(): void {}
