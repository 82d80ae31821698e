export function mediaRoutes(): void {}
