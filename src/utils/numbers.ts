const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatYen(amount: number): string {
  return `¥${formatNumber(amount)}`;
}
