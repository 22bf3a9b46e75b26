import { memo, useMemo, type ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import { CORNER, FONT_FAMILIES, GAP, GUTTER, useTrekTheme } from '@ui/theme';
import { useTone } from '@ui/tone';
import { useLargeText } from './useLargeText';

const PARSER = MarkdownIt({ typographer: true });

const RULES: RenderRules = {
  heading2: (node, children, _parents, styles) => (
    <View key={node.key} accessible role="heading" style={styles._VIEW_SAFE_heading2}>
      {children}
    </View>
  ),
};

/** Keeps a figure on one line with its unit. */
const keepUnits = (markdown: string): string => markdown.replace(/(\d) m\b/g, '$1\u00a0m');

export const ArticleBody = memo(function ArticleBody(props: { markdown: string }): ReactElement {
  const { fonts } = useTrekTheme();
  const largeText = useLargeText();
  const { fill, ink } = useTone('danger');
  const style = useMemo<Record<string, TextStyle>>(
    () => ({
      body: { ...largeText, gap: GAP },
      heading2: { ...fonts.titleLarge, marginTop: 8 },
      paragraph: { marginTop: 0, marginBottom: 0 },
      strong: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
      blockquote: {
        backgroundColor: fill,
        color: ink,
        borderLeftWidth: 0,
        borderRadius: CORNER,
        marginLeft: 0,
        paddingHorizontal: GUTTER,
        paddingVertical: GUTTER,
      },
      bullet_list: { gap: 4 },
      ordered_list: { gap: GAP },
      bullet_list_icon: { marginLeft: 4, fontFamily: FONT_FAMILIES.bold },
      ordered_list_icon: { marginLeft: 0, fontFamily: FONT_FAMILIES.bold },
    }),
    [fill, fonts, ink, largeText],
  );
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={style}>
      {keepUnits(props.markdown)}
    </Markdown>
  );
});
