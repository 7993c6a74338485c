import {
  type ASTNode,
  MarkdownIt,
  stringToTokens,
  tokensToAST,
} from 'react-native-markdown-display';

// A remote image would tell its host who reads the notes, and when.
export const markdownParser = MarkdownIt({ linkify: true }).disable('image');
markdownParser.validateLink = (url: string) => /^https?:\/\//i.test(url);
// Otherwise a name such as "ASP.NET" becomes a link.
markdownParser.linkify.set({ fuzzyLink: false });

function joinNodes(nodes: ASTNode[], separator: string): string {
  return nodes.map(convertNode).join(separator);
}

function convertNode({ type, content, children, attributes, markup }: ASTNode): string {
  switch (type) {
    case 'softbreak':
    case 'hardbreak':
      return '\n';
    case 'bullet_list':
      return children.map((item) => `• ${convertNode(item)}`).join('\n');
    case 'ordered_list':
      return children
        .map((item, index) => `${(attributes.start ?? 1) + index}. ${convertNode(item)}`)
        .join('\n');
    case 'list_item':
    case 'blockquote':
    case 'table':
    case 'tbody':
      return joinNodes(children, '\n');
    case 'tr':
      return joinNodes(children, ' | ');
    case 'link':
      // `markup` is set for a bare address, whose text is the address already.
      return joinNodes(children, '') + (markup ? '' : ` (${attributes.href})`);
    default:
      return children.length > 0 ? joinNodes(children, '') : content;
  }
}

/** Removes the Markdown syntax, for pasting into a profile editor that takes plain text. */
export function convertMarkdownToText(markdown: string): string {
  return joinNodes(tokensToAST(stringToTokens(markdown, markdownParser)), '\n\n');
}
