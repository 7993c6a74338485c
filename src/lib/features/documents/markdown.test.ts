import { convertMarkdownToText } from './markdown';

test.each([
  ['headings', '## About\n\nDesigner', 'About\n\nDesigner'],
  ['emphasis', '**Senior** _product_ `designer`', 'Senior product designer'],
  ['line breaks', 'London\nRemote', 'London\nRemote'],
  ['bullets', '- Research\n- Systems', '• Research\n• Systems'],
  ['numbers', '3. Research\n4. Systems', '3. Research\n4. Systems'],
  ['tables', 'Role | Years\n-|-\nLead | 3', 'Role | Years\nLead | 3'],
  ['labelled links', '[Work](https://example.com/)', 'Work (https://example.com/)'],
  ['bare links', 'See https://example.com/', 'See https://example.com/'],
  ['symbols', 'R&D <b> "C#" 2 * 3 ASP.NET', 'R&D <b> "C#" 2 * 3 ASP.NET'],
])('converts %s to plain text', (_name, markdown, expectedText) => {
  expect(convertMarkdownToText(markdown)).toBe(expectedText);
});
