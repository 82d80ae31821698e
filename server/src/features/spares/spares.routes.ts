export function sparesRoutes(): void {}
