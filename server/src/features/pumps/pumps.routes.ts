export function pumpsRoutes(): void {}
