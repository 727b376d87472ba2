import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';
import { Divider } from './divider';

const BORDER_WIDTH = 1;
const PADDING = 14;

/** The distance from the side of a padded card to its content. */
export const CARD_INSET = BORDER_WIDTH + PADDING;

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
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH + 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: PADDING, gap: 12 },
}));
