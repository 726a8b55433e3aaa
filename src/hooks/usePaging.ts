import { useState } from 'react';

const PAGE_SIZE = 12;

/** Shows a list inside a scroll view a page at a time, so that a long one renders no slower. */
export function usePaging<Item>(items: readonly Item[], pageSize = PAGE_SIZE) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return {
    visibleItems: items.slice(0, visibleCount),
    hiddenCount: Math.max(0, items.length - visibleCount),
    showMore: () => setVisibleCount(visibleCount + pageSize),
  };
}
