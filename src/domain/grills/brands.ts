import brands from '@assets/data/brands.json';

export interface Brand {
  id: string;
  name: string;
}

export const OTHER_BRAND_ID = 'other';

/** Sorted by name. */
export const BRANDS: readonly Brand[] = brands;

export function findBrand(brandId: string | null): Brand | undefined {
  return BRANDS.find((brand) => brand.id === brandId);
}
