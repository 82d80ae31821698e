export function newsRoutes(): void {}
