export const ROLES = ['customer', 'dealer', 'mechanic', 'ss', 'ho'] as const;
export type Role = (typeof ROLES)[number];
