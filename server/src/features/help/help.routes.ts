export function helpRoutes(): void {}
