export function exportsRoutes(): void {}
