import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Surface } from 'react-native-paper';
import { createThemedStyles, useTwoColumns } from '../design/theme';
import { radius, space } from '../design/tokens';
import { AppText } from './AppText';

interface SpacedProps extends ViewProps {
  gap?: keyof typeof space;
  fill?: boolean;
}

export const Column = ({ gap, fill, style, ...rest }: SpacedProps) => (
  <View {...rest} style={[gap && gaps[gap], fill && styles.fill, style]} />
);

export const Row = ({ gap = 'xs', wrap, style, ...rest }: SpacedProps & { wrap?: boolean }) => (
  <Column {...rest} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />
);

/** Side by side on a wide screen, and one above the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useTwoColumns();
  return (
    <Column gap="lg" style={isWide && styles.columns}>
      <Column gap="lg" fill={isWide}>
        {first}
      </Column>
      <Column gap="lg" fill={isWide}>
        {second}
      </Column>
    </Column>
  );
}

/** A flush card has no padding, for rows that bring their own. */
export function Card({ flush, style, children, ...rest }: ViewProps & { flush?: boolean }) {
  const { card } = useCardStyles();
  return (
    <Surface {...rest} elevation={0} style={[card, flush ? styles.flush : styles.padded, style]}>
      {children}
    </Surface>
  );
}

export const Heading = ({ children }: { children: string }) => (
  <AppText kind="heading" role="heading" aria-level={2}>
    {children}
  </AppText>
);

export const Group = ({ title, children }: { title: string; children: ReactNode }) => (
  <Column gap="xs">
    <Heading>{title}</Heading>
    {children}
  </Column>
);

const useCardStyles = createThemedStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
}));

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  padded: { padding: space.sm, gap: space.sm },
  flush: { overflow: 'hidden' },
});
