export function documentsRoutes(): void {}
