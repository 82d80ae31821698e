export function amcRoutes(): void {}
