// A byte count in the reader's language. Each unit is 1,024 of the one before.
import type { TFunction } from 'i18next';

const UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'] as const;

export function formatByteSize(bytes: number, t: TFunction): string {
  const getValue = (exponent: number): number => Math.round((bytes / 1_024 ** exponent) * 10) / 10;
  const exponent = UNITS.findIndex((unit, index) => unit === 'gigabytes' || getValue(index) < 1_024);
  return t(`media.sizes.${UNITS[exponent]!}`, { value: getValue(exponent) });
}
