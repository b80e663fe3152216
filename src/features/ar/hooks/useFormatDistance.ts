import { useTranslation } from 'react-i18next';

/** 420 m, 1.2 km */
export function useFormatDistance(): (distanceM: number) => string {
  const { t } = useTranslation();
  return distanceM => {
    const roundedM = Math.round(distanceM / 10) * 10;
    return roundedM < 1000
      ? t('units.meters', { value: roundedM })
      : t('units.kilometers', { value: (roundedM / 1000).toFixed(1) });
  };
}
