export function warrantyRoutes(): void {}
