import { useState } from 'react';

export function useFilters<Filters extends object>(defaultFilters: Filters) {
  const [filters, setFilters] = useState(defaultFilters);
  return {
    filters,
    isFiltered: JSON.stringify(filters) !== JSON.stringify(defaultFilters),
    changeFilters: (changes: Partial<Filters>) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(defaultFilters),
  };
}
