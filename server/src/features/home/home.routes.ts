export function homeRoutes(): void {}
