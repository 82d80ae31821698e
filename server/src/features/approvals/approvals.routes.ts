export function approvalsRoutes(): void {}
