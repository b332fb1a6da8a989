const numberFormat = new Intl.NumberFormat('en-AU');

/** "1,204" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function selectNounForm(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 day", "1,204 days" */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${selectNounForm(count, singular, plural)}`;
}
