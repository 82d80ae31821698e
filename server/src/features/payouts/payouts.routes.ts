export function payoutsRoutes(): void {}
