export function statementsRoutes(): void {}
