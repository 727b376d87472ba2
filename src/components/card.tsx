import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';
import { Divider } from './divider';

export function Card({ isPadded, style, ...props }: ViewProps & { isPadded?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

/** A card with a dashed divider between its children. */
export function ListCard({ children, ...props }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: 14, gap: 12 },
}));
