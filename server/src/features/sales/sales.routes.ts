export function salesRoutes(): void {}
