export function jobsRoutes(): void {}
