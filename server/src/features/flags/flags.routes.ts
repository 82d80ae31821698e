export function flagsRoutes(): void {}
