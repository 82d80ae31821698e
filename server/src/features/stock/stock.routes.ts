export function stockRoutes(): void {}
