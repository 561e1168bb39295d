import { formatNumber } from './numbers';

const MAX_LISTED_NAME_COUNT = 3;

/** "Gi1/0/1, Gi1/0/2, Gi1/0/3 and 45 more" */
export function formatNameList(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listedNames} and ${formatNumber(otherCount)} more` : listedNames;
}
