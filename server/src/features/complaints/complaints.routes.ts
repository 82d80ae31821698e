export function complaintsRoutes(): void {}
