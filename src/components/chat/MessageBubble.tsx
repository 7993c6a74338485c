import { clsx } from 'clsx';
import { type AccessibilityProps, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useDeviceServices } from '@/lib/device';
import type { TimelineMessage } from '@/lib/features/chat/timeline';

import { LinkedText } from './LinkedText';
import { MessageAttachment } from './MessageAttachment';
import { MessageDocumentCard } from './MessageDocumentCard';

interface MessageBubbleProps {
  message: TimelineMessage;
  isOwn: boolean;
  onOpenMenu: () => void;
}

export function MessageBubble({ message, isOwn, onOpenMenu }: MessageBubbleProps) {
  const { playHaptic } = useDeviceServices();
  const shapeClassName = clsx(
    'max-w-[80%] overflow-hidden rounded-2xl',
    isOwn ? 'rounded-br-md' : 'rounded-bl-md',
  );

  if (message.state === 'sent' && message.deleted) {
    return (
      <View className={clsx(shapeClassName, 'bg-neutral')}>
        <Text className="px-3.5 py-2.5 text-base italic text-secondary">Message deleted</Text>
      </View>
    );
  }

  const longPress = Gesture.LongPress()
    .withTestId(`message-${message.id}`)
    .runOnJS(true)
    .onStart(() => {
      playHaptic('impact');
      onOpenMenu();
    });
  // Screen readers focus the bubble's parts one by one, so each part offers the menu.
  const menuAction: AccessibilityProps = {
    accessibilityActions: [{ name: 'longpress', label: 'Message options' }],
    onAccessibilityAction: onOpenMenu,
  };

  return (
    <GestureDetector gesture={longPress}>
      <View
        collapsable={false}
        className={clsx(shapeClassName, isOwn ? 'bg-accent-fill' : 'bg-neutral')}
      >
        {/* The key resets an attachment's state when the list recycles this row. */}
        <MessageAttachment key={message.id} message={message} isOwn={isOwn} {...menuAction} />
        {message.document && <MessageDocumentCard document={message.document} isOwn={isOwn} />}
        {message.text !== '' && (
          <LinkedText
            text={message.text}
            className={clsx('px-3.5 py-2.5 text-base', isOwn ? 'text-on-fill' : 'text-foreground')}
            {...menuAction}
          />
        )}
      </View>
    </GestureDetector>
  );
}
