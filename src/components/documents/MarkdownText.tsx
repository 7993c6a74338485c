import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { useOpenExternalLink } from '@/lib/core/externalLink';
import { markdownParser } from '@/lib/features/documents/markdown';
import { useThemeColors } from '@/theme/useThemeColors';

// The library gives every node a new key on each render, which would drop a text selection.
export const MarkdownText = memo(function MarkdownText({
  markdown,
}: {
  markdown: string;
}): ReactElement {
  const colors = useThemeColors();
  const openExternalLink = useOpenExternalLink();

  const rules: RenderRules = {
    textgroup: (node, children) => (
      <Text key={node.key} selectable>
        {children}
      </Text>
    ),
    link: (node, children) => (
      <Text key={node.key} role="link" onPress={() => openExternalLink(node.attributes.href)}>
        {children}
      </Text>
    ),
  };

  const heading = { fontSize: 15, fontWeight: '700', marginTop: 8 } as const;
  const shadedBlock = { backgroundColor: colors.subtle, borderColor: colors.border };
  const style = {
    body: { color: colors.foreground, fontSize: 15, lineHeight: 22 },
    paragraph: { marginTop: 4, marginBottom: 4 },
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
    link: { color: colors.accent },
    blockquote: shadedBlock,
    code_inline: { ...shadedBlock, padding: 0, borderWidth: 0 },
    code_block: shadedBlock,
    fence: shadedBlock,
    hr: { backgroundColor: colors.border, marginVertical: 8 },
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
  };

  return (
    <Markdown markdownit={markdownParser} rules={rules} style={style}>
      {markdown}
    </Markdown>
  );
});
