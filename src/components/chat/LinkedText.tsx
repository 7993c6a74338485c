import { Text, type TextProps } from 'react-native';

import { useOpenExternalLink } from '@/lib/core/externalLink';
import { splitTextSegments } from '@/lib/features/chat/textSegments';

export function LinkedText({ text, ...textProps }: TextProps & { text: string }) {
  const openExternalLink = useOpenExternalLink();

  return (
    <Text {...textProps}>
      {splitTextSegments(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text key={index} role="link" onPress={() => openExternalLink(url)} className="underline">
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}
