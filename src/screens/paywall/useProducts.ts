import { useEffect, useState } from 'react';

import type { Product } from '../../domain/products';
import { useServices } from '../../services/ServicesContext';

interface ProductsQuery {
  readonly isLoading: boolean;
  /** Empty while loading, and if billing is unavailable. */
  readonly products: readonly Product[];
  readonly reloadProducts: () => void;
}

export function useProducts(): ProductsQuery {
  const { billing, logError } = useServices();
  const [products, setProducts] = useState<readonly Product[] | null>(null);
  const isLoading = products === null;

  useEffect(() => {
    if (!isLoading) return;
    billing.getProducts().then(setProducts, (error) => {
      logError('Loading the products failed', error);
      setProducts([]);
    });
  }, [billing, isLoading, logError]);

  return { isLoading, products: products ?? [], reloadProducts: () => setProducts(null) };
}
