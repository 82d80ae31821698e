export function importsRoutes(): void {}
