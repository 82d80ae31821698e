/** Why an accepted record waits under head office's To check. */
export const FLAG_REASONS = [
  'not_from_stock',
  'before_manufacture',
  'far_from_sale',
  'owner_differs',
  'second_open_complaint',
  'early_amc_claim',
  'backdated_cover',
] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

export const FLAGGED_RECORDS = ['sale', 'warranty', 'complaint'] as const;
