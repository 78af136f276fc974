import { Children, type ReactNode } from 'react';
import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';
import { useAnnouncement } from '@/core/announce';
import { themedStyles, TYPE, type Colour } from '@/core/theme';

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  colour?: Colour;
  centred?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2;
}

/** On a phone the roles of alert and status say nothing by themselves. */
function AnnouncedText(props: TextProps): ReactNode {
  const words = Children.toArray(props.children).filter((child) => typeof child !== 'object');
  useAnnouncement(words.join(''));
  return <PlainText {...props} />;
}

export function Text({
  kind = 'body',
  colour = 'text',
  centred,
  level,
  style,
  ...rest
}: Props): ReactNode {
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  const Tag = rest.role === 'alert' || rest.role === 'status' ? AnnouncedText : PlainText;
  return (
    <Tag
      style={[
        styles.breakable,
        styles[kind],
        useColours()[colour],
        centred && styles.centred,
        style,
      ]}
      {...heading}
      {...rest}
    />
  );
}

/** The quiet second line of a row. */
export function Meta(props: Props): ReactNode {
  return <Text kind="meta" colour="secondary" {...props} />;
}

export function Problem({ children }: { children: string | undefined }): ReactNode {
  if (!children) return null;
  return (
    <Text kind="meta" colour="danger" role="alert">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  // In a browser, one long word would otherwise widen its row.
  breakable: { minWidth: 0 },
  centred: { textAlign: 'center' },
});

const useColours = themedStyles(
  (palette) =>
    Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])) as Record<
      Colour,
      { color: string }
    >,
);
