export function usersRoutes(): void {}
