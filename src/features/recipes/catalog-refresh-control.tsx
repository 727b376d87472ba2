import { useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useCatalogRefresh } from '@/api/catalog';
import { useColors } from '@/hooks/use-colors';

/** On Android a scroll view passes itself and its layout style to its refresh control as `props`. */
export function CatalogRefreshControl(props: ViewProps) {
  const colors = useColors();
  const refreshCatalog = useCatalogRefresh();
  // The query's own flag would also show the spinner for a background refetch.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refreshCatalog().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.mealAccent}
      colors={[colors.mealAccent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
