export function correctionsRoutes(): void {}
