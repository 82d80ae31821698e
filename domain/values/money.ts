/** Rupees with at most two decimals. Arithmetic goes through whole paise. */
export type Rupees = number;

export const MAX_RUPEES = 99_99_999.99;

export function toPaise(rupees: Rupees): number {
  return Math.round(rupees * 100);
}

export function toRupees(paise: number): Rupees {
  return paise / 100;
}

export function sumRupees(amounts: readonly Rupees[]): Rupees {
  return toRupees(
    amounts.reduce((paise, amount) => paise + toPaise(amount), 0),
  );
}

export function multiplyRupees(rate: Rupees, quantity: number): Rupees {
  return toRupees(toPaise(rate) * quantity);
}

/** A percentage (up to three decimals) of an amount, rounded half up. */
export function percentOf(amount: Rupees, percent: number): Rupees {
  const scaled = toPaise(amount) * Math.round(percent * 1000);
  return toRupees(Math.floor((scaled + 50_000) / 100_000));
}

/** A whole number grouped the Indian way: 1,23,456. */
export function formatCount(count: number): string {
  const grouped = String(Math.abs(count)).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  return count < 0 ? `−${grouped}` : grouped;
}

/** ₹1,23,456.50, with the paise left off a whole amount. */
export function formatRupees(amount: Rupees): string {
  const paise = Math.abs(toPaise(amount));
  const fraction =
    paise % 100 === 0 ? '' : `.${String(paise % 100).padStart(2, '0')}`;
  return `${amount < 0 ? '−' : ''}₹${formatCount(Math.floor(paise / 100))}${fraction}`;
}
