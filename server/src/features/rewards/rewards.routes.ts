export function rewardsRoutes(): void {}
